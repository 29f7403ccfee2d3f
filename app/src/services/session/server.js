import { refuseField } from '@cloud-pos/core/refusal';
import { saveSession } from '../../stores/sessionStore';
import { api } from '../api';
import { parseServerAddress } from '../serverAddress';

const HEALTH_TIMEOUT_MS = 8000;

/** Keeps a typed address once a Cloud POS server has answered there. No token is sent to ask. */
export async function chooseServer(typed) {
  const serverUrl = parseServerAddress(typed);
  const answer = await api
    .get('/health', { baseURL: serverUrl, timeout: HEALTH_TIMEOUT_MS, anonymous: true })
    .catch(() => null);
  if (answer?.data?.product !== 'cloud-pos')
    refuseField('serverAddress', 'server_not_found', 'No Cloud POS server answered.');
  await saveSession({ serverUrl });
}
