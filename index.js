import { registerRootComponent } from 'expo';
import App from './App';
import { createDevice } from './src/device';

const device = createDevice({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App device={device} />);
