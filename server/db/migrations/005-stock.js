export async function up({ addColumns, createIndex, createTable }) {
  await addColumns('stockItems', { onHandThousandths: 'integer=0' });
  await createTable(
    'stockMovements',
    {
      id: 'text',
      branchId: 'text',
      stockItemId: 'text',
      kind: 'text',
      qty: 'text',
      orderId: 'text?',
      note: 'text?',
      staffId: 'text?',
      requestHash: 'text?',
      createdAt: 'integer',
      syncedToErp: 'boolean=0',
    },
    { indexes: [['stockItemId', 'createdAt', 'id']] },
  );
  await createIndex('stockMovements', ['createdAt', 'id'], { where: 'synced_to_erp = 0' });
  await createTable(
    'soldOutItems',
    { branchId: 'text', itemId: 'text' },
    { primaryKey: ['branchId', 'itemId'] },
  );
}
