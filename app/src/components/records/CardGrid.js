import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { columnsFor } from '../../hooks/useLayout';
import { space } from '../../styles/tokens';

const keyOf = (row) => String(row.id);

/** As many columns of `renderCard(row)` as fit. Other props go to the list. */
export const CardGrid = ({ rows, renderCard, minCardWidth = 340, ...list }) => {
  const [columns, setColumns] = useState(null);
  // A hidden tab measures zero, and must keep its list.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 &&
    setColumns(Math.max(1, columnsFor(layout.width - 2 * space.lg, minCardWidth, space.md)));

  return (
    <View style={styles.grid} onLayout={measure}>
      {columns && (
        <FlashList
          key={columns}
          data={rows}
          numColumns={columns}
          keyExtractor={keyOf}
          renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          {...list}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { padding: space.lg - space.md / 2 },
  cell: { flexGrow: 1, padding: space.md / 2 },
});
