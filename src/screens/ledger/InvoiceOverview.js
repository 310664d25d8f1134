import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import InvoiceStatusBadge from '../../components/InvoiceStatusBadge';
import SplitLine from '../../components/SplitLine';
import Subtitle from '../../components/Subtitle';
import SummaryRow from '../../components/SummaryRow';
import Text from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { countOverdueDays } from '../../domain/dueItems';
import { isCreditNote } from '../../domain/invoices';
import { listInvoiceTotals } from './listInvoiceTotals';

/** Everything but the lines. It comes before them, since an invoice can have hundreds. */
const InvoiceOverview = ({ invoice }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const overdueDayCount = countOverdueDays(invoice, today);
  const isOverdue = invoice.remainingAmount > 0 && overdueDayCount > 0;

  return (
    <>
      {isOverdue && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('invoice.overdue', { count: overdueDayCount })}
          message={t('invoices.amountLeft', { amount: format.amount(invoice.remainingAmount) })}
        />
      )}
      <Card style={styles.card}>
        <View>
          <SplitLine end={<InvoiceStatusBadge invoice={invoice} />}>
            <Text variant="largeStrong">{invoice.outletName}</Text>
          </SplitLine>
          <Subtitle text={invoice.outletAddress} />
        </View>
        <Divider />
        <SummaryRow label={t('invoice.date')} value={format.dateWithYear(invoice.date)} />
        {!isCreditNote(invoice) && (
          <SummaryRow
            label={t('invoice.dueDate')}
            value={format.dateWithYear(invoice.dueDate)}
            valueColor={isOverdue ? 'danger' : undefined}
          />
        )}
        <Divider />
        {listInvoiceTotals(invoice, { t, format }).map(({ label, value, isMain, color }) => (
          <SummaryRow key={label} label={label} value={value} valueColor={color} isTotal={isMain} />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
});

export default InvoiceOverview;
