export async function up({ createTable, createIndex, addColumns }) {
  // One row holds the events that must be seen together, as JSON lines, from `cursor` to `lastCursor`.
  await createTable(
    'changes',
    { branchId: 'text', cursor: 'integer', lastCursor: 'integer', events: 'text', createdAt: 'integer' },
    { primaryKey: ['branchId', 'cursor'] },
  );
  await createIndex('changes', ['createdAt'], { global: true });

  await addColumns('branches', { epoch: "text='first'", gatherUntil: 'integer?' });
  await addColumns('terminals', {
    appliedSeq: 'integer=0',
    failedTries: 'integer=0',
    owesResend: 'boolean=0',
  });
  await createTable(
    'gatheredCommands',
    {
      branchId: 'text',
      terminalId: 'text',
      seq: 'integer',
      rank: 'integer',
      newAt: 'integer?',
      command: 'json',
    },
    { primaryKey: ['terminalId', 'seq'], indexes: [['branchId', 'rank', 'terminalId', 'seq']] },
  );
}
