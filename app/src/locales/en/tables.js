export default {
  arrange: 'Arrange',
  bill: 'Bill',
  arrangeHint: 'Drag a table to move it. Tap it to rename or delete it.',
  seats_one: '{{count}} seat',
  seats_other: '{{count}} seats',
  orders_one: '{{count}} order',
  orders_other: '{{count}} orders',
  empty: {
    title: 'No tables yet',
    manager: 'Add your tables, then drag them to match the room.',
    staff: 'A manager adds the tables here.',
  },
  shared: {
    hint: 'Open one of the orders, or merge them into one bill.',
    merge: 'Merge into one order',
  },
  form: {
    add: 'Add a table',
    label: 'Name or number',
    seats: 'Seats',
  },
};
