// A PostgreSQL cluster of the run's own, so that restarting it disturbs nobody else.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const NOBODY_ID = 65534;

/** Returns the directory of PostgreSQL's server programs, or undefined if they are not installed. */
export function findPostgresDirectory() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const debianDirectories = versions.map(version => path.join(DEBIAN_DIRECTORY, version, 'bin'));
  return [...process.env.PATH.split(path.delimiter), ...debianDirectories].find(directory =>
    existsSync(path.join(directory, 'initdb')),
  );
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(callback => server.close(callback))();
  return port;
}

/** Returns `{url, restart, drop}`. `restart` skips the clean shutdown, as a crash would. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'shelfhand-postgres-'));
  const port = await findFreePort();
  const options = { cwd: directory, env: { PGDATA: 'data', LC_ALL: 'C' } };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    await chown(directory, NOBODY_ID, NOBODY_ID);
    Object.assign(options, { uid: NOBODY_ID, gid: NOBODY_ID });
  }
  const runProgram = (name, args) =>
    promisify(execFile)(path.join(findPostgresDirectory(), name), args, options);
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory}`;

  await runProgram('initdb', [
    '--username=shelfhand',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  ]);
  await runProgram('pg_ctl', ['start', '--log=server.log', `--options=${serverOptions}`]);
  return {
    url: `postgresql://shelfhand@127.0.0.1:${port}/postgres`,
    restart: () => runProgram('pg_ctl', ['restart', '--log=server.log', '--mode=immediate']),
    async drop() {
      await runProgram('pg_ctl', ['stop', '--mode=immediate']);
      await rm(directory, { recursive: true });
    },
  };
}
