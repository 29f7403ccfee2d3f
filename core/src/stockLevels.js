import { fractionOf, timesDecimal } from './money.js';

// Quantities are decimal strings of up to three places. Sums are kept as whole thousandths.
export const toThousandths = (qty) => fractionOf(qty, 1000, 1);
export const fromThousandths = (thousandths) => timesDecimal(thousandths, '0.001');

/** Stock may go negative. It is low at or below its reorder level. */
export const levelOf = ({ onHandThousandths = 0, reorderLevel }) => ({
  onHand: fromThousandths(onHandThousandths),
  low: onHandThousandths <= toThousandths(reorderLevel),
});
