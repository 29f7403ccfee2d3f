const health = { lastSuccessAt: 'integer?', lastErrorAt: 'integer?', lastError: 'json?' };
const created = { id: 'text', name: 'text', requestHash: 'text', createdAt: 'integer' };

export async function up({ addColumns, createIndex, createTable }) {
  await createTable('webhooks', {
    ...created,
    source: 'text',
    address: 'text',
    secret: 'text',
    previousSecret: 'text?',
    previousSecretUntil: 'integer?',
    ...health,
  });
  await createIndex('webhooks', ['address'], { unique: true, global: true });

  await createTable(
    'erpLinks',
    { url: 'text', secret: 'text', failures: 'integer=0', nextPushAt: 'integer', ...health },
    { primaryKey: [] },
  );
  // How many of an order's sale and refunds there are, and how many of them the ERP has acknowledged.
  await addColumns('orders', { settlements: 'integer=0', syncedSettlements: 'integer=0' });
  await createIndex('orders', ['createdAt', 'id'], { where: 'settlements > synced_settlements' });

  await createTable('apiKeys', { ...created, tokenId: 'text', lastCharacters: 'text' });
  await addColumns('tokens', { readOnly: 'boolean=0' });
}
