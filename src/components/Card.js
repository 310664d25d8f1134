import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../styles/theme';
import Touchable from './Touchable';

/** `variant` is `active`, `danger` or `panel`. A card of ListRows takes `isFlush`, since rows pad themselves. */
const Card = ({ variant, isFlush, onPress, style, ...props }) => {
  const cardStyle = [styles.card, !isFlush && styles.padded, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.card },
  active: { borderColor: colors.primary },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder },
  panel: { backgroundColor: colors.panel, borderColor: colors.panel, borderRadius: radius.panel },
});

export default Card;
