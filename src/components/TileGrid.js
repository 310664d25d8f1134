import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../hooks/useColumnCount';
import { estimateTextWidth } from '../styles/textWidth';
import { spacing } from '../styles/theme';
import { splitIntoChunks } from '../utils/collections';

const MIN_TILE_WIDTH = 120;
const MIN_VALUE_FONT_SIZE = 13;

/** Two or four MetricTiles, in as many columns as keep the longest of their `values` readable. */
const TileGrid = ({ values, children }) => {
  const tileWidths = values.map((value) => estimateTextWidth(value, MIN_VALUE_FONT_SIZE) + 2 * spacing.card);
  const maxColumnCount = useColumnCount(Math.max(MIN_TILE_WIDTH, ...tileWidths));
  const columnCount = maxColumnCount === 3 ? 2 : maxColumnCount;

  return splitIntoChunks(Children.toArray(children), columnCount).map((tiles) => (
    <View key={tiles[0].key} style={styles.row}>
      {tiles}
    </View>
  ));
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
});

export default TileGrid;
