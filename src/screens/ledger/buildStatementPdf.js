import { getCompanyDate } from '../../domain/calendar';
import { getBalanceChange, sumEntriesByType } from '../../domain/ledger';
import { describeBalance, listEntryDetails } from './describeLedger';

/** Returns the PdfContent of a statement. `page` holds every entry of `range`, newest first. */
export const buildStatementPdf = ({ outletName, range, page, updatedAt }, { t, format, company }) => {
  const formatBalance = (balance) => describeBalance(balance, { t, format });
  const [from, to] = [format.dateWithYear(range.from), format.dateWithYear(range.to)];
  const openingRow = [from, t('statement.openingBalance'), '', '', formatBalance(page.openingBalance)];
  const entryRows = [...page.items]
    .reverse()
    .map((entry) => [
      format.dateWithYear(entry.date),
      t(`statement.type.${entry.type}`),
      format.join(...listEntryDetails(entry, { t, format })),
      format.signedAmount(getBalanceChange(entry)),
      formatBalance(entry.runningBalance),
    ]);

  return {
    fileName: `${t('statement.title')} ${range.from} ${range.to} ${outletName}`,
    title: t('statement.title'),
    details: [
      { label: t('invoice.outlet'), value: outletName },
      { label: t('period.from'), value: from },
      { label: t('period.to'), value: to },
    ],
    table: {
      columns: [
        { label: t('invoice.date'), isCompact: true },
        { label: t('statement.entryType'), isCompact: true },
        { label: t('statement.details') },
        { label: t('statement.amount'), isNumeric: true },
        { label: t('common.balance'), isNumeric: true },
      ],
      rows: [openingRow, ...entryRows],
    },
    totals: [
      { label: t('statement.openingBalance'), value: formatBalance(page.openingBalance) },
      ...sumEntriesByType(page.items).map(({ type, total }) => ({
        label: t(`statement.typeTotal.${type}`),
        value: format.signedAmount(total),
      })),
      { label: t('statement.closingBalance'), value: formatBalance(page.closingBalance), isMain: true },
    ],
    note: t('statement.asOf', {
      date: format.dateWithYear(getCompanyDate(updatedAt, company)),
      time: format.time(updatedAt),
    }),
  };
};
