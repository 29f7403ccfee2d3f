export async function up({ createIndex, createTable }) {
  await createTable(
    'customers',
    {
      id: 'text',
      name: 'text',
      phone: 'text?',
      email: 'text?',
      // Null for an alias or a deleted customer, which no list shows.
      search: 'text?',
      mergedInto: 'text?',
      createdAt: 'integer',
      archivedAt: 'integer?',
      forgottenOrders: 'integer=0',
    },
    { indexes: [['search', 'id']], unique: [['phone']] },
  );
  await createIndex('customers', ['mergedInto'], { where: 'merged_into is not null' });
  await createIndex('customers', ['archivedAt'], { global: true, where: 'archived_at is not null' });
  await createTable(
    'addresses',
    {
      id: 'text',
      customerId: 'text',
      label: 'text?',
      line: 'text',
      area: 'text?',
      notes: 'text?',
      createdAt: 'integer',
    },
    { indexes: [['customerId', 'createdAt']] },
  );
  await createTable(
    'loyaltyEntries',
    {
      id: 'text',
      customerId: 'text',
      orderId: 'text?',
      currency: 'text',
      points: 'integer',
      reason: 'text',
      createdAt: 'integer',
    },
    { indexes: [['customerId', 'createdAt', 'id']] },
  );
  await createTable(
    'pointBalances',
    { customerId: 'text', currency: 'text', points: 'integer' },
    { primaryKey: ['customerId', 'currency'] },
  );
}
