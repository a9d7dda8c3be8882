import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** Serves the panel at / and the app's dev entry point at /app/, with the app's own Vite config. */
export async function createViteServer({ httpServer, publicUrl, inbox }) {
  const vite = await createServer({
    configFile: resolvePath('../vite.config.js'),
    root: resolvePath('.'),
    base: '/',
    publicDir: resolvePath('../web/public'),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    // Vite does not look for dependencies in workers, and reloads the page on finding one late.
    optimizeDeps: { entries: ['**/*.html', '../web/decoder/*.js'] },
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      allowedHosts: [new URL(publicUrl).hostname],
      warmup: { clientFiles: ['panel/main.jsx', 'app/main.jsx'] },
    },
  });
  inbox.on('mail', mail => vite.ws.send('shelfhand:mail', mail));
  return vite;
}
