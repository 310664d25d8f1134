import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getCompanyDate } from '../../domain/calendar';
import Badge from '../Badge';
import ListRow from '../ListRow';

const STATUS_TONES = {
  draft: 'neutral',
  confirmed: 'primary',
  adjusted: 'warning',
  approved: 'success',
  rejected: 'danger',
};

/** An order or a return in a list. `document` is a summary or a priced draft. */
const DocumentRow = ({ document, title = document.outletName, onPress }) => {
  const { t } = useTranslation();
  const { company, format } = useWorkspace();
  const isReturn = document.type === 'return';
  const invoiceNumbers = document.invoiceNumbers ?? [];
  const isInvoiced = invoiceNumbers.length > 0;
  const timestamp = document.approvedAt ?? document.sentAt ?? document.updatedAt;

  const describeTime = () =>
    isInvoiced ? format.date(getCompanyDate(timestamp, company)) : format.timestamp(timestamp);

  return (
    <ListRow
      icon={isReturn ? 'arrow-undo-outline' : 'cart-outline'}
      iconTone={isReturn ? 'warning' : 'primary'}
      title={title}
      subtitle={format.join(t(`document.type.${document.type}`), describeTime())}
      reference={isInvoiced && format.join(...invoiceNumbers.map(format.code))}
      value={format.amount(document.total)}
      trailing={
        <Badge
          tone={STATUS_TONES[document.status]}
          label={isInvoiced ? t('document.invoiced') : t(`document.status.${document.status}`)}
        />
      }
      onPress={onPress}
    />
  );
};

export default DocumentRow;
