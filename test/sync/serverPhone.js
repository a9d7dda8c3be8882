import { WebSocket } from 'ws';
import { createMemorySecrets, createMemoryStorage, createTabFactory } from '../stand-in/device.js';
import { startPhone } from './phone.js';

/** In-memory adapters with a real network to `server`. `network` overrides parts of that adapter. */
export function createServerPlatform(server, network) {
  return {
    serverUrl: server.url,
    storage: { state: createMemoryStorage(), catalogue: createMemoryStorage() },
    secrets: createMemorySecrets(),
    tabs: createTabFactory()(),
    network: {
      httpAdapter: 'fetch',
      openSocket: url => new WebSocket(url),
      subscribe: () => () => {},
      ...network,
    },
  };
}

export async function startSignedInPhone(platform, person) {
  const phone = await startPhone(platform);
  await phone.signIn({ token: person.token, ...(await person.get('/auth/session')) });
  return phone;
}
