export const ASKS_FOR_SERVER = false;

export const serverUrl = () => window.location.origin;

/** A browser runs the service worker only on HTTPS or localhost. */
export const startsOffline = () => window.isSecureContext;
