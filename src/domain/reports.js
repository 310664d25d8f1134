import { getCompanyDate } from './calendar';
import { subtractAmounts, sumAmounts } from './money';

/** In whole percent. Null unless `previous` is above 0, since there is then no base for a percentage. */
export const getPercentChange = (current, previous) => {
  if (previous <= 0) return null;
  const percent = (subtractAmounts(current, previous) / previous) * 100;
  return Math.sign(percent) * Math.round(Math.abs(percent)) || 0;
};

const summarizeRecords = (records, amountField) => ({
  count: records.length,
  total: sumAmounts(records, (record) => record[amountField]),
});

/** `visits` and `payments` are those of `date`. Only closed visits and approved documents count. */
export const summarizeDay = ({ visits, payments, documents, date, company }) => {
  const approvedDocuments = documents.filter(
    ({ status, approvedAt }) => status === 'approved' && getCompanyDate(approvedAt, company) === date,
  );
  const summarizeType = (type) =>
    summarizeRecords(
      approvedDocuments.filter((document) => document.type === type),
      'total',
    );

  return {
    date,
    visitCount: visits.filter((visit) => visit.endedAt).length,
    orders: summarizeType('order'),
    returns: summarizeType('return'),
    cash: summarizeRecords(payments, 'amount'),
    payments,
  };
};
