import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../context/ServicesContext';
import { fitRegion } from '../domain/maps';
import { useIsOnline } from '../hooks/useIsOnline';
import { colors, radius, shadows, spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const HEIGHT_RATIO = 0.38;
const MIN_HEIGHT = 148;
const MAX_HEIGHT = 240;

/**
 * A map fitted to `pins`: `{ id, lat, lng, color, label?, isRaised?, onPress? }`, at least one.
 * Screen readers skip it, so the screen must also list what it shows.
 */
const PinMap = ({ pins, isMovable = false }) => {
  const { t } = useTranslation();
  const { MapView, Marker, isAvailable } = useDevice().maps;
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();

  if (!isAvailable || !isOnline) {
    return (
      <View style={[styles.frame, styles.placeholder]}>
        <Icon name="map-outline" color="onGrey" />
        <Text color="onGrey" style={styles.placeholderText}>
          {isAvailable ? t('pinMap.offline') : t('pinMap.unavailable')}
        </Text>
      </View>
    );
  }

  const region = fitRegion(pins);

  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        // A new set of pins fits the map again. Any other render keeps the user's zoom.
        key={Object.values(region).join()}
        initialRegion={region}
        scrollEnabled={isMovable}
        zoomEnabled={isMovable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        userInterfaceStyle="light"
        style={{ height: Math.min(Math.max(width * HEIGHT_RATIO, MIN_HEIGHT), MAX_HEIGHT) }}
      >
        {pins.map((pin, index) => (
          <Marker
            // Android draws a marker's view once, so a changed pin needs a new marker.
            key={`${pin.id}/${pin.color}/${pin.label}`}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            anchor={CENTER_ANCHOR}
            zIndex={pin.isRaised ? pins.length + 1 : pins.length - index}
            onPress={pin.onPress}
          >
            <View style={[styles.pin, { backgroundColor: colors[pin.color] }]}>
              {pin.label ? (
                <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1}>
                  {pin.label}
                </Text>
              ) : (
                <Icon name="storefront" size={14} color="surface" />
              )}
            </View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.grey,
  },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.card,
  },
  placeholderText: { flexShrink: 1 },
  pin: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
});

export default PinMap;
