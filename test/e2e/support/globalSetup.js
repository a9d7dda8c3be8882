import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Makes the production web build in a directory of this run's own, and returns its teardown. */
export default async function buildWebApp() {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'shelfhand-web-'));
  const removeBuild = () => rm(webRoot, { recursive: true, force: true });
  const args = ['run', 'build', '--', '--outDir', webRoot, '--emptyOutDir', '--logLevel', 'error'];
  try {
    await promisify(execFile)('npm', args);
  } catch (error) {
    await removeBuild();
    throw error;
  }
  // Playwright's workers inherit the environment of the global setup.
  process.env.E2E_WEB_ROOT = webRoot;
  return removeBuild;
}
