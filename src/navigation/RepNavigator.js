import { useTranslation } from 'react-i18next';
import CatalogScreen from '../screens/rep/catalog/CatalogScreen';
import ProductPickerScreen from '../screens/rep/catalog/ProductPickerScreen';
import { useCatalogIndexPreload } from '../screens/rep/catalog/useCatalogIndexPreload';
import CustomerPickerScreen from '../screens/rep/customers/CustomerPickerScreen';
import CustomerScreen from '../screens/rep/customers/CustomerScreen';
import CustomersScreen from '../screens/rep/customers/CustomersScreen';
import DocumentScreen from '../screens/rep/documents/DocumentScreen';
import DocumentsScreen from '../screens/rep/documents/DocumentsScreen';
import EquipmentScreen from '../screens/rep/equipment/EquipmentScreen';
import { usePhotoRecovery } from '../screens/rep/equipment/usePhotoRecovery';
import OutboxScreen from '../screens/rep/outbox/OutboxScreen';
import PaymentScreen from '../screens/rep/payments/PaymentScreen';
import ReceiptScreen from '../screens/rep/payments/ReceiptScreen';
import ReportsScreen from '../screens/rep/reports/ReportsScreen';
import StatementPickerScreen from '../screens/rep/reports/StatementPickerScreen';
import RouteScreen from '../screens/rep/route/RouteScreen';
import { commonScreens } from './commonScreens';
import { Stack, stackOptions, Tabs, tabsProps } from './navigators';

const RepTabs = () => {
  const { t } = useTranslation();
  usePhotoRecovery();
  useCatalogIndexPreload();

  return (
    <Tabs.Navigator {...tabsProps}>
      <Tabs.Screen
        name="Route"
        component={RouteScreen}
        options={{ title: t('tabs.route'), iconName: 'map' }}
      />
      <Tabs.Screen
        name="Customers"
        component={CustomersScreen}
        options={{ title: t('tabs.customers'), iconName: 'storefront' }}
      />
      <Tabs.Screen
        name="Catalog"
        component={CatalogScreen}
        options={{ title: t('tabs.catalog'), iconName: 'grid' }}
      />
      <Tabs.Screen
        name="Documents"
        component={DocumentsScreen}
        options={{ title: t('tabs.documents'), iconName: 'document-text' }}
      />
      <Tabs.Screen
        name="Reports"
        component={ReportsScreen}
        options={{ title: t('tabs.reports'), iconName: 'stats-chart' }}
      />
    </Tabs.Navigator>
  );
};

const RepNavigator = () => (
  <Stack.Navigator screenOptions={stackOptions}>
    <Stack.Screen name="Tabs" component={RepTabs} />
    <Stack.Screen name="Customer" component={CustomerScreen} />
    <Stack.Screen name="CustomerPicker" component={CustomerPickerScreen} />
    <Stack.Screen name="ProductPicker" component={ProductPickerScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="Equipment" component={EquipmentScreen} />
    <Stack.Screen name="StatementPicker" component={StatementPickerScreen} />
    {commonScreens}
  </Stack.Navigator>
);

export default RepNavigator;
