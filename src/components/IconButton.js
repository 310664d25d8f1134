import { ActivityIndicator, StyleSheet } from 'react-native';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { colors, sizes } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, onPress, color = 'onGrey', size = 24, isDisabled }) => {
  const [handlePress, isBusy] = useGuardedAction(onPress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={size} color={isDisabled ? 'fieldBorder' : color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
