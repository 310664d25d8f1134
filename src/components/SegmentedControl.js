import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { colors, radius, shadows, sizes, spacing } from '../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

/** `options` are `{ value, label }`. `label` names the whole control for screen readers. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const textVariant = useIsNarrow() && options.length > 2 ? 'captionStrong' : 'bodyStrong';

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant={textVariant} color={isSelected ? 'primary' : 'onGrey'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  // A segment that does not fit moves to a second row, where shrinking would break its word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.grey,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});

export default SegmentedControl;
