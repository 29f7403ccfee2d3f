import { useCallback, useEffect, useRef, useState } from 'react';
import { playChime } from '../../services/chime';
import { useKitchen } from '../../stores/kitchenStore';

/**
 * Chimes when a ticket arrives for this device's stations. A browser stays silent until it is touched:
 * once that has swallowed a chime, this returns the function for a button that brings the sound back.
 */
export function useNewTicketSound(cooking, stations) {
  const [isBlocked, setBlocked] = useState(false);
  const knownIds = useRef(null);
  const chime = useCallback(
    () =>
      playChime().then(
        () => setBlocked(false),
        () => setBlocked(true),
      ),
    [],
  );

  useEffect(() => {
    const isNews = ({ ticket, status, lines }) =>
      !knownIds.current.has(ticket.id) &&
      (stations.length === 0 || stations.includes(ticket.station)) &&
      (status === 'cancelled' || lines.every((line) => line.bumpedAt === null));
    if (knownIds.current && useKitchen.getState().sound && cooking.some(isNews)) chime();
    knownIds.current = new Set(cooking.map(({ ticket }) => ticket.id));
  }, [cooking, stations, chime]);

  return isBlocked ? chime : null;
}
