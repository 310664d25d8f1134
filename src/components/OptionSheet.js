import { FlatList, StyleSheet } from 'react-native';
import { colors, spacing } from '../styles/theme';
import Icon from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

/** Screens open it with `useDialog().choose`. `options` are `{ value, label, icon? }`. */
const OptionSheet = ({ title, options, selectedValue, onClose }) => {
  const renderOption = ({ item: option }) => {
    const isSelected = option.value === selectedValue;
    return (
      <Touchable
        aria-label={option.label}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onClose(option.value)}
        style={[styles.option, isSelected && styles.selected]}
      >
        {option.icon && <Icon name={option.icon} size={22} color="primary" />}
        <Text
          variant={isSelected ? 'largeStrong' : 'large'}
          color={isSelected ? 'primaryDark' : 'text'}
          style={styles.label}
        >
          {option.label}
        </Text>
        {isSelected && <Icon name="checkmark" color="primaryDark" />}
      </Touchable>
    );
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <FlatList data={options} keyExtractor={(option) => String(option.value)} renderItem={renderOption} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
});

export default OptionSheet;
