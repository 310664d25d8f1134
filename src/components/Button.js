import { ActivityIndicator, StyleSheet } from 'react-native';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { colors, radius, spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { foreground: 'surface', background: 'primary', border: 'primary' },
  outline: { foreground: 'primary', background: 'surface', border: 'primarySoft' },
  plain: { foreground: 'onGrey', background: 'grey', border: 'grey' },
  danger: { foreground: 'surface', background: 'danger', border: 'danger' },
  onPanel: { foreground: 'text', background: 'surface', border: 'surface' },
};

/** While an asynchronous `onPress` runs, the button shows a spinner and ignores taps. */
const Button = ({ label, icon, onPress, variant = 'primary', isDisabled, isBusy, style }) => {
  const [handlePress, isRunning] = useGuardedAction(onPress);
  const { foreground, background, border } = VARIANTS[isDisabled ? 'plain' : variant];
  const isSpinnerVisible = isBusy || isRunning;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isSpinnerVisible}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      {isSpinnerVisible && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isSpinnerVisible && <Icon name={icon} color={foreground} />}
      <Text variant="largeStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

export default Button;
