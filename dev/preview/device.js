/**
 * Browser stand-ins for src/device. `window.preview` records what would leave the app, and lists the
 * permissions to deny: `window.preview.deniedPermissions.push('camera')`.
 */
import { Asset } from 'expo-asset';
import { createCamera } from './camera';
import DatePicker from './DatePicker';
import { maps } from './maps';
import { createIndexedStorage } from './storage';

const RTL_KEY = 'isRtl';
const POSITION = { lat: 40.4093, lng: 49.8671 };

const doNothing = () => {};

const addListener = (target, eventNames, listener) => {
  eventNames.forEach((name) => target.addEventListener(name, listener));
  return () => eventNames.forEach((name) => target.removeEventListener(name, listener));
};

const readFontBase64 = async (fontAsset) => {
  const response = await fetch(Asset.fromModule(fontAsset).uri);
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise((resolve) => addListener(reader, ['load'], resolve));
  return reader.result.split(',')[1];
};

export const createPreviewDevice = ({ apiUrl }) => {
  const preview = { deniedPermissions: [], openedUrls: [], sharedPdfs: [], scheduledNotifications: [] };
  window.preview = preview;
  const isPermitted = (permission) => !preview.deniedPermissions.includes(permission);
  const isRtl = localStorage.getItem(RTL_KEY) === 'true';
  const createId = () => crypto.randomUUID();

  return {
    apiUrl,
    createId,
    storage: createIndexedStorage('karvan'),
    hideSplashScreen: doNothing,
    camera: createCamera({ isPermitted, createId }),
    DatePicker,
    maps,
    haptics: { playTap: doNothing, playSuccess: doNothing, playError: doNothing },
    lifecycle: {
      onForeground: (listener) =>
        addListener(document, ['visibilitychange'], () => !document.hidden && listener()),
    },
    links: {
      openUrl: async (url) => preview.openedUrls.push(url),
      openSettings: async () => preview.openedUrls.push('app-settings:'),
    },
    localization: {
      getPreferredLanguages: () => navigator.languages.map((tag) => tag.split('-')[0]),
      isRtl: () => isRtl,
      setRtl: (value) => localStorage.setItem(RTL_KEY, value),
      reloadApp: async () => window.location.reload(),
    },
    location: { requestPermission: async () => isPermitted('location'), getPosition: async () => POSITION },
    network: {
      fetch: (url, options) => fetch(url, options),
      openSocket: (url) => new WebSocket(url),
      onConnectionChange: (listener) => {
        listener(navigator.onLine);
        return addListener(window, ['online', 'offline'], () => listener(navigator.onLine));
      },
    },
    notifications: {
      requestPermission: async () => isPermitted('notifications'),
      replaceScheduled: async (notifications) => {
        preview.scheduledNotifications = notifications;
      },
    },
    pdf: {
      readFontBase64,
      deleteSharedFiles: async () => {
        preview.sharedPdfs = [];
      },
      share: async (pdf) => {
        preview.sharedPdfs.push(pdf);
        if (!navigator.webdriver)
          window.open(URL.createObjectURL(new Blob([pdf.html], { type: 'text/html' })));
      },
    },
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
  };
};
