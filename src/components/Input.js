import { StyleSheet, TextInput } from 'react-native';
import { useIsRtl } from '../context/DirectionContext';
import { colors, sizes } from '../styles/theme';
import { getFontFamily, textVariants } from '../styles/typography';
import { MAX_FONT_SCALE } from './Text';

/** A bare TextInput in the app's type. Unlike Text, it does not mirror its alignment by itself. */
const Input = ({ variant = 'large', color = 'text', isCentered, style, ...props }) => {
  const startAlignment = useIsRtl() ? 'right' : 'left';
  const { fontSize, weight } = textVariants[variant];
  const textStyle = {
    fontSize,
    fontFamily: getFontFamily(props.value || props.placeholder, weight),
    color: colors[color],
    textAlign: isCentered ? 'center' : startAlignment,
  };

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      style={[styles.input, textStyle, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
});

export default Input;
