import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../context/WorkspaceContext';
import Badge from './Badge';
import ListRow from './ListRow';
import Text from './Text';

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
  const { format } = useWorkspace();
  const isReturn = document.type === 'return';
  const invoiceNumbers = document.invoiceNumbers ?? [];

  return (
    <ListRow
      icon={isReturn ? 'arrow-undo-outline' : 'cart-outline'}
      iconTone={isReturn ? 'warning' : 'primary'}
      title={title}
      subtitle={format.join(
        t(`document.type.${document.type}`),
        format.timestamp(document.approvedAt ?? document.sentAt ?? document.updatedAt),
        ...invoiceNumbers.map(format.code),
      )}
      trailing={
        <>
          <Text variant="amount">{format.amount(document.total)}</Text>
          <Badge
            tone={STATUS_TONES[document.status]}
            label={
              invoiceNumbers.length > 0 ? t('document.invoiced') : t(`document.status.${document.status}`)
            }
          />
        </>
      }
      onPress={onPress}
    />
  );
};

export default DocumentRow;
