export const ASKS_FOR_SERVER = false;

export const serverUrl = () => window.location.origin;
