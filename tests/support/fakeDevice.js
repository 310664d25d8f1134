import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

/** AsyncStorage's interface on the Map `values`. */
export const createMemoryStorage = (values = new Map()) => ({
  values,
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => values.set(key, value),
  removeItem: async (key) => values.delete(key),
  multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});

const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const resolveTo = (value) => jest.fn(async () => value);

/** A fake of src/device that calls `server`. Tests also get `setOnline`, `enterForeground` and `sockets`. */
export const createFakeDevice = (server) => {
  const connectionEvents = createEmitter();
  const foregroundEvents = createEmitter();
  const sockets = [];
  const direction = { isRtl: false, isRtlAfterReload: false };
  let isOnline = true;

  return {
    apiUrl: 'https://karvan.test',
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    createId: randomUUID,
    hideSplashScreen: jest.fn(),
    camera: {
      requestPermission: resolveTo(true),
      takePhoto: resolveTo('photo.jpg'),
      getPendingPhoto: resolveTo(null),
      copyPhoto: async (photoName) => `copy-of-${photoName}`,
      getPhotoUri: (photoName) => `file:///photos/${photoName}`,
      getUploadPart: async (photoName) => `contents of ${photoName}`,
      deletePhoto: resolveTo(),
    },
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    lifecycle: { onForeground: foregroundEvents.subscribe },
    links: { openUrl: resolveTo(), openSettings: resolveTo() },
    localization: {
      getPreferredLanguages: jest.fn(() => ['en']),
      isRtl: () => direction.isRtl,
      setRtl: (isRtl) => Object.assign(direction, { isRtlAfterReload: isRtl }),
      reloadApp: jest.fn(async () => Object.assign(direction, { isRtl: direction.isRtlAfterReload })),
    },
    location: { requestPermission: resolveTo(true), getPosition: resolveTo({ lat: 40.4, lng: 49.85 }) },
    maps: { isAvailable: true, MapView: (props) => <View testID="map" {...props} />, Marker: View },
    network: {
      fetch: (url, options) =>
        isOnline ? server.fetch(url, options) : Promise.reject(new TypeError('offline')),
      openSocket: (url) => {
        sockets.push({ url, send: jest.fn(), close: jest.fn() });
        return sockets.at(-1);
      },
      onConnectionChange: (listener) => {
        listener(isOnline);
        return connectionEvents.subscribe(listener);
      },
    },
    notifications: { requestPermission: resolveTo(true), replaceScheduled: resolveTo() },
    pdf: { readFontBase64: resolveTo('Zm9udA=='), share: resolveTo(), deleteSharedFiles: resolveTo() },

    sockets,
    enterForeground: foregroundEvents.emit,
    setOnline: (value) => {
      isOnline = value;
      connectionEvents.emit(value);
    },
  };
};
