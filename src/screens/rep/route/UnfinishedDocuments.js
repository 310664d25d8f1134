import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useDialog } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServicesContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isAwaitingApproval } from '../../../domain/documents';
import { useAllDocuments } from '../../../hooks/rep/useDocumentLists';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/theme';
import SendResultsSheet from './SendResultsSheet';

/** Counts the drafts and the documents that await approval, and sends the drafts together. */
const UnfinishedDocuments = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents } = useWorkspace();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const allDocuments = useAllDocuments();
  const dialog = useDialog();
  const draftCount = allDocuments.filter(
    ({ status, lineCount }) => status === 'draft' && lineCount > 0,
  ).length;
  const awaitingCount = allDocuments.filter(isAwaitingApproval).length;

  const showGroup = (group) => navigation.navigate('Documents', { group });

  const handleSendAll = async () => {
    const results = await documents.sendAll();
    if (results.every(({ document }) => isAwaitingApproval(document))) haptics.playSuccess();
    else haptics.playError();
    dialog.open(SendResultsSheet, {
      title: t('unsentDrafts.results'),
      results,
      onShowAwaiting: () => showGroup('toApprove'),
    });
  };

  return (
    <>
      {draftCount > 0 && (
        <Card isFlush>
          <ListRow
            icon="create-outline"
            iconTone="warning"
            title={t('unsentDrafts.count', { count: draftCount })}
            subtitle={isOnline ? t('unsentDrafts.onlineHint') : t('unsentDrafts.offlineHint')}
            hasChevron
            onPress={() => showGroup('draft')}
          />
          {isOnline && (
            <View style={styles.action}>
              <Button icon="send-outline" label={t('unsentDrafts.sendAll')} onPress={handleSendAll} />
            </View>
          )}
        </Card>
      )}
      {awaitingCount > 0 && (
        <Banner
          tone="primary"
          icon="checkmark-circle-outline"
          title={t('unsentDrafts.toApprove', { count: awaitingCount })}
          message={t('unsentDrafts.toApproveHint')}
          onPress={() => showGroup('toApprove')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
});

export default UnfinishedDocuments;
