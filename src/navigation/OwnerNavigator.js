import { useTranslation } from 'react-i18next';
import AccountScreen from '../screens/owner/AccountScreen';
import { Stack, stackOptions, Tabs, tabsProps } from './navigators';
import { commonScreens } from './commonScreens';

const OwnerTabs = () => {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator {...tabsProps}>
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('tabs.account'), iconName: 'wallet' }}
      />
    </Tabs.Navigator>
  );
};

const OwnerNavigator = () => (
  <Stack.Navigator screenOptions={stackOptions}>
    <Stack.Screen name="Tabs" component={OwnerTabs} />
    {commonScreens}
  </Stack.Navigator>
);

export default OwnerNavigator;
