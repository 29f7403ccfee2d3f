import { useState } from 'react';
import { I18nManager, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space } from '../../styles/tokens';
import { measureFloor } from './floorPlan';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index)).join('');

const GridLines = ({ cell, columns, rows }) => {
  const [width, height] = [columns * cell, rows * cell];
  const lines =
    times(columns + 1, (x) => `M${x * cell} 0v${height}`) + times(rows + 1, (y) => `M0 ${y * cell}h${width}`);
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={lines} stroke={colors.borderStrong} strokeDasharray="4 6" />
    </Svg>
  );
};

/** The room is the same way round in Arabic, so the start edge is measured from the other wall. */
function frameOf({ x, y }, { cell, columns }) {
  const start = (I18nManager.isRTL ? columns - 1 - x : x) * cell;
  return { position: 'absolute', start, top: y * cell, width: cell, height: cell };
}

/** Lays placed tables out on a grid that scrolls both ways. `drawTable(table, frame)` draws one. */
export const Floor = ({ tables, showsGrid, drawTable }) => {
  const [viewport, setViewport] = useState(null);
  const measure = ({ nativeEvent: { layout } }) => {
    // A hidden tab measures as nothing.
    if (layout.width > 0)
      setViewport({ width: layout.width - 2 * space.sm, height: layout.height - 2 * space.sm });
  };
  const floor = viewport && measureFloor(tables, viewport, showsGrid);
  return (
    <ScrollView onLayout={measure}>
      <ScrollView horizontal contentContainerStyle={styles.margin}>
        {floor && (
          <View style={{ width: floor.columns * floor.cell, height: floor.rows * floor.cell }}>
            {showsGrid && <GridLines {...floor} />}
            {tables.map((table) => drawTable(table, frameOf(table, floor)))}
          </View>
        )}
      </ScrollView>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  margin: { flexGrow: 1, padding: space.sm, justifyContent: 'center' },
});
