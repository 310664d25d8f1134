import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../context/WorkspaceContext';
import { spacing } from '../../styles/theme';
import Card from '../Card';
import Divider from '../Divider';
import SummaryRow from '../SummaryRow';

const DocumentTotals = ({ document: { subtotal, discountTotal, total } }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();

  return (
    <Card style={styles.card}>
      {discountTotal > 0 && (
        <>
          <SummaryRow label={t('common.subtotal')} value={format.amount(subtotal)} />
          <SummaryRow
            label={t('catalog.promotions')}
            value={format.amount(-discountTotal)}
            valueColor="success"
          />
          <Divider />
        </>
      )}
      <SummaryRow isTotal label={t('common.total')} value={format.amount(total)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});

export default DocumentTotals;
