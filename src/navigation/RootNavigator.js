import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { DialogProvider } from '../context/DialogContext';
import { useIsRtl } from '../context/DirectionContext';
import { useServices } from '../context/ServicesContext';
import { WorkspaceProvider } from '../context/WorkspaceContext';
import { useStore } from '../hooks/useStore';
import SignInScreen from '../screens/auth/SignInScreen';
import { colors } from '../styles/theme';
import OwnerNavigator from './OwnerNavigator';
import RepNavigator from './RepNavigator';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const RootNavigator = () => {
  const { user, company, workspace } = useStore(useServices().session.store);
  const isRtl = useIsRtl();

  if (!user) {
    return (
      <DialogProvider>
        <SignInScreen />
      </DialogProvider>
    );
  }

  return (
    <WorkspaceProvider user={user} company={company} workspace={workspace}>
      <NavigationContainer theme={theme} direction={isRtl ? 'rtl' : 'ltr'}>
        <DialogProvider>{user.role === 'owner' ? <OwnerNavigator /> : <RepNavigator />}</DialogProvider>
      </NavigationContainer>
    </WorkspaceProvider>
  );
};

export default RootNavigator;
