import { QueryClient } from '@tanstack/react-query';
import { currentUser, useSession } from '../stores/sessionStore';

// The browser's idea of "online" says nothing about a server on the shop's own network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

// What one person was allowed to read must not be shown to the next.
useSession.subscribe((session, before) => {
  if (currentUser(session)?.id !== currentUser(before)?.id) queryClient.clear();
});
