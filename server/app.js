import express from 'express';
import helmet from 'helmet';
import { createRateLimiters } from './auth/rateLimits.js';
import { rejectUnknownRoute, sendError } from './http/errorHandler.js';
import { createRequestLogger } from './http/logging.js';
import { createOpenApiDocument } from './http/openApi.js';
import { createApiRouter } from './http/router.js';

/** Builds the Express application. `webApp` is middleware for whatever `routes` do not match. */
export function createApp({ db, mailer, settings, logger, routes, webApp }) {
  let openApiDocument;
  const services = {
    settings,
    logger,
    mailer,
    limiters: createRateLimiters(db, settings),
    getOpenApiDocument() {
      openApiDocument ??= createOpenApiDocument(routes, settings.publicUrl);
      return openApiDocument;
    },
  };

  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLogger(logger));
  // The API router and the web app each add the headers that their content needs.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(createApiRouter(routes, db, services));
  app.use(webApp);
  app.use(rejectUnknownRoute);
  app.use(sendError);
  return app;
}
