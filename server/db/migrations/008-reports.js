export async function up({ createTable }) {
  // Running sums, in the branch's currency. See reports/tally.js for the dimensions and their keys.
  await createTable(
    'salesTotals',
    { branchId: 'text', dimension: 'text', period: 'text', key: 'text', count: 'integer', amount: 'integer' },
    { primaryKey: ['branchId', 'dimension', 'period', 'key'], clustered: true },
  );
}
