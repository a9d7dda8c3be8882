import { Piscina } from 'piscina';
import { createBusyError } from '../http/errors.js';
import { createSizeError } from './reading/fileErrors.js';

const MAX_RUNNING_IMPORTS = 2;
// Each waiting import holds its file in memory.
const MAX_WAITING_IMPORTS = 8;
const MAX_HEAP_MEGABYTES = 768;
const TIMEOUT_MS = 10 * 60_000;

// An import parses, checks and saves outside the thread that answers scans.
const pool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: MAX_RUNNING_IMPORTS,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  // With atomics, a thread's event loop is suspended before its database sockets have closed.
  atomics: 'disabled',
});

/** Runs `job` in worker.js, and resolves to `{status, body}`. */
export async function runImport(job) {
  if (pool.queueSize >= MAX_WAITING_IMPORTS) {
    throw createBusyError('imports');
  }
  try {
    return await pool.run(job, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError') {
      throw createSizeError('The file is too large to import at once.');
    }
    throw error;
  }
}
