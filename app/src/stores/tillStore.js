import { create } from 'zustand';

export const IDLE_TILL = {
  ready: false,
  // 'connecting' until the first answer or failure, then 'online' or 'offline'.
  connection: 'connecting',
  online: false,
  // The code of the last failure while offline.
  problem: null,
  released: false,
  openElsewhere: false,
  storageUnreadable: false,
  menu: null,
  orders: {},
  pending: [],
  unstored: [],
  waitingCount: 0,
  soldOut: {},
  lowStock: {},
  reviewCount: 0,
  utcOffsetMinutes: 0,
};

/** What this terminal shows of its branch. Only services/till writes to it. */
export const useTill = create(() => IDLE_TILL);

/** True while a change to the order is on screen but not stored: too early to say "Sent" or "Paid". */
export const useIsSaving = (orderId) =>
  useTill((till) => till.unstored.some((command) => command.orderId === orderId));
