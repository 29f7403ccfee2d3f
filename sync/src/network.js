import { Refusal } from '@cloud-pos/core/refusal';

const ANSWER_WITHIN_MS = 8000;
const UPLOAD_WITHIN_MS = 20_000;
const DOWNLOAD_WITHIN_MS = 60_000;
const OPEN = 1;

/** The engine's `network` over HTTP and a WebSocket. `http` is an axios instance. */
export function createNetwork({ http, WebSocket, serverUrl, branchId, token }) {
  async function request(config) {
    let response;
    try {
      response = await http.request({
        baseURL: serverUrl,
        headers: { authorization: `Bearer ${token}` },
        ...config,
      });
    } catch (error) {
      const { status, data } = error.response ?? {};
      const isAnswer = status < 500 && status !== 429 && data?.code;
      throw new Refusal(isAnswer ? data.code : 'offline', data?.message ?? error.message);
    }
    // A Wi-Fi sign-in page answers 200 to anything.
    if (typeof response.data !== 'object') throw new Refusal('offline', 'Something else answered.');
    return response.data;
  }

  return {
    upload: (data) =>
      request({
        method: 'post',
        url: '/sync/commands',
        data,
        timeout: data.commands.length > 20 ? UPLOAD_WITHIN_MS : ANSWER_WITHIN_MS,
      }),
    pull: (params) => request({ url: '/sync/changes', params, timeout: ANSWER_WITHIN_MS }),
    fetchSnapshot: () => request({ url: '/sync/snapshot', timeout: DOWNLOAD_WITHIN_MS }),
    fetchMenu: () => request({ url: `/branches/${branchId}/menu`, timeout: DOWNLOAD_WITHIN_MS }),

    connect({ onMessage, onClose }) {
      const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
      const send = (message) => socket.readyState === OPEN && socket.send(JSON.stringify(message));
      socket.onopen = () => send({ token });
      socket.onmessage = ({ data }) => onMessage(JSON.parse(data));
      socket.onerror = onClose;
      socket.onclose = onClose;
      return { send, close: () => socket.close() };
    },
  };
}
