import { useTranslation } from 'react-i18next';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { listMonthlyPurchases } from '../../../domain/customerCard';
import { sumAmounts } from '../../../domain/money';

const PurchaseHistory = ({ customer }) => {
  const { t } = useTranslation();
  const { format, today } = useWorkspace();
  const bars = listMonthlyPurchases(customer, today);
  const hasPurchases = bars.some((bar) => bar.amount !== 0);
  const title = t('customerCard.purchases');

  return (
    <>
      <SectionHeader
        title={title}
        detail={hasPurchases ? format.amount(sumAmounts(bars, (bar) => bar.amount)) : ''}
      />
      <Card>
        {hasPurchases ? (
          <BarChart label={title} bars={bars} />
        ) : (
          <Text color="secondary">{t('customerCard.noPurchases')}</Text>
        )}
      </Card>
    </>
  );
};

export default PurchaseHistory;
