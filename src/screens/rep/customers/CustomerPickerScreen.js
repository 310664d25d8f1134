import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../context/WorkspaceContext';
import CustomerList from './CustomerList';

const CustomerPickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { documents } = useWorkspace();

  const handleSelect = (customer) =>
    navigation.replace('ProductPicker', { documentId: documents.openDraft('order', customer) });

  return (
    <CustomerList title={t('document.new.order')} subtitle={t('customers.choose')} onSelect={handleSelect} />
  );
};

export default CustomerPickerScreen;
