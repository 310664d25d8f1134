import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import MetricTile from '../../../components/MetricTile';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useCustomer } from '../../../hooks/useCustomers';

const CustomerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { documents, format } = useWorkspace();
  const customer = useCustomer(route.params.outletId);

  const handleOrder = () =>
    navigation.navigate('ProductPicker', { documentId: documents.openDraft('order', customer) });

  return (
    <Screen
      title={customer.name}
      subtitle={customer.address}
      footer={<Button icon="cart-outline" label={t('document.type.order')} onPress={handleOrder} />}
    >
      <ScrollContent>
        <MetricTile label={t('common.balance')} value={format.amount(customer.balance)} />
      </ScrollContent>
    </Screen>
  );
};

export default CustomerScreen;
