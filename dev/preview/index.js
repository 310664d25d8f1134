/** The browser preview's entry: the real app, with stand-ins for the phone's modules. */
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { createPreviewDevice } from './device';

const apiUrl = new URLSearchParams(window.location.search).get('api') ?? process.env.EXPO_PUBLIC_API_URL;
const device = createPreviewDevice({ apiUrl });
const direction = device.localization.isRtl() ? 'rtl' : 'ltr';

// Dialogs are mounted outside the root view.
document.documentElement.dir = direction;

// Detaches the inactive tabs, which is the default on phones only.
enableScreens();

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(() => (
  <View dir={direction} style={styles.root}>
    <App device={device} />
  </View>
));
