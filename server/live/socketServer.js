import { WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import { findActor } from '../auth/sessions.js';
import { listenForChanges } from './changeListener.js';
import { createSubscriberRegistry, sendTopic } from './subscribers.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 20_000;
const SESSION_RECHECK_INTERVAL_MS = 5 * 60_000;
const MAX_MESSAGE_BYTES = 1024;
const CLOSE_CODES = { internalError: 1011, badRequest: 4400, unauthorized: 4401 };

const credentialsSchema = z.object({ token: z.string().min(1), warehouseId: z.uuid() });

function parseCredentials(message) {
  try {
    return credentialsSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

/** Terminates `socket` when a ping goes unanswered. Browsers hide pings, hence the message too. */
function startHeartbeat(socket) {
  let isAlive = true;
  const timer = setInterval(() => {
    if (!isAlive) {
      socket.terminate();
      return;
    }
    isAlive = false;
    socket.ping();
    sendTopic(socket, 'heartbeat');
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAlive = true));
  socket.once('close', () => clearInterval(timer));
}

/**
 * Serves the WebSocket at /live. A client sends `{token, warehouseId}` as its first message, which
 * keeps the token out of URLs and logs, and then receives `{topic}` messages that carry no data.
 */
export async function attachLiveUpdates({ httpServer, db, databaseUrl, logger }) {
  const registry = createSubscriberRegistry();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
  });

  /** Returns the warehouse member that `token` identifies, or closes `socket` and returns null. */
  async function authenticate(socket, token, warehouseId) {
    try {
      const actor = await findActor(db, token, warehouseId);
      if (actor) {
        return actor;
      }
      socket.close(CLOSE_CODES.unauthorized);
    } catch (error) {
      logger.warn({ err: error }, 'Socket authentication failed');
      socket.close(CLOSE_CODES.internalError);
    }
    return null;
  }

  async function recheckAccess(subscriber) {
    const { socket, token, actor } = subscriber;
    subscriber.actor = (await authenticate(socket, token, actor.warehouseId)) ?? actor;
  }

  async function subscribe(socket, message) {
    const credentials = parseCredentials(message);
    if (!credentials) {
      socket.close(CLOSE_CODES.badRequest);
      return;
    }
    const actor = await authenticate(socket, credentials.token, credentials.warehouseId);
    if (!actor || socket.readyState !== WebSocket.OPEN) {
      return;
    }
    const subscriber = { socket, token: credentials.token, actor };
    const recheckTimer = setInterval(recheckAccess, SESSION_RECHECK_INTERVAL_MS, subscriber);
    registry.add(subscriber);
    socket.once('close', () => {
      clearInterval(recheckTimer);
      registry.remove(subscriber);
    });
    startHeartbeat(socket);
    sendTopic(socket, 'ready');
  }

  function acceptSocket(socket) {
    const timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.on('error', error => logger.debug({ err: error }, 'Socket error'));
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', message => {
      clearTimeout(timeout);
      subscribe(socket, message);
    });
  }

  function handleUpgrade(request, stream, head) {
    // Another listener on the same HTTP server may own other paths; with none, ws answers 400.
    if (socketServer.shouldHandle(request) || httpServer.listenerCount('upgrade') === 1) {
      socketServer.handleUpgrade(request, stream, head, acceptSocket);
    }
  }

  const listener = await listenForChanges({
    databaseUrl,
    logger,
    onChange(change) {
      registry.deliver(change);
      if (change.topic === 'access') {
        registry.listRecipients(change).forEach(recheckAccess);
      }
    },
    onListening() {
      for (const subscriber of registry.listAll()) {
        sendTopic(subscriber.socket, 'ready');
        recheckAccess(subscriber);
      }
    },
  });
  httpServer.on('upgrade', handleUpgrade);

  return {
    async close() {
      httpServer.off('upgrade', handleUpgrade);
      socketServer.clients.forEach(socket => socket.terminate());
      socketServer.close();
      await listener.close();
    },
  };
}
