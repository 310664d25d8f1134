import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { estimateTextWidth } from '../styles/textWidth';
import { textVariants } from '../styles/typography';
import Text, { MAX_FONT_SCALE } from './Text';

/** One line, such as a 10-digit amount, that shrinks to the available width instead of clipping. */
const FittedText = ({ variant, children, ...props }) => {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const textWidthEm = estimateTextWidth(children, Math.min(fontScale, MAX_FONT_SCALE));
  const fontSize = Math.min(textVariants[variant].fontSize, Math.floor(width / textWidthEm));

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit style={{ fontSize }} {...props}>
        {children}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});

export default FittedText;
