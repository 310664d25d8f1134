import InvoiceScreen from '../screens/ledger/InvoiceScreen';
import StatementScreen from '../screens/ledger/StatementScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { Stack } from './navigators';

/** The screens that both roles have. */
export const commonScreens = (
  <>
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </>
);
