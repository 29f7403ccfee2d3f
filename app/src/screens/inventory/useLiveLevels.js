import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { queryClient } from '../../services/queryClient';
import { onTillEvent } from '../../services/till';
import { useSession } from '../../stores/sessionStore';

const AT_MOST_EVERY_MS = 1000;
const POLL_MS = 5000;

const refreshStock = () =>
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[2]).includes('/stock-items'),
  });

/** Keeps the stock in view up to date. A till hears only of its own branch, so any other is polled. */
export function useLiveLevels(branchId) {
  const isOwnBranch = useSession((session) => session.terminal?.branchId === branchId);
  const refresh = useThrottledCallback(refreshStock, AT_MOST_EVERY_MS);
  useFocusEffect(
    useCallback(() => {
      if (isOwnBranch)
        return onTillEvent(({ type }) => ['stock.updated', 'snapshot'].includes(type) && refresh());
      const timer = setInterval(refresh, POLL_MS);
      return () => clearInterval(timer);
    }, [isOwnBranch, refresh]),
  );
}
