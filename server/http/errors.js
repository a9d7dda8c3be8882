import { getSqlState, isConnectionError, SQL_STATE } from '../db/errors.js';

/** A refusal whose `message` is safe to show to the user. */
export class HttpError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toBody() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export function createUnauthenticatedError() {
  return new HttpError(401, 'unauthenticated', 'Your session has ended. Sign in again.');
}

export function createForbiddenError(message = 'You do not have permission to do that.') {
  return new HttpError(403, 'forbidden', message);
}

export function createNotFoundError(noun) {
  return new HttpError(404, 'not_found', `That ${noun.toLowerCase()} was not found.`);
}

export function createConflictError(message, details) {
  return new HttpError(409, 'conflict', message, details);
}

export function createRuleError(message, details) {
  return new HttpError(422, 'rule_not_met', message, details);
}

export function createRateLimitError(message, retryAfterSeconds) {
  return new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
}

/** `activity` is a plural noun, such as "imports". */
export function createBusyError(activity) {
  const message = `The server is busy with other ${activity}. Try again in a minute.`;
  return createRateLimitError(message, 60);
}

/** Maps any thrown value to the HttpError that the client receives. */
export function toHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof URIError) {
    return new HttpError(400, 'invalid_input', 'The address of the request is not valid.');
  }
  if (isConnectionError(error)) {
    return new HttpError(503, 'unavailable', 'The server is not available. Try again shortly.');
  }
  const sqlState = getSqlState(error);
  if (sqlState === SQL_STATE.uniqueViolation) {
    return createConflictError('That already exists.');
  }
  if (sqlState === SQL_STATE.foreignKeyViolation) {
    return createRuleError('That refers to something that does not exist.');
  }
  if (sqlState?.startsWith(SQL_STATE.dataExceptionClass)) {
    return new HttpError(422, 'invalid_input', 'A value is not valid or is out of range.');
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on the server. Try again.');
}
