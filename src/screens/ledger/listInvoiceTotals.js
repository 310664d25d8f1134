import { isCreditNote } from '../../domain/invoices';
import { subtractAmounts } from '../../domain/money';

/** The totals of an invoice as `{ label, value, isMain?, color? }`, for its screen and its PDF. */
export const listInvoiceTotals = (invoice, { t, format }) => {
  const { subtotal, discountTotal, total, vat, remainingAmount } = invoice;
  const discountRows = [
    { label: t('common.subtotal'), value: format.amount(subtotal) },
    { label: t('invoice.discount'), value: format.amount(-discountTotal), color: 'success' },
  ];
  const settlementRows = [
    { label: t('invoice.paid'), value: format.amount(subtractAmounts(total, remainingAmount)) },
    { label: t('invoice.remaining'), value: format.amount(remainingAmount) },
  ];

  return [
    ...(discountTotal > 0 ? discountRows : []),
    { label: t('common.total'), value: format.amount(total), isMain: true },
    { label: t('invoice.vatIncluded'), value: format.amount(vat) },
    ...(isCreditNote(invoice) ? [] : settlementRows),
  ];
};
