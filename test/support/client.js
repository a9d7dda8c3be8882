import { randomUUID } from 'node:crypto';

async function readBody(response) {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.startsWith('application/json')) {
    // Unlike response.json(), this creates objects in the test's realm, as toStrictEqual requires.
    return JSON.parse(await response.text());
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  return contentType.startsWith('text/') ? bytes.toString() : bytes;
}

/**
 * `request` sends exactly what it is given and returns `{status, headers, body}`.
 * `get`, `post` and `patch` add a uuid to writes, return the body, and throw unless it is a 2xx.
 */
export function createApiClient(serverUrl, { token, warehouseId } = {}) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && typeof body !== 'string' && !ArrayBuffer.isView(body);
    const requestHeaders = new Headers({
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(warehouseId && { 'X-Warehouse-Id': warehouseId }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    });
    for (const [name, value] of Object.entries(headers ?? {})) {
      requestHeaders.set(name, value);
    }
    const response = await fetch(serverUrl + path, {
      method: method.toUpperCase(),
      headers: requestHeaders,
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  async function requestBody(method, path, payload) {
    const { status, body } = await request(method, path, payload);
    if (status >= 300) {
      const message = `${method} ${path} returned ${status}: ${JSON.stringify(body)}`;
      throw Object.assign(new Error(message), { status, body });
    }
    return body;
  }

  return {
    request,
    get: path => requestBody('GET', path),
    post: (path, body) => requestBody('POST', path, { uuid: randomUUID(), ...body }),
    patch: (path, body) => requestBody('PATCH', path, { uuid: randomUUID(), ...body }),
  };
}
