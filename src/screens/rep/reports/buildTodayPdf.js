/** The content for usePdfSharing. `summary` comes from summarizeDay. */
export const buildTodayPdf = ({ summary, user, format, t }) => {
  const { date, visitCount, orders, returns, cash, payments } = summary;
  const formatLabelWithCount = (label, { count }) => format.join(label, format.number(count));
  const columns = [
    { label: t('reports.pdf.time'), isCompact: true },
    { label: t('reports.pdf.receipt'), isCompact: true },
    { label: t('reports.pdf.customer') },
    { label: t('reports.pdf.status'), isCompact: true },
    { label: t('reports.pdf.amount'), isNumeric: true },
  ];
  const rows = payments.map((payment) => [
    format.time(payment.createdAt),
    format.code(payment.receiptNumber),
    payment.outletName,
    t(`syncState.${payment.syncState}`),
    format.amount(payment.amount),
  ]);

  return {
    fileName: `${t('reports.pdf.title')} ${date}`,
    title: t('reports.pdf.title'),
    details: [
      { label: t('roles.rep'), value: user.displayName },
      { label: t('reports.pdf.date'), value: format.dateWithYear(date) },
      { label: t('reports.pdf.time'), value: format.time(Date.now()) },
    ],
    table: rows.length > 0 ? { columns, rows } : undefined,
    totals: [
      { label: t('reports.closedVisits'), value: format.number(visitCount) },
      { label: formatLabelWithCount(t('reports.orders'), orders), value: format.amount(orders.total) },
      { label: formatLabelWithCount(t('reports.returns'), returns), value: format.amount(returns.total) },
      { label: t('reports.cashToHandIn'), value: format.amount(cash.total), isMain: true },
    ],
  };
};
