export async function up({ createIndex, createTable }) {
  await createTable(
    'cashSessions',
    {
      id: 'text',
      branchId: 'text',
      terminalId: 'text',
      staffId: 'text',
      currency: 'text',
      openingFloat: 'integer',
      openedAt: 'integer',
      closedAt: 'integer?',
      closedBy: 'text?',
      // The rest is written once, on closing.
      businessDay: 'text?',
      currencies: 'json?',
      varianceBase: 'integer?',
      note: 'text?',
    },
    {
      indexes: [
        ['branchId', 'openedAt', 'id'],
        ['branchId', 'businessDay'],
      ],
    },
  );
  await createIndex('cashSessions', ['terminalId'], { unique: true, where: 'closed_at is null' });
  await createTable(
    'cashMoves',
    {
      id: 'text',
      branchId: 'text',
      cashSessionId: 'text?',
      terminalId: 'text',
      staffId: 'text',
      kind: 'text',
      amount: 'integer',
      currency: 'text',
      rate: 'text',
      amountBase: 'integer',
      reason: 'text',
      businessDay: 'text',
      createdAt: 'integer',
    },
    { indexes: [['cashSessionId'], ['branchId', 'businessDay']] },
  );
}
