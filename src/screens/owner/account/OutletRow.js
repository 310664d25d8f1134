import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { useWorkspace } from '../../../context/WorkspaceContext';

/** `dueSummary` is the outlet's entry of summarizeDueItemsByOutlet, if it has one. */
const OutletRow = ({ outlet, dueSummary, onPress }) => {
  const { t } = useTranslation();
  const { today, format } = useWorkspace();
  const isInCredit = outlet.balance < 0;
  const isOverdue = !isInCredit && dueSummary?.overdueAmount > 0;

  const describeBalance = () => {
    if (isInCredit) return t('common.inCredit');
    if (isOverdue) return t('common.amountOverdue', { amount: format.amount(dueSummary.overdueAmount) });
    if (!dueSummary) return null;
    return dueSummary.firstDueDate === today
      ? t('account.dueToday')
      : t('account.dueOn', { date: format.date(dueSummary.firstDueDate) });
  };

  return (
    <ListRow
      icon="storefront-outline"
      iconTone={outlet.active ? 'primary' : 'neutral'}
      title={outlet.name}
      subtitle={outlet.active ? outlet.address : t('customers.closed')}
      value={format.amount(Math.abs(outlet.balance))}
      valueColor={isInCredit ? 'success' : undefined}
      valueCaption={describeBalance()}
      valueCaptionColor={isOverdue ? 'danger' : undefined}
      hasChevron
      onPress={onPress}
    />
  );
};

export default OutletRow;
