import { createContext, memo, useContext } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import NoResults from '../../../components/NoResults';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { getIndexKey, useStagedItems } from '../../../hooks/useStagedItems';
import { spacing } from '../../../styles/theme';

const MIN_TILE_WIDTH = 152;
const ORDER_BAR_CLEARANCE = 120;
const FIRST_SCREEN_ROW_COUNT = 4;

// `renderProduct` changes with each tap. Through a context it reaches the tiles without rendering the list.
const RenderProductContext = createContext(null);

const TileSlot = ({ product }) => useContext(RenderProductContext)(product);

const Cell = memo(function Cell({ product, columnCount }) {
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <TileSlot product={product} />
    </View>
  );
});

const CellList = memo(function CellList({ entries, empty }) {
  const { refresh } = useWorkspace();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);

  return (
    <FlatList
      // FlatList cannot change its number of columns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={useStagedItems(entries, FIRST_SCREEN_ROW_COUNT * columnCount)}
      keyExtractor={getIndexKey}
      renderItem={({ item: entry }) => <Cell product={entry.item} columnCount={columnCount} />}
      ListEmptyComponent={empty}
      refreshControl={useRefreshControl(refresh)}
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      maxToRenderPerBatch={3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const EmptyCatalog = () => {
  const { t } = useWorkspace();
  return <EmptyState icon="grid-outline" title={t('catalog.empty')} message={t('catalog.emptyHint')} />;
};

/** The entries that pass `catalogFilter`, as tiles. `empty` replaces the default empty state. */
const ProductGrid = ({ catalogFilter, renderProduct, empty = <EmptyCatalog /> }) => {
  const { matchingEntries, offeredEntries, clear } = catalogFilter;
  const emptyState = offeredEntries.length > 0 ? <NoResults onClear={clear} /> : empty;

  return (
    <RenderProductContext.Provider value={renderProduct}>
      <CellList entries={matchingEntries} empty={matchingEntries.length === 0 ? emptyState : null} />
    </RenderProductContext.Provider>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter - spacing.gap / 2,
    paddingTop: spacing.card - spacing.gap / 2,
    paddingBottom: ORDER_BAR_CLEARANCE,
  },
  cell: { padding: spacing.gap / 2 },
});

export default ProductGrid;
