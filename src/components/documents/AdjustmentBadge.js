import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../context/WorkspaceContext';
import Badge from '../Badge';

/** What the server changed on a line and why, with the old and the new value. */
const AdjustmentBadge = ({ adjustment: { reason, old: oldValues, new: newValues } }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();

  if (!newValues)
    return <Badge tone="danger" label={t(`document.dropped.${reason}`, { qty: oldValues.qty })} />;

  const field = { price: 'unitPrice', discount: 'discount' }[reason] ?? 'qty';
  const formatValue = field === 'qty' ? format.number : format.amount;
  const values = { old: formatValue(oldValues[field]), new: formatValue(newValues[field]) };

  return <Badge tone="warning" label={t(`document.adjusted.${reason}`, values)} />;
};

export default AdjustmentBadge;
