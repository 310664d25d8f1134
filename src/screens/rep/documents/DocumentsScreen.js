import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DocumentRow from '../../../components/documents/DocumentRow';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import NoResults from '../../../components/NoResults';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isAwaitingApproval } from '../../../domain/documents';
import { useAllDocuments } from '../../../hooks/rep/useDocumentLists';
import { useSnapshotQuery } from '../../../hooks/rep/useSnapshot';

const GROUPS = ['toApprove', 'draft', 'approved', 'rejected'];

const getGroup = (document) => (isAwaitingApproval(document) ? 'toApprove' : document.status);

const DocumentsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const catalogQuery = useSnapshotQuery('hasCatalog');
  const allDocuments = useAllDocuments();
  const selectedGroup = route.params?.group;

  const setSelectedGroup = (group) => navigation.setParams({ group });
  const handleNewOrder = () => navigation.navigate('CustomerPicker');

  const renderList = () => {
    const sections = (selectedGroup ? [selectedGroup] : GROUPS).map((group) => {
      const items = allDocuments.filter((document) => getGroup(document) === group);
      return { key: group, title: t(`documents.group.${group}`), detail: format.number(items.length), items };
    });

    return (
      <CardList
        sections={sections}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
        )}
        hasColumns
        onRefresh={catalogQuery.reload}
        empty={
          allDocuments.length > 0 ? (
            <NoResults message={t('documents.emptyHint')} onClear={() => setSelectedGroup(null)} />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={t('documents.empty')}
              message={t('documents.emptyHint')}
              actionLabel={t('document.new.order')}
              onAction={handleNewOrder}
            />
          )
        }
      />
    );
  };

  return (
    <Screen
      isTab
      title={t('tabs.documents')}
      subtitle={t('documents.subtitle')}
      action={
        <IconButton
          icon="add-circle"
          size={28}
          color="primary"
          label={t('documents.add')}
          onPress={handleNewOrder}
        />
      }
      toolbar={
        <ChipRow>
          <Chip label={t('common.all')} isSelected={!selectedGroup} onPress={() => setSelectedGroup(null)} />
          {GROUPS.map((group) => (
            <Chip
              key={group}
              label={t(`documents.group.${group}`)}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ChipRow>
      }
    >
      <QueryView query={catalogQuery}>{renderList}</QueryView>
    </Screen>
  );
};

export default DocumentsScreen;
