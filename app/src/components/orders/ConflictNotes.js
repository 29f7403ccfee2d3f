import { formatAmount } from '@cloud-pos/core/money';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTime } from '../../services/dates';
import { Notice } from '../Notice';
import { Column } from '../Row';
import { joinParts, typeDetail } from './orderText';

function discountText(discount, currency, t) {
  if (!discount) return t('orders.conflict.noDiscount');
  const size = discount.kind === 'percent' ? `${discount.value}%` : formatAmount(discount.value, currency);
  return t('orders.conflict.discount', { size });
}

/** What the edit asked for, in words. */
function attemptText({ command, attempted }, currency, t, nameOf) {
  const { sent, qty, modifiers, note, held, discount, promotion, type, customer, billRequested } = attempted;
  if (sent) return t('orders.conflict.send');
  if (command === 'line.remove') return t('orders.conflict.remove');
  if (command === 'line.discount') return discountText(discount, currency, t);
  const parts = [
    qty && t('orders.conflict.qty', { qty }),
    ...(modifiers ?? []).map(nameOf),
    held !== undefined && t(held ? 'orders.conflict.hold' : 'orders.conflict.release'),
    promotion && nameOf(promotion),
    type && t(`common.orderType.${type}`),
    typeDetail(attempted, t),
    customer?.name,
    billRequested && t('orders.badge.billRequested'),
    note && t('orders.conflict.note', { note }),
  ];
  return joinParts(parts) || t('orders.conflict.other');
}

/** The edits that lost to another terminal's, newest first. */
export const ConflictNotes = ({ order }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  return (
    <Column gap="sm">
      {[...order.notes].reverse().map((note) => (
        <Notice
          key={note.id}
          tone="warning"
          message={joinParts([
            formatTime(note.at),
            note.line && nameOf(note.line),
            attemptText(note, order.currency, t, nameOf),
          ])}
        />
      ))}
    </Column>
  );
};
