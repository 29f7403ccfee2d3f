// What every plain record has. `sortKey` orders its list, and `requestHash` recognises a repeated create.
const record = {
  id: 'text',
  search: 'text',
  sortKey: 'text',
  requestHash: 'text',
  createdAt: 'integer',
  updatedAt: 'integer',
  archivedAt: 'integer?',
};
const named = { ...record, name: 'text', nameAr: 'text?' };
const listedBy = (...columns) => ({ indexes: [[...columns, 'sortKey', 'id']] });

async function createAccessTables({ createTable, createIndex }) {
  await createTable('accounts', {
    id: 'text',
    name: 'text',
    plan: 'text',
    email: 'text',
    passwordHash: 'text',
    ownerStaffId: 'text',
    createdAt: 'integer',
  });
  await createIndex('accounts', ['email'], { unique: true, global: true });
  await createTable(
    'staff',
    { ...record, name: 'text', role: 'text', branchIds: 'json', pinHash: 'text?' },
    { unique: [['pinHash']] },
  );
  await createTable(
    'terminals',
    {
      id: 'text',
      branchId: 'text',
      name: 'text',
      deviceId: 'text',
      letter: 'text',
      wrongPins: 'integer=0',
      wrongPinsSince: 'integer=0',
      pinLockedUntil: 'integer=0',
      createdAt: 'integer',
      lastSeenAt: 'integer',
      releasedAt: 'integer?',
    },
    { indexes: [['branchId']] },
  );
  await createTable(
    'terminalSignIns',
    { terminalId: 'text', staffId: 'text', signedInAt: 'integer' },
    { primaryKey: ['terminalId', 'staffId'] },
  );
  await createTable('tokens', {
    id: 'text',
    kind: 'text',
    staffId: 'text?',
    terminalId: 'text?',
    role: 'text?',
    usedAt: 'integer',
    expiresAt: 'integer?',
  });
  await createIndex('tokens', ['id'], { unique: true, global: true });
  await createTable('approvals', {
    id: 'text',
    staffId: 'text',
    terminalId: 'text',
    action: 'text',
    orderId: 'text',
    usedFor: 'text?',
    expiresAt: 'integer',
  });
}

async function createBranchTables({ createTable }) {
  await createTable('brands', { ...named, logoUrl: 'text?' });
  await createTable('branches', {
    ...record,
    brandId: 'text',
    name: 'text',
    currency: 'text',
    timezone: 'text',
    dayStartHour: 'integer',
    address: 'text?',
    taxNumber: 'text?',
    phoneCountry: 'text?',
    taxRateIds: 'json',
    serviceChargePercent: 'text',
    deliveryFee: 'integer',
    cashStep: 'integer',
    discountLimitPercent: 'text',
    stations: 'json',
    hasGateway: 'boolean=0',
    menuVersion: 'integer=0',
    seq: 'integer=0',
  });
  const inBranch = { ...record, branchId: 'text' };
  const byBranch = listedBy('branchId');
  await createTable(
    'diningTables',
    { ...inBranch, label: 'text', seats: 'integer', x: 'integer', y: 'integer' },
    byBranch,
  );
  await createTable('currencyRates', { ...inBranch, currency: 'text', rate: 'text' }, byBranch);
  await createTable('drivers', { ...inBranch, name: 'text', phone: 'text?' }, byBranch);
  await createTable(
    'printers',
    {
      ...inBranch,
      name: 'text',
      ip: 'text',
      port: 'integer',
      role: 'text',
      station: 'text?',
      widthDots: 'integer',
      language: 'text?',
      protocol: 'text',
      labelWidthMm: 'integer',
      labelHeightMm: 'integer',
      drawer: 'boolean',
      buzzer: 'text',
      backupPrinterId: 'text?',
    },
    byBranch,
  );
  await createTable(
    'stockItems',
    { ...inBranch, name: 'text', nameAr: 'text?', unit: 'text', reorderLevel: 'text', erpCode: 'text?' },
    byBranch,
  );
}

async function createMenuTables({ createTable, createIndex }) {
  const inBrand = { ...named, brandId: 'text' };
  const byBrand = listedBy('brandId');
  await createTable('taxRates', { ...record, name: 'text', percent: 'text', inclusive: 'boolean' });
  await createTable('categories', { ...inBrand, sort: 'integer', icon: 'text?' }, byBrand);
  await createTable(
    'items',
    {
      ...inBrand,
      categoryId: 'text',
      price: 'integer',
      currency: 'text',
      taxRateId: 'text?',
      station: 'text?',
      barcode: 'text?',
      barcodeKey: 'text?',
      imageUrl: 'text?',
      modifierGroupIds: 'json',
      stockItemId: 'text?',
      stockQtyPerUnit: 'text',
      branchSettings: 'json',
      sort: 'integer',
      active: 'boolean',
    },
    { indexes: [...byBrand.indexes, ['categoryId', 'sort'], ['barcodeKey']] },
  );
  await createTable(
    'modifierGroups',
    { ...inBrand, currency: 'text', min: 'integer', max: 'integer', modifiers: 'json' },
    byBrand,
  );
  await createTable(
    'promotions',
    {
      ...inBrand,
      kind: 'text',
      value: 'json?',
      currency: 'text?',
      buyQty: 'integer?',
      getQty: 'integer?',
      startsAt: 'integer?',
      endsAt: 'integer?',
      itemIds: 'json?',
      branchIds: 'json?',
      active: 'boolean',
    },
    byBrand,
  );
  await createTable('stationNames', { key: 'text', name: 'text' }, { primaryKey: ['key'] });
  await createTable('images', { id: 'text', bytes: 'bytes', createdAt: 'integer' });
  await createIndex('images', ['id'], { unique: true, global: true });
}

export async function up(tools) {
  await createAccessTables(tools);
  await createBranchTables(tools);
  await createMenuTables(tools);
  await tools.createTable(
    'attempts',
    { id: 'text', count: 'integer', expiresAt: 'integer' },
    { global: true },
  );
  await tools.createTable(
    'jobRuns',
    { name: 'text', dueAt: 'integer', leasedUntil: 'integer' },
    { primaryKey: ['name'], global: true },
  );
}
