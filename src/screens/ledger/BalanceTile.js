import { useTranslation } from 'react-i18next';
import MetricTile from '../../components/MetricTile';
import Text from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';

/** An outlet's balance on `date`. A negative one shows as credit. */
const BalanceTile = ({ label, balance, date, debtColor }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const isCredit = balance < 0;

  return (
    <MetricTile
      label={label}
      value={format.amount(Math.abs(balance))}
      valueColor={isCredit ? 'success' : debtColor}
    >
      <Text variant="caption" color={isCredit ? 'success' : 'secondary'}>
        {format.join(isCredit && t('common.inCredit'), format.date(date))}
      </Text>
    </MetricTile>
  );
};

export default BalanceTile;
