import { request } from 'undici';

/** A JSON client for the server's routes. A call resolves to the answer's body, and rejects on a refusal. */
export function apiClient(baseUrl, token) {
  const call = (method) => async (route, body, headers) => {
    const response = await request(baseUrl + route, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const status = response.statusCode;
    const text = await response.body.text();
    const answer = response.headers['content-type']?.includes('json') ? JSON.parse(text) : text;
    if (status < 400) return answer;
    throw Object.assign(new Error(`${method} ${route} answered ${status}: ${text}`), {
      status,
      code: answer.code,
    });
  };
  return {
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
