import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import AccountScreen from '../screens/owner/account/AccountScreen';
import ApprovedDocumentScreen from '../screens/owner/account/ApprovedDocumentScreen';
import InvoicesScreen from '../screens/owner/invoices/InvoicesScreen';
import PaymentsScreen from '../screens/owner/PaymentsScreen';
import RemindersScreen from '../screens/owner/reminders/RemindersScreen';
import { useReminderScheduling } from '../screens/owner/reminders/useReminderScheduling';
import RepresentativeScreen from '../screens/owner/representative/RepresentativeScreen';
import ScheduleScreen from '../screens/owner/schedule/ScheduleScreen';
import { commonScreens } from './commonScreens';
import { Stack, stackOptions, Tabs, tabsProps } from './navigators';

const OwnerTabs = () => {
  const { t } = useTranslation();
  useReminderScheduling();
  // The other tabs mount right after the first and store their data, so an unvisited tab opens offline.
  const isLazy = useDeferredValue(false, true);

  return (
    <Tabs.Navigator {...tabsProps} screenOptions={{ ...tabsProps.screenOptions, lazy: isLazy }}>
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('tabs.account'), iconName: 'wallet' }}
      />
      <Tabs.Screen
        name="Invoices"
        component={InvoicesScreen}
        options={{ title: t('tabs.invoices'), iconName: 'receipt' }}
      />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{ title: t('tabs.schedule'), iconName: 'calendar' }}
      />
      <Tabs.Screen
        name="Reminders"
        component={RemindersScreen}
        options={{ title: t('tabs.reminders'), iconName: 'notifications' }}
      />
      <Tabs.Screen
        name="Representative"
        component={RepresentativeScreen}
        options={{ title: t('tabs.representative'), iconName: 'person' }}
      />
    </Tabs.Navigator>
  );
};

const OwnerNavigator = () => (
  <Stack.Navigator screenOptions={stackOptions}>
    <Stack.Screen name="Tabs" component={OwnerTabs} />
    <Stack.Screen name="Document" component={ApprovedDocumentScreen} />
    <Stack.Screen name="Payments" component={PaymentsScreen} />
    {commonScreens}
  </Stack.Navigator>
);

export default OwnerNavigator;
