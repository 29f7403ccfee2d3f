import { create } from 'zustand';
import { readCache, writeCache } from '../services/storage/cache';
import { dispatch, dispatchAll } from '../services/till';
import { showError } from '../services/toasts';
import { useTill } from './tillStore';

const SETTINGS_KEY = 'kitchen';
const MAX_RECALLS = 20;
const LEAVING_MS = 400;

/** This device's kitchen display. With no `stations` it is the pass, and shows them all. */
export const useKitchen = create(() => ({
  loaded: false,
  stations: [],
  sound: true,
  bumps: [],
  leaving: [],
}));

export async function loadKitchenSettings() {
  const stored = await readCache(SETTINGS_KEY).catch(showError);
  useKitchen.setState({ ...stored, loaded: true });
}

export function changeKitchenSettings(changes) {
  useKitchen.setState(changes);
  const { stations, sound } = useKitchen.getState();
  writeCache(SETTINGS_KEY, { stations, sound }).catch(showError);
}

/** Keeps a finished card in its place for a moment, or a double tap would bump the one that slides under it. */
export function letLeave(card) {
  useKitchen.setState(({ leaving }) => ({
    leaving: [...leaving.filter(({ key }) => key !== card.key), card],
  }));
  const release = ({ leaving }) => ({ leaving: leaving.filter((other) => other !== card) });
  setTimeout(() => useKitchen.setState(release), LEAVING_MS);
}

export function bumpLines(order, lines, status) {
  const bump = { orderId: order.id, lines };
  useKitchen.setState(({ bumps }) => ({ bumps: [...bumps, bump].slice(-MAX_RECALLS) }));
  dispatch('kitchen.bump', order.id, { lineIds: lines.map(({ id }) => id), status }).catch(showError);
}

/** Puts each line back where it stood when `lines` were read. */
export function recallLines(orderId, lines) {
  const recalls = [...new Set(lines.map((line) => line.kitchenStatus))].map((status) => ({
    type: 'kitchen.bump',
    orderId,
    data: {
      lineIds: lines.filter((line) => line.kitchenStatus === status).map(({ id }) => id),
      status,
      recall: true,
    },
  }));
  dispatchAll(recalls).catch(showError);
}

export function recallLastBump() {
  const { orders } = useTill.getState();
  const bumps = useKitchen.getState().bumps.filter(({ orderId }) => orders[orderId]);
  const last = bumps.pop();
  useKitchen.setState({ bumps });
  if (last) recallLines(last.orderId, last.lines);
}

export function acknowledgeTicket(order, ticket) {
  dispatch('ticket.acknowledge', order.id, { ticketId: ticket.id }).catch(showError);
}
