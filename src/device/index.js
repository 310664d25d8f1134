/** The phone's modules, behind the only interface that the rest of the app knows. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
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

const parseApiUrl = (value) => {
  if (!/^https?:\/\/[^/\s]/.test(value ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL at build time, got ${value}`);
  }
  return value.replace(/\/+$/, '');
};

export const createDevice = (settings) => {
  const apiUrl = parseApiUrl(settings.apiUrl);
  SplashScreen.preventAutoHideAsync();
  // The theme is light only. Without this, Android's dialogs and system bars follow the phone's dark mode.
  Appearance.setColorScheme('light');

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
