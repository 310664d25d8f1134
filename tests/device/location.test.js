import * as Location from 'expo-location';
import { location } from '../../src/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40.4, longitude: 49.85 } })),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([true, false])('the permission is reported as granted=%s', async (granted) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await location.requestPermission()).toBe(granted);
});

test('a position has the field names of the API', async () => {
  expect(await location.getPosition()).toEqual({ lat: 40.4, lng: 49.85 });
});

test.each([
  [true, false],
  [false, true],
])('with location enabled=%s, the prompt to enable it is allowed=%s', async (isEnabled, expected) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: expected,
  });
});
