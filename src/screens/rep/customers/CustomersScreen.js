import { useTranslation } from 'react-i18next';
import { useCustomers } from '../../../hooks/rep/useCustomers';
import CustomerList from './CustomerList';

const CustomersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const customerCount = useCustomers().length;

  return (
    <CustomerList
      isTab
      title={t('tabs.customers')}
      subtitle={customerCount > 0 && t('customers.count', { count: customerCount })}
      onSelect={(customer) => navigation.navigate('Customer', { outletId: customer.id })}
    />
  );
};

export default CustomersScreen;
