import { movesFor, placeTables } from '../src/screens/tables/floorPlan';

const table = (id, x = null, y = null) => ({ id, x, y });
const cellsOf = (tables) => placeTables(tables).map(({ x, y }) => `${x} ${y}`);

test('moving one table leaves those that were never dragged where they were', () => {
  expect(cellsOf([table('a'), table('b'), table('c')])).toEqual(['0 0', '1 0', '2 0']);
  expect(cellsOf([table('a', 4, 2), table('b'), table('c')])).toEqual(['4 2', '1 0', '2 0']);
});

test('tables saved on one cell, or far off the floor, each get a cell of their own', () => {
  expect(cellsOf([table('a', 1, 0), table('b', 1, 0), table('c', 9000, 9000)])).toEqual([
    '1 0',
    '0 0',
    '2 0',
  ]);
});

test('a drop beyond the wall moves nothing', () => {
  const placed = placeTables([table('a')]);
  expect(movesFor(placed, placed[0], { x: -1, y: 0 })).toEqual({});
});
