import { getLineName, isCreditNote } from '../../domain/invoices';
import { listInvoiceTotals } from './listInvoiceTotals';

/** Returns the PdfContent of an invoice or a credit note. */
export const buildInvoicePdf = (invoice, { t, format }) => {
  const discountColumn = {
    label: t('invoice.discount'),
    isNumeric: true,
    getCell: (line) => (line.discount > 0 ? format.amount(-line.discount) : ''),
  };
  const columns = [
    { label: t('invoice.sku'), isCompact: true, getCell: (line) => format.code(line.sku) },
    { label: t('invoice.product'), getCell: (line) => getLineName(line, format.language) },
    {
      label: t('invoice.quantity'),
      isNumeric: true,
      getCell: (line) => `${format.number(line.qty)} ${format.unit(line.unit)}`,
    },
    { label: t('invoice.price'), isNumeric: true, getCell: (line) => format.amount(line.price) },
    ...(invoice.discountTotal > 0 ? [discountColumn] : []),
    { label: t('invoice.vatRate'), isNumeric: true, getCell: (line) => format.percent(line.vatRate) },
    { label: t('common.total'), isNumeric: true, getCell: (line) => format.amount(line.lineTotal) },
  ];

  return {
    fileName: `${t(`invoice.type.${invoice.type}`)} ${invoice.number}`,
    title: t(`invoice.copyTitle.${invoice.type}`),
    details: [
      { label: t('invoice.number'), value: format.code(invoice.number) },
      { label: t('invoice.date'), value: format.dateWithYear(invoice.date) },
      {
        label: t('invoice.dueDate'),
        value: isCreditNote(invoice) ? '' : format.dateWithYear(invoice.dueDate),
      },
      { label: t('invoice.outlet'), value: invoice.outletName },
      { label: t('signIn.taxId'), value: invoice.ownerTaxId },
      { label: t('invoice.address'), value: invoice.outletAddress },
    ],
    table: { columns, rows: invoice.lines.map((line) => columns.map(({ getCell }) => getCell(line))) },
    totals: listInvoiceTotals(invoice, { t, format }),
    note: t('invoice.copyNote'),
  };
};
