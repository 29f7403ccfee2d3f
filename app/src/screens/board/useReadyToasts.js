import i18next from 'i18next';
import { useEffect } from 'react';
import { orderTitle } from '../../components/orders/orderText';
import { navigationRef } from '../../navigation/navigationRef';
import { haptics } from '../../services/haptics';
import { onStored, onTillEvent } from '../../services/till';
import { showToast } from '../../services/toasts';
import { useTill } from '../../stores/tillStore';

const turnsReady = ({ type, orderReady }) => type === 'ticket.bumped' && orderReady;

function announceReady(orderId) {
  const order = useTill.getState().orders[orderId];
  // After a gap the news may be stale.
  if (order?.kitchenStatus !== 'ready' || navigationRef.getCurrentRoute()?.name === 'Kitchen') return;
  haptics.success();
  showToast(i18next.t('board.readyNow', { order: orderTitle(order, i18next.t) }), { durationMs: 5000 });
}

/** Runs above the screens, so the news reaches a till wherever it is. */
export function useReadyToasts(enabled) {
  useEffect(() => {
    if (!enabled) return undefined;
    const readiedHere = new Set();
    const stops = [
      onStored(({ effects }) => effects.filter(turnsReady).forEach(({ order }) => readiedHere.add(order.id))),
      onTillEvent((event) => {
        if (turnsReady(event) && !readiedHere.delete(event.orderId)) announceReady(event.orderId);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [enabled]);
}
