import { wantedLines } from '@cloud-pos/core/orders/model';
import { useLanguage } from '../../hooks/useLanguage';
import { useIsSaving } from '../../stores/tillStore';
import { Badge } from '../Badge';
import { Row } from '../Row';

export const KITCHEN_TONES = { pending: 'accent', preparing: 'warning', ready: 'success', served: 'neutral' };
const PROGRESS_TONES = { open: 'neutral', sent: 'accent', ready: 'success', completed: 'neutral' };

function paymentBadge(order) {
  if (order.pendingAmount > 0) return ['orders.badge.paymentPending', 'warning'];
  if (order.refundDue > 0) return ['orders.badge.refundDue', 'error'];
  if (order.voidedAt !== null) return null;
  if (order.refunded > 0) {
    return [order.refunded < order.total ? 'orders.badge.partRefunded' : 'orders.badge.refunded', 'error'];
  }
  if (order.paidAt !== null) return ['common.orderStatus.paid', 'success'];
  if (order.payments.at(-1)?.status === 'failed') return ['orders.badge.paymentFailed', 'error'];
  if (order.paid > 0) return ['orders.badge.partPaid', 'info'];
  return order.billRequested ? ['orders.badge.billRequested', 'warning'] : null;
}

function progressBadge(order) {
  const { kitchenStatus } = order;
  if (order.voidedAt !== null) return ['common.orderStatus.voided', 'error'];
  if (kitchenStatus === 'sent' && wantedLines(order).some((line) => line.kitchenStatus === 'preparing')) {
    return ['common.kitchenStatus.preparing', 'warning'];
  }
  if (kitchenStatus === 'open' && order.paidAt !== null) return null;
  return [`common.orderStatus.${kitchenStatus}`, PROGRESS_TONES[kitchenStatus]];
}

/** Where the order stands with its payment and, unless `paymentOnly`, in the kitchen. */
export const OrderBadges = ({ order, paymentOnly, style }) => {
  const { t } = useLanguage();
  const isSaving = useIsSaving(order.id);
  const showsProgress = !paymentOnly || order.paidAt === null;
  const state = isSaving
    ? [['orders.badge.saving', 'neutral']]
    : [paymentBadge(order), showsProgress && progressBadge(order)];
  const source = order.source !== 'pos' && [`common.source.${order.source}`, 'neutral'];
  return (
    <Row wrap gap="xs" style={style}>
      {[...state, source].filter(Boolean).map(([key, tone]) => (
        <Badge key={key} label={t(key)} tone={tone} />
      ))}
    </Row>
  );
};
