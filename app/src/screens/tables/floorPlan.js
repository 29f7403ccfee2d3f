const USUAL_COLUMNS = 6;
const MAX_COLUMNS = 24;
const MAX_ROWS = 100;

const nthCell = (index, columns) => ({ x: index % columns, y: Math.floor(index / columns) });
const keyOf = ({ x, y }) => `${x} ${y}`;
const isOnFloor = ({ x, y }) =>
  x !== null && y !== null && x >= 0 && y >= 0 && x < MAX_COLUMNS && y < MAX_ROWS;

/**
 * Gives every table a grid cell of its own. One that was never dragged keeps the cell that goes with its
 * place in the list, so that moving a table leaves the others where they are.
 */
export function placeTables(tables) {
  const columns = tables.length > 24 ? 2 * USUAL_COLUMNS : USUAL_COLUMNS;

  const taken = new Set();
  const cells = new Map();
  const claim = (table, { x, y }) => {
    if (cells.has(table) || taken.has(keyOf({ x, y }))) return;
    taken.add(keyOf({ x, y }));
    cells.set(table, { x, y });
  };

  tables.filter(isOnFloor).forEach((table) => claim(table, table));
  tables.forEach((table, index) => claim(table, nthCell(index, columns)));
  let next = 0;
  for (const table of tables) while (!cells.has(table)) claim(table, nthCell(next++, columns));
  return tables.map((table) => ({ ...table, ...cells.get(table) }));
}

/** The new cells, by table id, after `table` is dropped on `cell`. A table already there swaps with it. */
export function movesFor(placed, table, cell) {
  if (!isOnFloor(cell) || keyOf(cell) === keyOf(table)) return {};
  const occupant = placed.find((other) => keyOf(other) === keyOf(cell));
  return { [table.id]: cell, ...(occupant && { [occupant.id]: { x: table.x, y: table.y } }) };
}

const MIN_CELL = 80;
const COMFORTABLE_CELL = 120;
const MAX_CELL = 176;

/** The tables in reading order, `columns` to a row, for a screen too narrow to show the room. */
export const packTables = (placed, columns) =>
  [...placed]
    .sort((a, b) => a.y - b.y || a.x - b.x)
    .map((table, index) => ({ ...table, ...nthCell(index, columns) }));

/** The grid that shows `placed` within `width`. With `hasRoom` it has empty cells to drag to. */
export function measureFloor(placed, { width, height }, hasRoom = false) {
  const used = (axis) => Math.max(...placed.map((table) => table[axis])) + 1;
  const fitted = Math.min(
    width / (used('x') + Number(hasRoom)),
    Math.max(height / used('y'), COMFORTABLE_CELL),
  );
  const cell = Math.floor(Math.min(MAX_CELL, Math.max(MIN_CELL, fitted)));
  const span = (axis, length, most) =>
    Math.min(most, Math.max(used(axis) + Number(hasRoom), Math.floor(length / cell)));
  return {
    cell,
    columns: span('x', width, MAX_COLUMNS),
    rows: Math.max(used('y'), span('y', height, MAX_ROWS)),
  };
}
