import { refreshSession } from '../../services/session/refresh';

/** The header names this branch, terminal and person. If this fails, the next sign-in brings them up to date. */
export const refreshNames = () => refreshSession().catch(() => {});
