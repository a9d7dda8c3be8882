import { setTimeout as sleep } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';
import { WebSocket } from 'ws';
import { buildResponse, createNetworkError } from '../../stand-in/network.js';

const FAULT_PROBABILITY = 0.3;
const MAX_DELAY_MS = 40;

const fetchAdapter = axios.getAdapter('fetch');

/** A `network` adapter to a real server that drops, repeats and delays requests at random. */
export function createFaultyNetwork(random, countEvent) {
  const strayRequests = new Set();
  const sockets = new Set();
  let isOnline = true;
  let hasFaults = true;

  // A request that has left the phone reaches the server even if the app stops.
  const deliver = config => fetchAdapter({ ...config, signal: undefined });
  const wait = () => sleep(random.getInteger(1, MAX_DELAY_MS));

  function deliverUnanswered(config, delay) {
    const request = Promise.allSettled([Promise.resolve(delay).then(() => deliver(config))]);
    strayRequests.add(request);
    return request.then(() => strayRequests.delete(request));
  }

  const faults = {
    droppedRequest: config => Promise.reject(createNetworkError(config)),
    async droppedAnswer(config) {
      await deliverUnanswered(config);
      throw createNetworkError(config);
    },
    repeatedRequest(config) {
      deliverUnanswered(config, random.hasChance(0.5) && wait());
      return deliver(config);
    },
    async requestAfterTimeout(config) {
      deliverUnanswered(config, wait());
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    },
    delayedAnswer: config => deliver(config).finally(wait),
    gatewayError: async config => buildResponse(config, { status: 502, body: 'Bad Gateway' }),
    async gatewayTimeout(config) {
      await deliverUnanswered(config);
      return buildResponse(config, { status: 504, body: 'Gateway Timeout' });
    },
    captivePortal: async config => buildResponse(config, { status: 200, body: '<p>Log in</p>' }),
  };

  return {
    httpAdapter(config) {
      if (!isOnline) {
        return faults.droppedRequest(config);
      }
      if (!hasFaults || !random.hasChance(FAULT_PROBABILITY)) {
        return deliver(config);
      }
      const name = random.pickOne(Object.keys(faults));
      countEvent(name);
      return faults[name](config);
    },

    openSocket(url) {
      const socket = new WebSocket(url);
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      socket.once('open', () => isOnline || socket.terminate());
      return socket;
    },

    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        sockets.forEach(socket => socket.terminate());
      }
    },

    /** Ends all faults, and waits for the requests that are still on their way. */
    async recover() {
      isOnline = true;
      hasFaults = false;
      await Promise.all(strayRequests);
    },
  };
}
