import { addMoveToDrawer, newDrawer } from '@cloud-pos/core/drawer';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { changeRecord, refreshRecords } from '../components/records/useRecords';
import { api } from '../services/api';
import { newId } from '../services/ids';
import { queryClient } from '../services/queryClient';
import { readCache, writeCache } from '../services/storage/cache';
import { dispatch, serverNow, whenSynced } from '../services/till';
import { currentUser, useSession } from '../stores/sessionStore';
import { useTill } from '../stores/tillStore';

// The till keeps its open session on the device, with its own changes added, to go on with it offline.

const QUERY_KEY = ['records', 'tillSession'];
const thisTerminal = () => useSession.getState().terminal;
const cacheKey = () => `cash-session-${thisTerminal().id}`;
const actingName = () => currentUser(useSession.getState()).name;

async function readSession({ signal }) {
  try {
    const { data } = await whenSynced(() => api.get('/cash-sessions/current', { asTerminal: true }));
    if (!signal.aborted) await writeCache(cacheKey(), data.session);
    return { session: data.session, isCurrent: true };
  } catch (error) {
    if (error.code !== 'offline') throw error;
    return { session: (await readCache(cacheKey())) ?? null, isCurrent: false };
  }
}

async function remember(session) {
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, (shown) => ({ ...shown, session }));
  // The change itself is already stored, so a failure here must not invite a second try.
  await writeCache(cacheKey(), session).catch(console.error);
  refreshRecords();
}

/** A query for `{session, isCurrent}`. Offline, `isCurrent` is false and the latest sales are missing. */
export function useTillSession() {
  const online = useTill((till) => till.online);
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: readSession });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: online }), [online, refetch]));
  return query;
}

export async function openTillSession({ openingFloat }, currency) {
  const id = newId();
  await dispatch('cashSession.open', undefined, { id, openingFloat });
  const { id: terminalId, name: terminalName, branchId } = thisTerminal();
  await remember({
    ...{ id, branchId, terminalId, terminalName, staffName: actingName(), currency, status: 'open' },
    openedAt: serverNow(),
    currencies: newDrawer(currency, openingFloat),
    moves: [],
  });
}

export async function moveCash(session, details) {
  const move = { ...details, id: newId() };
  await dispatch('cash.move', undefined, move);
  await remember({
    ...session,
    currencies: addMoveToDrawer(session.currencies, move),
    moves: [{ ...move, createdAt: serverNow(), staffName: actingName() }, ...session.moves],
  });
}

export const isOnThisTill = (session) => session.terminalId === thisTerminal()?.id;

/** Resolves to the closed session. This till's own waiting changes are sent first. */
export async function closeWithCount(session, count) {
  const close = () => changeRecord('post', `/cash-sessions/${session.id}/close`, count);
  if (!isOnThisTill(session)) return close();
  const closed = await whenSynced(close);
  await remember(null);
  return closed;
}
