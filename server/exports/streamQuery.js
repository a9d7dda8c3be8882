import { pipeline } from 'node:stream/promises';
import { closeDatabase, openDatabase, withConnection } from '../db/connection.js';
import { createBusyError } from '../http/errors.js';
import { formatCsvHeader, formatCsvRows } from './csv.js';

// Small enough that formatting one batch delays a scan by a few milliseconds at most.
const BATCH_SIZE = 500;
const MAX_RUNNING_EXPORTS = 6;
const STALL_TIMEOUT_MS = 120_000;

let runningExportCount = 0;

async function* generateCsv(client, headings) {
  yield formatCsvHeader(headings);
  for (;;) {
    const { rows } = await client.query({
      text: `fetch ${BATCH_SIZE} from export_rows`,
      rowMode: 'array',
    });
    if (rows.length === 0) {
      return;
    }
    yield formatCsvRows(rows);
  }
}

async function streamCursor(client, response, { query, headings, fileName }) {
  const { sql: queryText, params } = query.toSQL();
  await client.query('begin read only');
  // Plans for reading every row; by default a cursor is planned for its first tenth.
  await client.query('set local cursor_tuple_fraction = 1');
  await client.query(`declare export_rows no scroll cursor for ${queryText}`, params);
  response.attachment(fileName).setTimeout(STALL_TIMEOUT_MS);
  await pipeline(generateCsv(client, headings), response);
}

/**
 * Sends the rows of `file.query` as CSV, from one snapshot and as fast as the client reads them.
 * It opens a connection of its own, so a slow download never holds one that scans need.
 */
export async function streamQuery(databaseUrl, response, file) {
  if (runningExportCount >= MAX_RUNNING_EXPORTS) {
    throw createBusyError('exports');
  }
  const db = openDatabase(databaseUrl, { poolSize: 1 });
  runningExportCount += 1;
  try {
    await withConnection(db, connection => streamCursor(connection.$client, response, file));
  } catch (error) {
    const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelled) {
      throw error;
    }
  } finally {
    runningExportCount -= 1;
    await closeDatabase(db);
  }
}
