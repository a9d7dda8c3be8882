// The entry point of the thread that runner.js starts. It has database connections of its own.
import { hash } from 'node:crypto';
import { IMPORT_KINDS } from '@shelfhand/domain/imports.js';
import { closeDatabase, openDatabase } from '../db/connection.js';
import { unwrapQueryError } from '../db/errors.js';
import { runTransaction } from '../db/transaction.js';
import { toHttpError } from '../http/errors.js';
import { runIdempotentWrite } from '../http/idempotency.js';
import { importTable } from './importTable.js';
import { saveProgress } from './progress.js';
import { readTable } from './reading/records.js';

async function computeAnswer(db, { actor, uuid, bytes, options }) {
  const table = await readTable(bytes, IMPORT_KINDS[options.kind]);
  const onProgress = progress => saveProgress(db, { userId: actor.userId, uuid }, progress);
  const handle = context => importTable(context.db, actor, table, { ...options, onProgress });
  if (options.dryRun) {
    const body = await runTransaction(db, tx => handle({ db: tx }), { accessMode: 'read only' });
    return { status: 200, body };
  }
  const body = { ...options, fileDigest: hash('sha256', bytes) };
  const request = { method: 'POST', path: '/imports', body };
  return runIdempotentWrite({ handle }, { db, actor, request, uuid });
}

/** Resolves to `{status, body}`, also for a refusal: an HttpError loses its fields between threads. */
export default async function answerImport({ databaseUrl, ...job }) {
  // One connection holds the transaction, and the other reports progress.
  const db = openDatabase(databaseUrl, { poolSize: 2 });
  try {
    return await computeAnswer(db, job);
  } catch (error) {
    const httpError = toHttpError(error);
    if (httpError.status === 500) {
      // Drizzle's wrapper quotes the query's parameters, which here are the file's rows.
      throw unwrapQueryError(error);
    }
    return { status: httpError.status, body: httpError.toBody() };
  } finally {
    await closeDatabase(db);
  }
}
