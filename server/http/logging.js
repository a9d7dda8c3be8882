import { randomUUID } from 'node:crypto';
import pino from 'pino';
import pinoHttp from 'pino-http';
import { unwrapQueryError } from '../db/errors.js';

// Each serializer is an allow-list, so headers, bodies and query strings never reach the log.
function serializeError(error) {
  const { name, message, code, constraint, stack } = unwrapQueryError(error) ?? {};
  return { type: name, message, code, constraint, stack };
}

function serializeRequest(request) {
  return {
    id: request.id,
    method: request.method,
    path: request.originalUrl.split('?', 1)[0],
    ip: request.ip,
  };
}

function serializeResponse(response) {
  const { actor, errorCode } = response.locals;
  return {
    status: response.statusCode,
    errorCode,
    userId: actor?.userId,
    warehouseId: actor?.warehouseId,
  };
}

function assignRequestId(_request, response) {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

/** Returns a logger that writes JSON lines to `destination`, by default standard output. */
export function createLogger(level, destination) {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    wrapSerializers: false,
    serializers: { req: serializeRequest, res: serializeResponse, err: serializeError },
  });
}
