/** The part of react-native-maps that the app uses: markers at their coordinates, on drawn streets. */
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

const RegionContext = createContext(null);

const STREETS = 'M0 30 100 12M0 72 100 48M22 0 34 100M58 0 52 100M80 0 92 100M0 50 30 100';

const MapView = ({ region, initialRegion, style, children }) => (
  <View style={[styles.map, style]}>
    <svg viewBox="0 0 100 100" preserveAspectRatio="none" width="100%" height="100%" aria-hidden>
      <path d={STREETS} stroke="white" strokeWidth="6" vectorEffect="non-scaling-stroke" />
    </svg>
    <RegionContext.Provider value={region ?? initialRegion}>{children}</RegionContext.Provider>
  </View>
);

const Marker = ({ coordinate, zIndex, onPress, children }) => {
  const region = useContext(RegionContext);
  const top = `${50 - ((coordinate.latitude - region.latitude) / region.latitudeDelta) * 100}%`;
  const left = `${50 + ((coordinate.longitude - region.longitude) / region.longitudeDelta) * 100}%`;

  return (
    <div
      onClick={onPress}
      style={{ position: 'absolute', top, left, zIndex, transform: 'translate(-50%, -50%)' }}
    >
      {children}
    </div>
  );
};

const styles = StyleSheet.create({ map: { overflow: 'hidden', backgroundColor: '#E8EEF3' } });

export const maps = { isAvailable: true, MapView, Marker };
