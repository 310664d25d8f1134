import { createPreviewDevice } from '../../dev/preview/device';
import { createDevice } from '../../src/device';
import { createFakeDevice } from '../support/fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: () => null, Marker: () => null }));

const API_URL = 'https://karvan.test';
// AsyncStorage has more methods than these, which are all that the app calls.
const STORAGE_METHODS = ['getAllKeys', 'getItem', 'multiGet', 'multiRemove', 'multiSet', 'setItem'];

/** Returns entries such as `camera.takePhoto: function`. */
const listMembers = (device) =>
  Object.entries(device).flatMap(([name, value]) => {
    if (typeof value !== 'object') return [`${name}: ${typeof value}`];
    const keys = name === 'storage' ? STORAGE_METHODS : Object.keys(value);
    return keys.map((key) => `${name}.${key}: ${typeof value[key]}`);
  });

const getRealMembers = () => listMembers(createDevice({ apiUrl: API_URL }));

test('the preview device has the members of the real one', () => {
  global.localStorage = { getItem: () => null };
  global.indexedDB = { open: () => ({}) };

  expect(listMembers(createPreviewDevice({ apiUrl: API_URL })).sort()).toEqual(getRealMembers().sort());
});

test('the fake device has the members of the real one', () => {
  expect(listMembers(createFakeDevice())).toEqual(expect.arrayContaining(getRealMembers()));
});

test.each([undefined, '', 'karvan.test', 'https://'])('the API address %j is refused by name', (apiUrl) => {
  expect(() => createDevice({ apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
});

test('a trailing slash of the API address is dropped', () => {
  expect(createDevice({ apiUrl: `${API_URL}/api/` }).apiUrl).toBe(`${API_URL}/api`);
});
