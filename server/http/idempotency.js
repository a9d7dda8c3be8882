import { and, eq } from 'drizzle-orm';
import { lockName, lockWarehouse } from '../db/locks.js';
import { requests } from '../db/schema/index.js';
import { runTransaction } from '../db/transaction.js';
import { publishChange } from '../live/publish.js';
import { HttpError } from './errors.js';
import { createFingerprint } from './fingerprint.js';

export function createUuidReuseError() {
  return new HttpError(422, 'uuid_reused', 'This uuid was already used for a different request.');
}

/** Runs the handler in a savepoint, so that a refusal is stored while its writes roll back. */
async function computeAnswer(tx, route, context) {
  const { warehouseId } = context.actor;
  if (route.lock) {
    await lockWarehouse(tx, warehouseId, route.lock);
  }
  try {
    const body = await runTransaction(tx, savepoint => route.handle({ ...context, db: savepoint }));
    await publishChange(tx, { warehouseId, topic: 'board' });
    return { status: 200, body };
  } catch (error) {
    if (error instanceof HttpError && error.status < 500) {
      return { status: error.status, body: error.toBody() };
    }
    throw error;
  }
}

/**
 * Runs a write in one transaction, at most once for each user and `context.uuid`.
 * Returns `{status, body}`; a repeat, also a concurrent one, gets the stored answer.
 */
export function runIdempotentWrite(route, context) {
  const { db, actor, request, uuid } = context;
  const { userId, warehouseId } = actor;
  const fingerprint = createFingerprint(warehouseId, request.method, request.path, request.body);

  return runTransaction(db, async tx => {
    await lockName(tx, `request:${userId}:${uuid}`);
    const [stored] = await tx
      .select()
      .from(requests)
      .where(and(eq(requests.userId, userId), eq(requests.uuid, uuid)));
    if (stored) {
      if (stored.fingerprint !== fingerprint) {
        throw createUuidReuseError();
      }
      return stored;
    }
    const answer = await computeAnswer(tx, route, context);
    await tx.insert(requests).values({ userId, uuid, fingerprint, ...answer });
    return answer;
  });
}
