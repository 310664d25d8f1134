import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { sumOverdueAmounts } from '../../../domain/dueItems';
import { spacing } from '../../../styles/theme';

const QuickAmounts = ({ customer, selectedAmount, onSelect }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const overdueAmount = sumOverdueAmounts(customer.dueItems, today);

  if (customer.balance <= 0) return null;

  const renderChip = (labelKey, amount) => (
    <Chip
      label={t(labelKey, { amount: format.amount(amount) })}
      isSelected={amount === selectedAmount}
      onPress={() => onSelect(amount)}
    />
  );

  return (
    <View style={styles.chips}>
      {overdueAmount > 0 &&
        overdueAmount < customer.balance &&
        renderChip('cashPayment.overdue', overdueAmount)}
      {renderChip('cashPayment.full', customer.balance)}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
});

export default QuickAmounts;
