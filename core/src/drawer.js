const NOTHING = { openingFloat: 0, sales: 0, change: 0, refunds: 0, payIns: 0, payOuts: 0 };

/** Adds cash to one figure of one currency in a drawer's `currencies`. Every figure is a positive amount. */
export function addToDrawer(currencies, currency, figure, amount) {
  const before = currencies.find((each) => each.currency === currency);
  const after = { currency, ...NOTHING, counted: null, variance: null, ...before };
  after[figure] += amount;
  after.expected =
    after.openingFloat + after.sales - after.change - after.refunds + after.payIns - after.payOuts;
  return before ? currencies.map((each) => (each === before ? after : each)) : [...currencies, after];
}

export const newDrawer = (currency, openingFloat) => addToDrawer([], currency, 'openingFloat', openingFloat);

export const addMoveToDrawer = (currencies, { currency, kind, amount }) =>
  addToDrawer(currencies, currency, kind === 'payIn' ? 'payIns' : 'payOuts', amount);
