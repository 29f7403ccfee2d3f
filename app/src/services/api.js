import { Refusal } from '@cloud-pos/core/refusal';
import axios from 'axios';
import { currentUser, saveSession, useSession } from '../stores/sessionStore';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 20_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** Sends the signed-in person's token, or the terminal's with `{asTerminal: true}`. Rejects with a Refusal. */
export const api = axios.create({ timeout: TIMEOUT_MS });

export const bearer = (token) => ({ headers: { Authorization: `Bearer ${token}` } });

/** The full address of a path that the server gave, such as an item's image. */
export const assetUrl = (path) => (path?.startsWith('/') ? serverUrl() + path : path);

api.interceptors.request.use((request) => {
  const session = useSession.getState();
  const token = (request.asTerminal ? null : currentUser(session)?.token) ?? session.terminal?.token;
  request.baseURL ??= serverUrl();
  if (token && !request.anonymous && !request.headers.has('Authorization'))
    request.headers.set('Authorization', `Bearer ${token}`);
  return request;
});

function toRefusal({ response }) {
  if (!response || (GATEWAY_STATUSES.includes(response.status) && !response.data?.code)) {
    return new Refusal('offline', 'The server did not answer.');
  }
  if (response.data?.code === 'forbidden' && useSession.getState().staff?.token === null) {
    return new Refusal('pin_needed', 'An offline sign-in cannot do this.');
  }
  const { code = 'server_error', message = `HTTP ${response.status}`, fields } = response.data ?? {};
  return Object.assign(new Refusal(code, message, fields), {
    status: response.status,
    details: response.data,
  });
}

/** Signs out the person whose token was refused. The terminal and its queue stay as they are. */
function dropRefusedToken(authorization) {
  for (const holder of ['staff', 'owner']) {
    if (authorization === `Bearer ${useSession.getState()[holder]?.token}`) saveSession({ [holder]: null });
  }
}

api.interceptors.response.use(undefined, (error) => {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
  if (error.response?.status === 401) dropRefusedToken(error.config.headers.get('Authorization'));
  throw toRefusal(error);
});
