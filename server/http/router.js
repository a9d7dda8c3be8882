import compression from 'compression';
import express from 'express';
import { ACCESS_LEVELS, authorizeRequest } from '../auth/authorization.js';
import { HttpError } from './errors.js';
import { runIdempotentWrite } from './idempotency.js';
import { readJsonBody } from './jsonBody.js';
import {
  buildParamsSchema,
  isIdempotentWrite,
  listPathParameters,
  requestUuidSchema,
} from './routeSchemas.js';
import { parseInput } from './validation.js';

function parseParams(schema, request) {
  const result = schema.safeParse(request.params);
  if (!result.success) {
    throw new HttpError(404, 'not_found', 'That was not found.');
  }
  return result.data;
}

/** A parameter with an empty value counts as left out. */
function parseQuery({ query: schema, acceptsBinaryText }, request) {
  if (!schema) {
    return {};
  }
  const parameters = Object.entries(request.query).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(parameters), { status: 400, acceptsBinaryText });
}

function parseBody({ body: schema, acceptsBinaryText }, json) {
  return schema ? parseInput(schema, json, { acceptsBinaryText }) : {};
}

async function runRoute(route, context) {
  if (route.method === 'get' || route.rawBody) {
    return { body: await route.handle(context) };
  }
  const json = await readJsonBody(context.request, context.response);
  if (!isIdempotentWrite(route)) {
    return { body: await route.handle({ ...context, body: parseBody(route, json) }) };
  }
  const { uuid, ...fields } = json;
  parseInput(requestUuidSchema, { uuid });
  const body = parseBody(route, fields);
  return runIdempotentWrite(route, { ...context, body, uuid: uuid.toLowerCase() });
}

function createRouteHandler(route, db, services) {
  const paramsSchema = buildParamsSchema(route);
  return async function handleRequest(request, response) {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");

    const actor = await authorizeRequest(db, request, route.access);
    if (actor) {
      response.locals.actor = actor;
      await services.limiters.consumeRequest(actor.userId);
    }
    const params = parseParams(paramsSchema, request);
    const query = parseQuery(route, request);
    const result = await runRoute(route, { db, actor, params, query, request, response, services });
    if (!response.headersSent) {
      response.status(result.status ?? response.statusCode).json(result.body ?? {});
    }
  };
}

/** Denies by default: a route without an access rule stops the server from starting. */
function assertRoutesValid(routes) {
  const names = new Set();
  for (const route of routes) {
    const name = `${route.method.toUpperCase()} ${route.path}`;
    if (!ACCESS_LEVELS.includes(route.access)) {
      throw new Error(`${name}: access must be one of ${ACCESS_LEVELS.join(', ')}`);
    }
    if (isIdempotentWrite(route) && (route.access === 'public' || route.rawBody)) {
      throw new Error(`${name}: a public or rawBody write must set transactional to false`);
    }
    if (route.lock && !isIdempotentWrite(route)) {
      throw new Error(`${name}: lock requires a transactional write`);
    }
    if (names.has(name)) {
      throw new Error(`${name}: declared twice`);
    }
    names.add(name);
  }
}

/**
 * Mounts route definitions. A definition has:
 * - `method`, `path`, `summary`, and `access` (one of ACCESS_LEVELS);
 * - `params`, `query`, `body`: Zod schemas for the input that `handle` receives;
 * - `handle(context)`: returns the JSON answer, unless it has written to `context.response`;
 * - `lock`: 'shared' or 'exclusive', to take the warehouse lock first;
 * - `transactional: false`: a non-GET route that runs outside runIdempotentWrite;
 * - `rawBody`: `handle` reads the request stream itself;
 * - `acceptsBinaryText`: strings may hold NUL and lone surrogates, as scanned codes can;
 * - `consumes`, `produces`: media types other than JSON, for the OpenAPI document.
 */
export function createApiRouter(routes, db, services) {
  assertRoutesValid(routes);
  const router = express.Router({ caseSensitive: true });
  const compressResponse = compression();
  // Fixed paths come first, so that /tasks/assign is not matched as /tasks/:id.
  const orderedRoutes = routes.toSorted(
    (a, b) => listPathParameters(a.path).length - listPathParameters(b.path).length,
  );
  for (const route of orderedRoutes) {
    const middleware = route.method === 'get' ? [compressResponse] : [];
    router[route.method](route.path, ...middleware, createRouteHandler(route, db, services));
  }
  return router;
}
