import { now } from '../runtime.js';

// Every integration keeps its last success and its last error, in the same three columns.

export const succeeded = () => ({ lastSuccessAt: now() });

export const failedWith = ({ code, message }) => ({
  lastErrorAt: now(),
  lastError: JSON.stringify({ code, message: message.slice(0, 500) }),
});

export const healthOf = ({ lastSuccessAt, lastErrorAt, lastError }) => ({
  lastSuccessAt,
  lastErrorAt,
  lastError: JSON.parse(lastError),
});
