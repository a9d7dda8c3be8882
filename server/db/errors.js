import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const SQL_STATE = {
  dataExceptionClass: '22',
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  serializationFailure: '40001',
  deadlockDetected: '40P01',
};

// Connection exceptions, too many connections, and a server that is stopping or starting.
const CONNECTION_SQL_STATE = /^(08|53300|57P0)/;
const SOCKET_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT']);
// node-postgres reports these with a message and no code.
const DRIVER_CONNECTION_MESSAGE = /^Connection terminated|not queryable$|when trying to connect$/;

/** Returns the driver's error. Drizzle's wrapper has the query parameters in its message. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error) {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function getViolatedConstraint(error) {
  return unwrapQueryError(error)?.constraint;
}

export function isConnectionError(error) {
  const cause = unwrapQueryError(error);
  return (
    CONNECTION_SQL_STATE.test(getSqlState(cause) ?? '') ||
    cause?.syscall === 'connect' ||
    SOCKET_ERROR_CODES.has(cause?.code) ||
    DRIVER_CONNECTION_MESSAGE.test(cause?.message ?? '')
  );
}
