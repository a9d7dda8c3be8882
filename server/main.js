import { existsSync } from 'node:fs';
import { createLogger } from './http/logging.js';
import { BUILD_DIRECTORY } from './http/webApp.js';
import { startServer } from './server.js';
import { readSettings, SettingsError } from './settings.js';

function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runServer() {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({ settings, logger });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ url: server.url, publicUrl: settings.publicUrl }, 'server listening');
  if (!existsSync(BUILD_DIRECTORY)) {
    logger.warn('the browser app is not built, so /app/ is not served: run `npm run build`');
  }

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await server.stop();
  logger.info('server stopped');
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
