import { memo } from 'react';
import ListRow from '../../../components/ListRow';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { sumOverdueAmounts } from '../../../domain/dueItems';

const CustomerRow = ({ customer, onSelect }) => {
  const { t, format, today } = useWorkspace();
  const overdueAmount = sumOverdueAmounts(customer.dueItems, today);
  const creditCaption = customer.balance < 0 ? t('common.inCredit') : null;

  return (
    <ListRow
      icon="storefront-outline"
      iconTone={customer.active ? 'primary' : 'neutral'}
      title={customer.name}
      subtitle={format.join(!customer.active && t('customers.closed'), customer.address ?? customer.code)}
      value={format.amount(Math.abs(customer.balance))}
      valueColor={customer.balance < 0 ? 'success' : 'text'}
      valueCaption={
        overdueAmount > 0
          ? t('common.amountOverdue', { amount: format.amount(overdueAmount) })
          : creditCaption
      }
      valueCaptionColor={overdueAmount > 0 ? 'danger' : 'success'}
      onPress={() => onSelect(customer)}
    />
  );
};

export default memo(CustomerRow);
