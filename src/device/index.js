/** The phone's modules, behind the only interface that the rest of the app knows. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { camera } from './camera';
import DatePicker from './DatePicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { localization } from './localization';
import { location } from './location';
import { maps } from './maps';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { pdf } from './pdf';
import { secureStore } from './secureStore';

export const createDevice = ({ apiUrl }) => {
  SplashScreen.preventAutoHideAsync();

  return {
    apiUrl,
    storage: AsyncStorage,
    createId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    network: createNetwork(apiUrl),
    camera,
    DatePicker,
    haptics,
    lifecycle,
    links,
    localization,
    location,
    maps,
    notifications,
    pdf,
    secureStore,
  };
};
