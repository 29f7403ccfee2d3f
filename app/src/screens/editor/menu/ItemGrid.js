import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components';
import { useLanguage } from '../../../hooks/useLanguage';
import { columnsFor, useLayout } from '../../../hooks/useLayout';
import { space } from '../../../styles/tokens';
import { ItemCard } from './ItemCard';

const TONES = ['warning', 'error', 'success', 'info', 'accent'];
// The list would otherwise find its first screenful in several passes, laying the page out after each.
const FIRST_SCREENFUL = { initialDrawBatchSize: 6 };
const KEEP_OFFSET = { disabled: true };

const inRows = (items, columns) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

const looksOf = (categories) =>
  new Map(
    categories.map(({ id, icon }, index) => [
      id,
      { tone: TONES[index % TONES.length], icon: `${icon ?? 'restaurant'}-outline` },
    ]),
  );

/** The list recycles whole rows, which leaves it a fifth as many cells to measure. A new `listKey` scrolls to the top. */
export const ItemGrid = memo(({ items, categories, width, listKey }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const { isShort, isPhone } = useLayout();
  const list = useRef(null);
  const compact = isShort || isPhone;
  const columns = columnsFor(width - 2 * space.lg, compact ? 132 : 148, compact ? space.sm : space.md);
  const rows = useMemo(() => inRows(items, columns), [items, columns]);
  const looks = useMemo(() => looksOf(categories), [categories]);

  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset() > 0)
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const drawRow = useCallback(
    ({ item: row }) => (
      <View style={compact ? styles.compactRow : styles.row}>
        {Array.from({ length: columns }, (_, column) => {
          const item = row[column];
          if (!item) return <View key={column} style={styles.hole} />;
          return (
            <ItemCard
              key={column}
              item={item}
              name={nameOf(item)}
              compact={compact}
              {...looks.get(item.categoryId)}
            />
          );
        })}
      </View>
    ),
    [columns, compact, looks, nameOf],
  );

  return (
    <FlashList
      ref={list}
      testID="item-grid"
      data={rows}
      renderItem={drawRow}
      drawDistance={60}
      overrideProps={FIRST_SCREENFUL}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_OFFSET}
      contentContainerStyle={styles.grid}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('common.noMatches')} message={t('editor.noMatchesHint')} />
      }
    />
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg, paddingTop: space.md },
  row: { flexDirection: 'row', gap: space.md, paddingBottom: space.md },
  compactRow: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  // As wide as a card, whose padding and border count towards its share of the row.
  hole: { flex: 1, paddingHorizontal: space.md + 1 },
});
