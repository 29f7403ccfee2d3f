// Where, when and in which form money moved. Amounts are never changed once written.
const movement = {
  id: 'text',
  orderId: 'text',
  branchId: 'text',
  terminalId: 'text?',
  staffId: 'text?',
  cashSessionId: 'text?',
  method: 'text',
  status: 'text',
  amount: 'integer',
  currency: 'text',
  rate: 'text',
  amountBase: 'integer',
  baseCurrency: 'text',
  businessDay: 'text',
  createdAt: 'integer',
  // How often the gateway has been asked to move this money, and when to ask about it next.
  attempts: 'integer=1',
  nextCheckAt: 'integer=0',
};

export async function up({ createTable, createIndex }) {
  const ledgers = {
    payments: { hasOrder: 'boolean', applied: 'integer', change: 'integer', rounding: 'integer' },
    refundTenders: { refundId: 'text', paymentId: 'text', kind: 'text' },
  };
  for (const [table, columns] of Object.entries(ledgers)) {
    await createTable(
      table,
      { ...movement, ...columns },
      { primaryKey: ['id', 'orderId'], indexes: [['branchId', 'businessDay']] },
    );
    await createIndex(table, ['cashSessionId'], { where: 'cash_session_id is not null' });
    await createIndex(table, ['nextCheckAt'], { global: true, where: "status = 'pending'" });
  }

  await createTable(
    'gateways',
    { branchId: 'text', url: 'text', secret: 'text', timeoutSeconds: 'integer' },
    { primaryKey: ['branchId'] },
  );

  await createTable(
    'reviews',
    {
      id: 'text',
      branchId: 'text',
      position: 'integer',
      reason: 'text',
      orderId: 'text?',
      subjectId: 'text?',
      detail: 'json',
      terminalId: 'text?',
      staffId: 'text?',
      happenedAt: 'integer',
      createdAt: 'integer',
      resolvedAt: 'integer?',
      resolvedBy: 'text?',
      resolution: 'text?',
      note: 'text?',
    },
    { indexes: [['branchId', 'position']] },
  );
  await createIndex('reviews', ['branchId', 'orderId'], { where: 'resolved_at is null' });
}
