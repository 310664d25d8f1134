import * as Location from 'expo-location';

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  /** May never settle indoors, so the caller applies a timeout. */
  getPosition: async () => {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
