import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { scheduleCleanup } from './auth/cleanup.js';
import { closeDatabase } from './db/connection.js';
import { openMigratedDatabase } from './db/migrate.js';
import { createLogger } from './http/logging.js';
import { createWebApp } from './http/webApp.js';
import { attachLiveUpdates } from './live/socketServer.js';
import { createMailer } from './mail/mailer.js';
import { routes } from './routes.js';
import { SettingsError } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function startListening(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new SettingsError(`HOST and PORT: cannot listen on ${host}:${port} (${error.code})`);
  }
}

/** Stops accepting connections and waits for requests in flight, up to SHUTDOWN_TIMEOUT_MS. */
async function drainConnections(httpServer) {
  const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Migrates the database, then serves the API, live updates and `webApp`.
 * `httpServer` is bound to the host and port in `settings` unless it is already listening.
 */
export async function startServer({
  settings,
  logger = createLogger(settings.logLevel),
  webApp = createWebApp(),
  extraRoutes = [],
  httpServer = createServer(),
}) {
  const { databaseUrl, databasePoolSize } = settings;
  const db = await openMigratedDatabase(databaseUrl, { poolSize: databasePoolSize, logger });
  const mailer = createMailer(settings);
  const allRoutes = [...routes, ...extraRoutes];
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.on('request', createApp({ db, mailer, settings, logger, routes: allRoutes, webApp }));
  const liveUpdates = await attachLiveUpdates({ httpServer, db, databaseUrl, logger });
  const cancelCleanup = scheduleCleanup(db, logger);

  async function stop() {
    cancelCleanup();
    await Promise.all([drainConnections(httpServer), liveUpdates.close()]);
    await closeDatabase(db);
  }

  if (!httpServer.listening) {
    await startListening(httpServer, settings).catch(async error => {
      await stop();
      throw error;
    });
  }
  const { address, family, port } = httpServer.address();
  const url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  return { url, db, httpServer, stop };
}
