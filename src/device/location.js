import * as Location from 'expo-location';

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  /** Rejects when location stays switched off. May never settle indoors, so the caller applies a timeout. */
  getPosition: async () => {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // By default Android also prompts when only network location is off, and fails if the user declines.
      mayShowUserSettingsDialog: !(await Location.hasServicesEnabledAsync()),
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
