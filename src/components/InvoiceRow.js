import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../context/WorkspaceContext';
import { isCreditNote } from '../domain/invoices';
import { spacing } from '../styles/theme';
import Divider from './Divider';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import Text from './Text';
import Touchable from './Touchable';

/** An invoice or a credit note in a list. `invoice` is an InvoiceSummary. */
const InvoiceRow = ({ invoice, onPress }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const isCredit = isCreditNote(invoice);
  const names = format.join(...invoice.productNames.map(format.productName));
  const otherCount = invoice.lineCount - invoice.productNames.length;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.description}>
          <Text variant="bodyStrong">{format.code(invoice.number)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {format.join(format.date(invoice.date), invoice.outletName)}
          </Text>
        </View>
        <InvoiceStatusBadge invoice={invoice} />
      </View>
      <Divider />
      <View style={styles.line}>
        <Text variant="caption" color="secondary" numberOfLines={3} style={styles.description}>
          {otherCount > 0 ? t('invoices.moreProducts', { names, otherCount }) : names}
        </Text>
        <View style={styles.amounts}>
          <Text variant="amount" color={isCredit ? 'success' : 'text'}>
            {format.amount(isCredit ? -invoice.total : invoice.total)}
          </Text>
          {invoice.status === 'partly_paid' && (
            <Text variant="caption" color="warning">
              {t('invoices.amountLeft', { amount: format.amount(invoice.remainingAmount) })}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: spacing.card, paddingVertical: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gap },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  amounts: { alignItems: 'flex-end', maxWidth: '100%', marginStart: 'auto' },
});

export default InvoiceRow;
