import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

test('without a PostgreSQL server, the dev server exits with one line that names DATABASE_URL', () => {
  // This directory holds no PostgreSQL socket.
  const host = encodeURIComponent(fileURLToPath(new URL('.', import.meta.url)));
  const { status, stdout, stderr } = spawnSync(process.execPath, ['dev/main.js'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, DATABASE_URL: `postgresql://${host}/shelfhand_dev` },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stdout + stderr).toMatch(/^No PostgreSQL server is reachable .*DATABASE_URL.*\n$/);
});
