import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** Vite would answer /app with a 404, where the production server redirects to /app/. */
function redirectToApp(request, response, next) {
  if (request.url === '/app') {
    response.writeHead(302, { Location: '/app/' }).end();
  } else {
    next();
  }
}

/** Serves the panel at / and the app's dev entry point at /app/, with the app's own Vite config. */
export async function createViteMiddleware({ httpServer, publicUrl, inbox }) {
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
  return [redirectToApp, vite.middlewares];
}
