import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useIsRtl } from '../context/DirectionContext';
import { isolateText } from '../i18n/bidi';
import { colors } from '../styles/theme';
import { getFontFamily, textVariants } from '../styles/typography';

// Beyond this, a row of amounts no longer fits a phone.
export const MAX_FONT_SCALE = 1.6;

const stylesByKey = new Map();

const getTextStyle = (variant, color, text, isRtl) => {
  const { weight, ...metrics } = textVariants[variant];
  const fontFamily = getFontFamily(text, weight);
  const key = `${variant} ${color} ${fontFamily} ${isRtl}`;
  if (!stylesByKey.has(key)) {
    const style = { ...metrics, fontFamily, color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' };
    stylesByKey.set(key, StyleSheet.create({ style }).style);
  }
  return stylesByKey.get(key);
};

/** `variant` is a key of textVariants and `color` a key of colors. */
const Text = ({ variant = 'body', color = 'text', isCentered, style, children, ...props }) => {
  const isRtl = useIsRtl();
  const isString = typeof children === 'string';
  const text = isString ? children : [children].flat().join('');

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[getTextStyle(variant, color, text, isRtl), isCentered && styles.centered, style]}
      {...props}
    >
      {isString ? isolateText(children, isRtl) : children}
    </NativeText>
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default memo(Text);
