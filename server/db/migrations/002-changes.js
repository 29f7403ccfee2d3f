export async function up({ addColumns, createTable }) {
  await addColumns('branches', { changeCursor: 'integer=0' });
  await createTable(
    'changes',
    { branchId: 'text', cursor: 'integer', event: 'json', createdAt: 'integer' },
    { primaryKey: ['branchId', 'cursor'] },
  );
}
