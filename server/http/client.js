/**
 * Calls the API with one token. `get`, `post`, `put`, `patch` and `delete` answer the body, or throw an
 * Error with `status`, `code` and `fields`. `request` answers `{status, headers, body}` whatever happened.
 */
export function apiClient(baseUrl, token) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(`${typeof baseUrl === 'function' ? baseUrl() : baseUrl}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer = answersJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body: answer };
  }

  const expectingSuccess = (method) => async (path, body, headers) => {
    const { status, body: answer } = await request(method, path, body, headers);
    if (status < 400) return answer;
    const message = `${method} ${path} answered ${status} ${answer.code}: ${answer.message}`;
    throw Object.assign(new Error(), answer, { status, message });
  };

  return {
    token,
    request,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
  };
}
