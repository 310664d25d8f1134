/** Text that the ledger's screens and PDFs share. */

/** A negative balance is money that the supplier holds for the shop. */
export const describeBalance = (balance, { t, format }) =>
  balance < 0 ? t('statement.amountInCredit', { amount: format.amount(-balance) }) : format.amount(balance);

/** The `subtitle` and `reference` of an entry's ListRow, under a heading that names its month. */
export const describeEntry = (entry, { t, format }) => ({
  subtitle: format.join(format.dateWithoutYear(entry.date), entry.isCash && t('statement.cash'), entry.note),
  reference: entry.reference && format.code(entry.reference),
});

/** Returns the parts to join: how it was paid, the invoice or receipt number, and the note. */
export const listEntryDetails = (entry, { t, format }) =>
  [entry.isCash && t('statement.cash'), entry.reference && format.code(entry.reference), entry.note].filter(
    Boolean,
  );
