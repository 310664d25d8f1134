import { useTranslation } from 'react-i18next';
import { isCreditNote } from '../domain/invoices';
import Badge from './Badge';

const STATUS_TONES = { open: 'primary', partly_paid: 'warning', paid: 'success' };

/** Nothing is due on a credit note, so it shows its type instead. */
const InvoiceStatusBadge = ({ invoice }) => {
  const { t } = useTranslation();

  return isCreditNote(invoice) ? (
    <Badge label={t('invoice.type.credit_note')} />
  ) : (
    <Badge tone={STATUS_TONES[invoice.status]} label={t(`invoice.status.${invoice.status}`)} />
  );
};

export default InvoiceStatusBadge;
