import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const RETRY_INTERVAL_MS = 3000;
const MAX_ATTEMPTS = 100;

/** Vite runs one build of a project at a time, so this waits for another test run's to end. */
async function runBuild(outputDirectory) {
  const args = ['run', 'build', '--', '--outDir', outputDirectory, '--emptyOutDir'];
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await promisify(execFile)('npm', args);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !error.message.includes('another Vite build process')) {
        throw error;
      }
      await delay(RETRY_INTERVAL_MS);
    }
  }
}

/**
 * Makes the production web build in a directory of this run's own, and returns its teardown.
 * Set E2E_WEB_ROOT to test an existing build instead.
 */
export default async function buildWebApp() {
  if (process.env.E2E_WEB_ROOT) {
    return undefined;
  }
  const webRoot = await mkdtemp(path.join(tmpdir(), 'shelfhand-web-'));
  const removeBuild = () => rm(webRoot, { recursive: true, force: true });
  try {
    await runBuild(webRoot);
  } catch (error) {
    await removeBuild();
    throw error;
  }
  // Playwright's workers inherit the environment of the global setup.
  process.env.E2E_WEB_ROOT = webRoot;
  return removeBuild;
}
