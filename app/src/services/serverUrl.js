import { useSession } from '../stores/sessionStore';

export const ASKS_FOR_SERVER = true;

export const serverUrl = () => useSession.getState().serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const startsOffline = () => true;
