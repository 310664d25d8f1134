import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import Text from './Text';

/** `reference` is a document number. It moves to the next line whole, where a text would break at a hyphen. */
const Subtitle = ({ text, reference, color = 'secondary', isCentered }) => (
  <View style={[styles.subtitle, isCentered && styles.centered]}>
    {[text, reference].filter(Boolean).map((part, index) => (
      <Text
        key={index}
        variant="caption"
        color={color}
        isCentered={isCentered}
        numberOfLines={4}
        style={styles.part}
      >
        {part}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { justifyContent: 'center' },
  part: { flexShrink: 1 },
});

export default Subtitle;
