import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import Text from './Text';

/** A label and its value, as in the totals of a document. */
const SummaryRow = ({ label, value, valueColor, isTotal }) => (
  <View style={styles.row} accessible>
    <Text
      variant={isTotal ? 'largeStrong' : 'body'}
      color={isTotal ? 'text' : 'secondary'}
      style={styles.label}
    >
      {label}
    </Text>
    <Text
      variant={isTotal ? 'metric' : 'bodyStrong'}
      color={valueColor ?? (isTotal ? 'primary' : 'text')}
      style={styles.value}
    >
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gap },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginStart: 'auto' },
});

export default SummaryRow;
