export async function up({ addColumns, createIndex, createTable }) {
  await addColumns('branches', { numberedDay: 'text?', lastOrderNumber: 'integer=0' });
  await createTable(
    'orders',
    {
      id: 'text',
      branchId: 'text',
      businessDay: 'text',
      number: 'integer',
      type: 'text',
      status: 'text',
      discarded: 'boolean',
      customerId: 'text?',
      integrationId: 'text?',
      externalRef: 'text?',
      requestHash: 'text?',
      search: 'text',
      createdAt: 'integer',
      liveUntil: 'integer',
      document: 'json',
    },
    // With `search` in the index, looking through the history reads no order that does not match.
    {
      indexes: [
        ['branchId', 'businessDay', 'number', 'search'],
        ['branchId', 'liveUntil'],
      ],
    },
  );
  await createIndex('orders', ['customerId', 'createdAt'], { where: 'customer_id is not null' });
  await createIndex('orders', ['integrationId', 'externalRef'], {
    unique: true,
    where: 'external_ref is not null',
  });
  await createTable('orderRequests', { id: 'text', requestHash: 'text' });
  await createTable(
    'auditEntries',
    {
      id: 'text',
      branchId: 'text',
      orderId: 'text?',
      action: 'text',
      detail: 'json',
      staffId: 'text?',
      approvedBy: 'text?',
      terminalId: 'text?',
      createdAt: 'integer',
    },
    { indexes: [['branchId', 'createdAt', 'id']] },
  );
}
