import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import FittedText from '../../../components/FittedText';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getAvailableCredit } from '../../../domain/credit';
import { sumOverdueAmounts } from '../../../domain/dueItems';
import { spacing } from '../../../styles/theme';

const BalanceCard = ({ customer }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const overdueAmount = sumOverdueAmounts(customer.dueItems, today);
  const availableCredit = getAvailableCredit(customer);
  const isInCredit = customer.balance < 0;
  const isOverLimit = availableCredit < 0;

  const describeCredit = () => {
    if (availableCredit === null) return t('customerCard.noCreditLimit');
    const limit = format.amount(customer.creditLimit);
    return isOverLimit
      ? t('customerCard.overLimit', { excess: format.amount(-availableCredit), limit })
      : t('customerCard.creditAvailable', { available: format.amount(availableCredit), limit });
  };

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.heading}>
          <Text color="secondary">{t('common.balance')}</Text>
          {isInCredit && <Badge tone="success" label={t('customerCard.inCredit')} />}
          {overdueAmount > 0 && (
            <Badge
              tone="danger"
              label={t('common.amountOverdue', { amount: format.amount(overdueAmount) })}
            />
          )}
        </View>
        <FittedText variant="title" color={isInCredit ? 'success' : 'text'}>
          {format.amount(Math.abs(customer.balance))}
        </FittedText>
      </View>
      {availableCredit !== null && (
        <ProgressBar
          label={t('customerCard.creditUsed')}
          fraction={customer.balance / customer.creditLimit}
          color={isOverLimit ? 'danger' : 'primary'}
        />
      )}
      <Text variant="caption" color={isOverLimit ? 'danger' : 'secondary'}>
        {describeCredit()}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default BalanceCard;
