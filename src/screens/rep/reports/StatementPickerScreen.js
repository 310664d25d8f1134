import { useTranslation } from 'react-i18next';
import CustomerList from '../customers/CustomerList';

const StatementPickerScreen = ({ navigation }) => {
  const { t } = useTranslation();

  const handleSelect = ({ id, name }) => navigation.navigate('Statement', { outletId: id, outletName: name });

  return (
    <CustomerList title={t('reports.statement')} subtitle={t('customers.choose')} onSelect={handleSelect} />
  );
};

export default StatementPickerScreen;
