import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Screen readers announce it when it appears. */
const Banner = ({ tone = 'neutral', icon = 'information-circle-outline', title, message, onPress }) => {
  const { foreground, background } = tones[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'alert'}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        {message && <Text color={foreground}>{message}</Text>}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={foreground} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
});

export default Banner;
