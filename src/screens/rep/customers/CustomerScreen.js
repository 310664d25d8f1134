import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { buildCallUrl } from '../../../domain/links';
import { useCustomer } from '../../../hooks/rep/useCustomers';
import { useOpenVisit } from '../../../hooks/rep/useFieldWork';
import { useSnapshotQuery } from '../../../hooks/rep/useSnapshot';
import { useLinkOpener } from '../../../hooks/useLinkOpener';
import BalanceCard from './BalanceCard';
import ColumnPair from './ColumnPair';
import CustomerActions from './CustomerActions';
import CustomerActivity from './CustomerActivity';
import CustomerContacts from './CustomerContacts';
import DueDates from './DueDates';
import PurchaseHistory from './PurchaseHistory';
import UsualOrderCard from './UsualOrderCard';
import VisitBanner from './VisitBanner';
import VisitButton from './VisitButton';

const CustomerScreen = ({ route }) => {
  const { outletId } = route.params;
  const { t } = useTranslation();
  const openLink = useLinkOpener();
  const snapshotQuery = useSnapshotQuery();
  const customer = useCustomer(outletId);
  const isInVisit = useOpenVisit()?.outletId === outletId;

  const renderCard = () => (
    <ScrollContent onRefresh={snapshotQuery.reload}>
      {!customer.active && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          title={t('customers.closed')}
          message={t('customerCard.closedHint')}
        />
      )}
      <VisitBanner outletId={outletId} />
      <ColumnPair
        start={
          <>
            <BalanceCard customer={customer} />
            <CustomerActions customer={customer} />
            {customer.active && <UsualOrderCard customer={customer} />}
            <DueDates customer={customer} />
            <CustomerActivity outletId={outletId} />
          </>
        }
        end={
          <>
            <PurchaseHistory customer={customer} />
            <CustomerContacts customer={customer} />
          </>
        }
      />
    </ScrollContent>
  );

  const renderFormerCustomer = () => (
    <ScrollContent onRefresh={snapshotQuery.reload}>
      <EmptyState
        icon="storefront-outline"
        tone="neutral"
        title={t('route.formerCustomer')}
        message={t('customerCard.goneHint')}
      />
      <CustomerActivity outletId={outletId} />
    </ScrollContent>
  );

  return (
    <Screen
      title={customer?.name ?? t('tabs.customers')}
      subtitle={customer?.address}
      action={
        Boolean(customer?.phone) && (
          <IconButton
            icon="call-outline"
            color="primary"
            label={t('customerCard.callShop', { name: customer.name })}
            onPress={() => openLink(buildCallUrl(customer.phone))}
          />
        )
      }
      footer={(Boolean(customer) || isInVisit) && <VisitButton outletId={outletId} />}
    >
      <QueryView query={snapshotQuery}>{customer ? renderCard : renderFormerCustomer}</QueryView>
    </Screen>
  );
};

export default CustomerScreen;
