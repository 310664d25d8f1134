import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import FittedText from '../../../components/FittedText';
import IconDisc from '../../../components/IconDisc';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SummaryRow from '../../../components/SummaryRow';
import SyncStateBadge from '../../../components/SyncStateBadge';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCompanyDate } from '../../../domain/calendar';
import { usePayment } from '../../../hooks/rep/useFieldWork';
import { usePdfSharing } from '../../../hooks/usePdfSharing';
import { spacing } from '../../../styles/theme';

const ReceiptScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { user, company, format } = useWorkspace();
  const payment = usePayment(route.params.paymentId);
  const sharePdf = usePdfSharing();

  if (!payment) {
    return (
      <Screen title={t('receipt.title')}>
        <ScrollContent>
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={t('receipt.unavailable')}
            message={t('receipt.unavailableHint')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const { createdAt, receiptNumber, syncState } = payment;
  const amount = format.amount(payment.amount);
  const date = format.join(format.dateWithYear(getCompanyDate(createdAt, company)), format.time(createdAt));
  const details = [
    { label: t('receipt.number'), value: format.code(receiptNumber) },
    { label: t('receipt.shop'), value: payment.outletName },
    { label: t('receipt.date'), value: date },
    { label: t('receipt.receivedBy'), value: user.displayName },
    { label: t('cashPayment.note'), value: payment.note },
  ].filter((detail) => detail.value);

  const handleShare = () =>
    sharePdf(() => ({
      fileName: `${t('receipt.title')} ${receiptNumber}`,
      title: t('receipt.title'),
      details,
      totals: [{ label: t('receipt.heading'), value: amount, isMain: true }],
    }));

  return (
    <Screen
      title={t('receipt.title')}
      footer={
        <>
          {/* Done is not last, or a double tap on it would reach Close visit on the customer card. */}
          <Button variant="plain" label={t('common.done')} onPress={() => navigation.goBack()} />
          <Button icon="share-outline" label={t('receipt.share')} onPress={handleShare} />
        </>
      }
    >
      <ScrollContent>
        <Card style={styles.summary}>
          <IconDisc name="cash-outline" tone={syncState === 'failed' ? 'danger' : 'success'} size={60} />
          <View style={styles.amount}>
            <Text color="secondary" isCentered>
              {t('receipt.heading')}
            </Text>
            <FittedText variant="hero" isCentered>
              {amount}
            </FittedText>
          </View>
          <View aria-live="polite">
            <SyncStateBadge syncState={syncState} />
          </View>
        </Card>
        {syncState === 'failed' && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={t('receipt.failedHint')}
            onPress={() => navigation.navigate('Outbox', undefined, { pop: true })}
          />
        )}
        <Card style={styles.details}>
          {details.map((detail) => (
            <SummaryRow key={detail.label} {...detail} />
          ))}
        </Card>
        {syncState === 'pending' && (
          <Banner icon="phone-portrait-outline" message={t('receipt.pendingHint')} />
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  amount: { alignSelf: 'stretch', marginTop: spacing.xs },
  details: { gap: spacing.gap },
});

export default ReceiptScreen;
