import { setTimeout as delay } from 'node:timers/promises';
import { is } from 'drizzle-orm';
import { PgTransaction } from 'drizzle-orm/pg-core';
import { withConnection } from './connection.js';
import { getSqlState, SQL_STATE } from './errors.js';

const MAX_ATTEMPTS = 5;
const BACKOFF_STEP_MS = 20;
const RETRYABLE_STATES = new Set([SQL_STATE.deadlockDetected, SQL_STATE.serializationFailure]);

/** Calls `runAttempt` again when PostgreSQL aborts its transaction in favour of another. */
export async function retryOnDeadlock(runAttempt) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !RETRYABLE_STATES.has(getSqlState(error))) {
        throw error;
      }
      await delay(Math.random() * BACKOFF_STEP_MS * attempt);
    }
  }
}

/** Runs `work(tx)` in a transaction, or in a savepoint if `db` already is one. */
export function runTransaction(db, work, config) {
  if (is(db, PgTransaction)) {
    return db.transaction(work);
  }
  // Drizzle's pool-level transaction() never releases its client if BEGIN fails.
  return retryOnDeadlock(() =>
    withConnection(db, connection => connection.transaction(work, config)),
  );
}
