import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createSession } from '../../server/auth/sessions.js';

/** Signs `userId` in and returns `get`, `post` and `patch`, which resolve with the answer's body. */
export async function openApiClient(server, { userId, warehouseId }) {
  const { token } = await createSession(server.db, {
    userId,
    method: 'code',
    deviceName: 'Demo set-up',
    durationHours: 1,
  });
  const http = axios.create({
    baseURL: server.url,
    proxy: false,
    headers: { Authorization: `Bearer ${token}`, 'X-Warehouse-Id': warehouseId },
    validateStatus: null,
  });

  async function sendRequest(method, url, body) {
    const { status, data } = await http({
      method,
      url,
      data: body && { uuid: randomUUID(), ...body },
    });
    if (status !== 200) {
      throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(data)}`);
    }
    return data;
  }

  return {
    userId,
    get: url => sendRequest('GET', url),
    post: (url, body = {}) => sendRequest('POST', url, body),
    patch: (url, body) => sendRequest('PATCH', url, body),
  };
}
