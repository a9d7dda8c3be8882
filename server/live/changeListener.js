import pg from 'pg';
import { CHANGE_CHANNEL } from './publish.js';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Holds one LISTEN connection and reopens it when it drops. Notifications sent in between are
 * lost, so `onListening` runs after every connection to let subscribers catch up.
 */
export async function listenForChanges({ databaseUrl, logger, onChange, onListening }) {
  let client;
  let connecting;
  let reconnectTimer;
  let isClosed = false;

  async function connect() {
    client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'shelfhand-live',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    client.on('notification', ({ payload }) => onChange(JSON.parse(payload)));
    client.on('error', error => logger.warn({ err: error }, 'LISTEN connection lost'));
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      onListening();
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      await client.end();
    }
  }

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(() => (connecting = connect()), RECONNECT_DELAY_MS);
    }
  }

  await connect();
  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await connecting;
      await client.end();
    },
  };
}
