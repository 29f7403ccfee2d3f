import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../../services/haptics';
import { requestTableMove } from '../../services/orders';
import { showError } from '../../services/toasts';
import { Floor } from './Floor';
import { movesFor, placeTables } from './floorPlan';
import { TableTile } from './TableTile';

const NO_ORDERS = [];
const DRAG_AFTER_DP = 6;

const DraggableTable = ({ table, frame, onDrop, onPress }) => {
  const offset = useSharedValue({ x: 0, y: 0 });
  const isLifted = useSharedValue(false);
  const wasDragged = useRef(false);
  const noteDrag = (dragged) => {
    wasDragged.current = dragged;
  };
  const drop = (dx, dy) => {
    const cell = { x: table.x + Math.round(dx / frame.width), y: table.y + Math.round(dy / frame.width) };
    if (!onDrop(table, cell)) offset.set(withTiming({ x: 0, y: 0 }, { duration: 120 }));
  };
  const drag = Gesture.Pan()
    .minDistance(DRAG_AFTER_DP)
    .onBegin(() => scheduleOnRN(noteDrag, false))
    .onStart(() => {
      isLifted.set(true);
      scheduleOnRN(noteDrag, true);
    })
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, finished) => {
      isLifted.set(false);
      scheduleOnRN(drop, finished ? translationX : 0, finished ? translationY : 0);
    });
  const dragged = useAnimatedStyle(() => ({
    zIndex: isLifted.get() ? 1 : 0,
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: isLifted.get() ? 1.06 : 1 },
    ],
  }));

  // A browser follows a drag with a click.
  const press = (id) => wasDragged.current || onPress(id);
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[frame, dragged]}>
        <TableTile
          id={table.id}
          label={table.label}
          seats={table.seats}
          orders={NO_ORDERS}
          size={frame.width}
          onPress={press}
        />
      </Animated.View>
    </GestureDetector>
  );
};

/** The floor with tables that can be dragged. It is loaded on demand, with the gesture and animation libraries. */
const FloorArranger = ({ tables, onEdit }) => {
  const [unsaved, setUnsaved] = useState([]);
  const saving = useRef(Promise.resolve());
  const cells = Object.assign({}, ...unsaved);
  const placed = placeTables(tables.map((table) => ({ ...table, ...cells[table.id] })));

  const save = async (moves) => {
    for (const [tableId, cell] of Object.entries(moves)) await requestTableMove(tableId, cell);
  };
  const drop = (table, cell) => {
    const moves = movesFor(placed, table, cell);
    if (!moves[table.id]) return false;
    haptics.tap();
    setUnsaved((earlier) => [...earlier, moves]);
    saving.current = saving.current
      .then(() => save(moves))
      .catch(showError)
      .finally(() => setUnsaved((all) => all.filter((other) => other !== moves)));
    return true;
  };

  const drawTable = (table, frame) => (
    // A table that has moved starts afresh in its new cell, with no offset.
    <DraggableTable
      key={`${table.id} ${table.x} ${table.y}`}
      table={table}
      frame={frame}
      onDrop={drop}
      onPress={onEdit}
    />
  );
  return (
    <GestureHandlerRootView testID="floor-arranger" style={styles.root}>
      <Floor showsGrid tables={placed} drawTable={drawTable} />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default FloorArranger;
