import { useMemo } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useColumnCount } from '../hooks/useColumnCount';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, radius, readableColumn, sizes, spacing } from '../styles/theme';
import { splitIntoChunks } from '../utils/collections';
import Card from './Card';
import Divider from './Divider';
import SectionHeader from './SectionHeader';

const getId = (item) => item.id;

const buildRows = (sections, columnCount, getKey) =>
  sections.flatMap((section) => {
    const itemRows = splitIntoChunks(section.items, columnCount).map((items, index, allRows) => ({
      key: `${section.key}/${getKey(items[0], index)}`,
      section,
      items,
      isFirst: index === 0,
      isLast: index === allRows.length - 1,
    }));
    return section.title && itemRows.length > 0 ? [{ key: section.key, section }, ...itemRows] : itemRows;
  });

/**
 * A virtualised list of `sections`: `{ key, items, title?, detail?, isDanger? }`.
 *
 * A section's items share one card, unless `isSeparated`. With `hasColumns`, a wide screen shows
 * separate cards in columns. `paging` is the result of usePagedQuery.
 */
const CardList = ({
  sections,
  renderItem,
  getKey = getId,
  isSeparated,
  hasColumns,
  header,
  footer,
  empty,
  paging,
  onRefresh,
}) => {
  const columnCount = useColumnCount(hasColumns ? sizes.cardColumnWidth : Infinity);
  const rows = useMemo(() => buildRows(sections, columnCount, getKey), [sections, columnCount, getKey]);

  const renderRow = ({ item: { section, items, isFirst, isLast } }) => {
    if (!items) {
      return (
        <View style={styles.spaced}>
          <SectionHeader
            title={section.title}
            detail={section.detail}
            color={section.isDanger ? 'danger' : undefined}
          />
        </View>
      );
    }
    if (isSeparated || columnCount > 1) {
      return (
        <View style={[styles.columns, styles.spaced]}>
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={index} style={styles.fill}>
              {items[index] && (
                <Card isFlush variant={section.isDanger ? 'danger' : undefined} style={styles.columnCard}>
                  {renderItem(items[index], section)}
                </Card>
              )}
            </View>
          ))}
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
          section.isDanger && styles.dangerRow,
        ]}
      >
        {!isFirst && <Divider isInset />}
        {renderItem(items[0], section)}
      </View>
    );
  };

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={
        paging?.isLoadingMore ? <ActivityIndicator color={colors.primary} aria-hidden /> : footer
      }
      onEndReached={paging?.loadMore}
      refreshControl={useRefreshControl(onRefresh)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, columnCount === 1 && readableColumn]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.card },
  header: { gap: spacing.gap, marginBottom: spacing.gap },
  spaced: { marginBottom: spacing.gap },
  columns: { flexDirection: 'row', gap: spacing.gap },
  fill: { flex: 1 },
  columnCard: { flexGrow: 1, justifyContent: 'center' },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  firstRow: { borderTopWidth: 1, borderTopStartRadius: radius.control, borderTopEndRadius: radius.control },
  lastRow: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.control,
    borderBottomEndRadius: radius.control,
  },
  dangerRow: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder },
});

export default CardList;
