import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import DocumentRow from '../../../components/documents/DocumentRow';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { isAwaitingApproval } from '../../../domain/documents';
import { describeError } from '../../../i18n/describeError';
import { spacing } from '../../../styles/theme';

/** The result of sending each draft. `results` come from `documents.sendAll`. */
const SendResultsSheet = ({ title, results, onShowAwaiting, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const awaitingCount = results.filter(({ document }) => isAwaitingApproval(document)).length;

  const handleOpen = (document) => {
    onClose();
    navigation.navigate('Document', { documentId: document.id });
  };

  const handleShowAwaiting = () => {
    onClose();
    onShowAwaiting();
  };

  const renderResult = ({ item: { document, error } }) =>
    error ? (
      <ListRow
        icon="alert-circle-outline"
        iconTone="danger"
        title={document.outletName}
        subtitle={describeError(error, t)}
        subtitleColor="danger"
        trailing={<Badge tone="danger" label={t('document.notSent')} />}
        onPress={() => handleOpen(document)}
      />
    ) : (
      <DocumentRow document={document} onPress={() => handleOpen(document)} />
    );

  return (
    <Sheet title={title} onClose={onClose}>
      <FlatList
        data={results}
        keyExtractor={({ document }) => document.id}
        renderItem={renderResult}
        contentContainerStyle={styles.list}
      />
      {awaitingCount > 0 && (
        <View style={styles.action}>
          <Button label={t('unsentDrafts.review', { count: awaitingCount })} onPress={handleShowAwaiting} />
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
  action: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});

export default SendResultsSheet;
