import { chooseModifiers, findItem } from '@cloud-pos/core/menu';
import { newId } from '../../../services/ids';
import { requestDiscount } from '../../../services/orders';
import { dispatchAll } from '../../../services/till';
import { useTill } from '../../../stores/tillStore';

export const valuesOfLine = ({ qty, modifiers, note, held, discount }) => ({
  qty,
  modifierIds: modifiers.map(({ modifierId }) => modifierId),
  note,
  held,
  discountKind: discount?.kind ?? 'percent',
  discount: discount?.value ?? null,
});

const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

/** The fields that were changed, so that another terminal's change to the rest stands. */
export const changedFields = (before, values) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => differs(value, before[name])));

/** Stores the line sheet's values. A discount above the limit goes to the server, with a manager's approval. */
export async function saveLine(orderId, line, values) {
  const { modifierIds, discountKind, discount: size, ...edits } = changedFields(valuesOfLine(line), values);
  if (modifierIds) {
    const { menu } = useTill.getState();
    edits.modifiers = chooseModifiers(menu, findItem(menu, line.itemId), modifierIds);
  }
  const discount = Number(values.discount) > 0 ? { kind: values.discountKind, value: values.discount } : null;
  const action = (type, data) => ({ type, orderId, data: { lineId: line.id, ...data } });
  // A discount is checked against the line's price, so it is lifted while that changes.
  const liftsDiscount = Boolean(line.discount && (edits.qty || edits.modifiers));
  const editing = [
    liftsDiscount && action('line.discount', { discount: null }),
    Object.keys(edits).length > 0 && action('line.edit', edits),
  ].filter(Boolean);
  const givesDiscount =
    liftsDiscount || ((discountKind || size !== undefined) && (discount || line.discount));
  const run = (actions) => actions.length > 0 && dispatchAll(actions);

  try {
    await run(givesDiscount ? [...editing, action('line.discount', { discount })] : editing);
  } catch (error) {
    if (error.code !== 'approval_required') throw error;
    await requestDiscount(orderId, line.id, { id: newId(), discount }, () => run(editing));
  }
}
