import { orderLabel } from '@cloud-pos/core/orders/views';
import { I18nManager } from 'react-native';
import { formatDateTime, formatMoment, formatTime } from '../../services/dates';
import { serverNow } from '../../services/till';

export const TYPE_ICONS = {
  dineIn: 'restaurant-outline',
  takeaway: 'bag-handle-outline',
  driveThru: 'car-outline',
  pickup: 'time-outline',
  delivery: 'bicycle-outline',
};

// The mark keeps two Latin parts from running together as one left-to-right phrase.
export const joinParts = (parts) => parts.filter(Boolean).join(I18nManager.isRTL ? ' \u200f· ' : ' · ');

/** "#42" or "B-17". In Arabic a word leads, which keeps the text reading from the right. */
export const labelText = (label, t) =>
  label.startsWith('#')
    ? t('orders.numbered', { number: label.slice(1) })
    : t('orders.referenced', { reference: label });

export const orderName = (order, t) => labelText(orderLabel(order), t);

const dayOf = (atMs) => formatMoment(atMs, 'YYYY-MM-DD');
const pickupTime = (atMs) => (dayOf(atMs) === dayOf(serverNow()) ? formatTime(atMs) : formatDateTime(atMs));

export const addressText = ({ area, line }, t) =>
  [area, line].filter(Boolean).join(t('common.listSeparator'));

/** The field of the order's own type, in words: its table, address, vehicle or pickup time. */
export function typeDetail({ table, address, vehicleNote, pickupAt }, t) {
  if (table) return t('orders.atTable', { table: table.label });
  if (address) return addressText(address, t);
  if (pickupAt) return t('orders.pickupAt', { time: pickupTime(pickupAt) });
  return vehicleNote || null;
}

/** "#42 · Table T3" */
export const orderTitle = (order, t) =>
  joinParts([orderName(order, t), order.table ? typeDetail(order, t) : order.customer?.name]);

/** "Large · No onion": a line's modifiers, then its note. */
export const modifiersText = (line, nameOf) => joinParts([...line.modifiers.map(nameOf), line.note]);
