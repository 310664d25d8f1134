import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { findLastPaidOutlet } from '../../../domain/outlets';

const LastPaymentCard = ({ outlets, onPress }) => {
  const { t } = useTranslation();
  const { format } = useWorkspace();
  const outlet = findLastPaidOutlet(outlets);

  return (
    <RowGroup>
      {outlet ? (
        <ListRow
          icon="arrow-down"
          iconTone="success"
          title={t('account.lastPayment')}
          subtitle={format.join(format.date(outlet.lastPayment.date), outlet.name)}
          trailing={
            <Text variant="amount" color="success">
              {format.amount(outlet.lastPayment.amount)}
            </Text>
          }
          hasChevron
          onPress={onPress}
        />
      ) : (
        <ListRow
          icon="arrow-down"
          iconTone="neutral"
          title={t('account.lastPayment')}
          subtitle={t('account.noPayments')}
        />
      )}
    </RowGroup>
  );
};

export default LastPaymentCard;
