import { hash } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

export const BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));

const APP_POLICY = {
  defaultSrc: ["'none'"],
  // The barcode decoder is WebAssembly. This source does not allow eval().
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'"],
  // react-native-web adds an empty <style> element and fills it through the CSSOM.
  styleSrc: ["'self'", `'sha256-${hash('sha256', '', 'base64')}'`],
  connectSrc: ["'self'"],
  imgSrc: ["'self'"],
  mediaSrc: ["'self'"],
  fontSrc: ["'self'"],
  manifestSrc: ["'self'"],
  frameAncestors: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
};

/** Serves the built browser app from `webRoot` under /app/, with its Content Security Policy. */
export function createWebApp(webRoot = BUILD_DIRECTORY) {
  function sendIndexPage(request, response, next) {
    if (path.extname(request.path)) {
      next();
      return;
    }
    response.sendFile('index.html', { root: webRoot }, error => error && next());
  }

  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: APP_POLICY },
      xFrameOptions: { action: 'deny' },
    }),
    compression(),
  );
  // Vite puts a content hash in the name of every file in assets/.
  router.use(
    '/app/assets',
    express.static(path.join(webRoot, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use('/app', express.static(webRoot));
  router.get('/app/*screen', sendIndexPage);
  return router;
}
