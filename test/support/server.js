import { once } from 'node:events';
import { createServer } from 'node:http';
import { createWebApp } from '../../server/http/webApp.js';
import { startServer } from '../../server/server.js';
import { readSettings } from '../../server/settings.js';
import { createTestDatabase } from './database.js';
import { startMailbox } from './mailbox.js';

/**
 * Starts the real server in this process, with its own SMTP server and, unless `databaseUrl` is
 * given, its own database. `env` overrides settings.
 */
export async function startTestServer({ webRoot, env, databaseUrl, logger, extraRoutes } = {}) {
  const database = databaseUrl ? null : await createTestDatabase();
  const mailbox = await startMailbox();
  // PUBLIC_URL needs the port, and WebAuthn needs a host name in place of an IP address.
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const { address, port } = httpServer.address();
  const url = `http://localhost:${port}`;
  const settings = readSettings({
    DATABASE_URL: databaseUrl ?? database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Shelfhand <shelfhand@example.com>',
    PUBLIC_URL: url,
    HOST: address,
    PORT: port,
    LOG_LEVEL: 'error',
    ...env,
  });
  const webApp = createWebApp(webRoot);
  const server = await startServer({ settings, logger, webApp, extraRoutes, httpServer });

  async function stop() {
    const stopped = server.stop();
    // A browser's preconnected sockets would hold a graceful shutdown until its timeout.
    httpServer.closeAllConnections();
    await Promise.all([stopped, mailbox.stop()]);
    await database?.drop();
  }

  return { url, db: server.db, databaseUrl: settings.databaseUrl, mailbox, stop };
}
