import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../context/WorkspaceContext';
import { isCreditNote } from '../domain/invoices';
import { keepSizeTogether } from '../i18n/keepSizeTogether';
import { spacing } from '../styles/theme';
import Divider from './Divider';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import SplitLine from './SplitLine';
import Subtitle from './Subtitle';
import Text from './Text';
import Touchable from './Touchable';

/** An invoice or a credit note in a list. `invoice` is an InvoiceSummary. */
const InvoiceRow = ({ invoice, onPress }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const isCredit = isCreditNote(invoice);
  const names = format.join(...invoice.productNames.map(format.productName).map(keepSizeTogether));
  const otherCount = invoice.lineCount - invoice.productNames.length;

  const amounts = (
    <>
      <Text variant="amount" color={isCredit ? 'success' : 'text'}>
        {format.amount(isCredit ? -invoice.total : invoice.total)}
      </Text>
      {invoice.status === 'partly_paid' && (
        <Text variant="caption" color="warning">
          {t('invoices.amountLeft', { amount: format.amount(invoice.remainingAmount) })}
        </Text>
      )}
    </>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View>
        <SplitLine end={<InvoiceStatusBadge invoice={invoice} />}>
          <Text variant="bodyStrong">{format.code(invoice.number)}</Text>
        </SplitLine>
        <Subtitle text={format.join(format.date(invoice.date), invoice.outletName)} />
      </View>
      <Divider />
      <SplitLine end={amounts}>
        <Subtitle text={otherCount > 0 ? t('invoices.moreProducts', { names, otherCount }) : names} />
      </SplitLine>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: spacing.card, paddingVertical: 14 },
});

export default InvoiceRow;
