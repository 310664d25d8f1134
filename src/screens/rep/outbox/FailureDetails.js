import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useDialog } from '../../../context/DialogContext';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { isRemovable } from '../../../domain/outboxItems';
import { getReceiptNumber } from '../../../domain/receiptNumber';
import { describeError } from '../../../i18n/describeError';
import { spacing } from '../../../styles/theme';

/** Why an outbox item failed, and what can be done about it. */
const FailureDetails = ({ item }) => {
  const { t } = useTranslation();
  const { outbox, format } = useWorkspace();
  const dialog = useDialog();

  const handleRemove = async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('outbox.removeQuestion'),
      message: t('outbox.removeHint'),
      confirmLabel: t('outbox.remove'),
    });
    if (!isConfirmed) return;
    await outbox.removeItem(item.id).catch((error) => dialog.showError(error, t('outbox.notRemoved')));
  };

  return (
    <View style={styles.details}>
      <Text color="danger">{describeError(item.error, t)}</Text>
      {item.kind === 'payment' && (
        <Text color="onGrey" selectable>
          {t('outbox.officeHint', { number: format.code(getReceiptNumber(item.body.id)) })}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => outbox.retryItem(item.id)}
          style={styles.action}
        />
        {isRemovable(item) && (
          <Button variant="outline" label={t('outbox.remove')} onPress={handleRemove} style={styles.action} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});

export default FailureDetails;
