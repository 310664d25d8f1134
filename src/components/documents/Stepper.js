import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_QTY } from '../../config/limits';
import { useDevice } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { parseQuantityInput } from '../../domain/numberInput';
import { localizeDigits } from '../../i18n/numbers';
import { colors, radius } from '../../styles/theme';
import IconButton from '../IconButton';
import Input from '../Input';

/** A quantity of the product `name`, stepped or typed. Stepping below 1 reports 0, which removes the line. */
const Stepper = ({ name, value, max = MAX_QTY, onChange, style }) => {
  const { t, format } = useWorkspace();
  const { haptics } = useDevice();
  // An emptied field is shown as typed, but does not change the quantity.
  const [emptiedValue, setEmptiedValue] = useState(null);

  const handleStep = (step) => {
    haptics.playTap();
    setEmptiedValue(null);
    onChange(Math.min(value + step, Math.max(max, 0)));
  };

  const handleChangeText = (text) => {
    const qty = parseQuantityInput(text);
    setEmptiedValue(text === '' || qty === 0 ? value : null);
    if (qty >= 1) onChange(Math.min(qty, max));
  };

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={value === 1 ? 'trash-outline' : 'remove'}
        size={20}
        color="primaryDark"
        label={value === 1 ? t('stepper.remove', { name }) : t('stepper.decrease', { name })}
        onPress={() => handleStep(-1)}
      />
      <Input
        variant={value < 10_000 ? 'amount' : 'captionStrong'}
        color="primaryDark"
        isCentered
        aria-label={t('stepper.quantity', { name })}
        inputMode="numeric"
        selectTextOnFocus
        value={emptiedValue === value ? '' : localizeDigits(value, format.language)}
        onChangeText={handleChangeText}
        onBlur={() => setEmptiedValue(null)}
      />
      <IconButton
        icon="add"
        size={20}
        color="primaryDark"
        label={t('stepper.increase', { name })}
        isDisabled={value >= max}
        onPress={() => handleStep(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.primaryTint },
});

export default Stepper;
