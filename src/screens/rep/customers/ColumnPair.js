import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { sizes, spacing } from '../../../styles/theme';

/** Two stacks of cards: side by side on a tablet, and one after the other on a phone. */
const ColumnPair = ({ start, end }) => {
  const isWide = useColumnCount(sizes.cardColumnWidth) > 1;
  const columnStyle = [styles.column, isWide && styles.fill];

  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter },
  column: { gap: spacing.gap },
  fill: { flex: 1 },
});

export default ColumnPair;
