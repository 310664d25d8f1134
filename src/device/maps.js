import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

export const maps = {
  // iOS uses Apple Maps. An Android build crashes on a map view unless it has a Google key.
  isAvailable: Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey,
  MapView,
  Marker,
};
