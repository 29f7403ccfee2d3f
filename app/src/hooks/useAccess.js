import { sessionCan, useSession } from '../stores/sessionStore';

export const useCan = (right) => useSession((session) => sessionCan(session, right));
export const usePlan = () => useSession((session) => session.account?.plan);
