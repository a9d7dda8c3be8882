// `npm run dev`: the API, the app with hot reloading, a mail catcher and a demo warehouse.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import { startServer } from '../server/server.js';
import { readSettings, SettingsError } from '../server/settings.js';
import { ensureDatabase, getDefaultDatabaseUrl } from './database.js';
import { DEMO_USERS } from './demo/people.js';
import { hasDemoWarehouse, seedDemoWarehouse } from './demo/seed.js';
import { startMailCatcher } from './mailCatcher.js';
import { createViteMiddleware } from './viteServer.js';

const DEFAULT_PORT = 3000;

/** Listens on `port`, or on a free one if the default port is taken. Returns the bound port. */
async function bindPort(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    if (process.env.PORT || error.code !== 'EADDRINUSE') {
      throw new SettingsError(`HOST and PORT: ${error.message}`);
    }
    await once(httpServer.listen(0, host), 'listening');
  }
  return httpServer.address().port;
}

function describePhoneAccess({ host, port }) {
  if (host !== '0.0.0.0') {
    return 'start with HOST=0.0.0.0 npm run dev';
  }
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}/`)
    .join('  ');
}

function printAddresses(settings) {
  const logins = DEMO_USERS.map(({ email, role }) => `${email} (${role})`);
  console.log(`
Shelfhand is running at ${settings.publicUrl}/

  The app alone   ${settings.publicUrl}/app/
  On a phone      ${describePhoneAccess(settings)}
  Logins          ${logins.join(`\n${' '.repeat(18)}`)}

Mailed sign-in codes appear in the panel and here.`);
}

async function runDevServer() {
  const mailCatcher = await startMailCatcher();
  mailCatcher.inbox.on('mail', ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));

  const requestedSettings = readSettings({
    MAIL_FROM: 'Shelfhand <shelfhand@example.com>',
    PUBLIC_URL: 'http://localhost',
    HOST: '127.0.0.1',
    PORT: DEFAULT_PORT,
    LOG_LEVEL: 'error',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || getDefaultDatabaseUrl(),
    SMTP_URL: mailCatcher.url,
  });
  await ensureDatabase(requestedSettings.databaseUrl);

  const httpServer = createServer();
  const port = await bindPort(httpServer, requestedSettings);
  const publicUrl = process.env.PUBLIC_URL
    ? requestedSettings.publicUrl
    : `http://localhost:${port}`;
  const settings = { ...requestedSettings, port, publicUrl };
  const webApp = await createViteMiddleware({ httpServer, publicUrl, inbox: mailCatcher.inbox });
  const server = await startServer({ settings, httpServer, webApp });

  if (!(await hasDemoWarehouse(server.db))) {
    console.log('Stocking the demo warehouse…');
    await seedDemoWarehouse(server);
  }
  printAddresses(settings);
}

runDevServer().catch(error => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
