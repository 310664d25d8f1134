import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({ label, icon, isSelected, hasMenu, onPress }) => {
  const color = isSelected ? 'surface' : 'onGrey';

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: Boolean(isSelected) }}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.grey,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

export default Chip;
