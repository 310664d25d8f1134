/** The adapters that pass a call straight to the OS. */
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking, Platform } from 'react-native';
import { haptics } from '../../src/device/haptics';
import { lifecycle } from '../../src/device/lifecycle';
import { links } from '../../src/device/links';
import { secureStore } from '../../src/device/secureStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));

const loadMaps = (extra) => {
  let maps;
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
    ({ maps } = require('../../src/device/maps'));
  });
  return maps;
};

test('each haptic has its own feedback type', () => {
  haptics.playTap();
  haptics.playSuccess();
  haptics.playError();

  expect(Haptics.impactAsync.mock.calls).toEqual([['light']]);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});

test('only the active state counts as the foreground', () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a URL that no app opens is rejected', async () => {
  Linking.openURL.mockRejectedValue(new Error('no handler'));

  await expect(links.openUrl('tel:+994501112233')).rejects.toThrow('no handler');
});

test('openSettings opens the settings of the app', async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a secret is bound to this phone', async () => {
  await secureStore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('maps are available with a Google key', () => {
  expect(loadMaps({ hasGoogleMapsKey: true }).isAvailable).toBe(true);
});

test('without a Google key, maps are available on iOS alone', () => {
  expect(loadMaps({ hasGoogleMapsKey: false }).isAvailable).toBe(Platform.OS === 'ios');
});
