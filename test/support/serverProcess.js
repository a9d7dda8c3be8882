import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** Valid values for the required settings other than DATABASE_URL and SMTP_URL. */
export const BASE_ENVIRONMENT = {
  MAIL_FROM: 'shelfhand@example.com',
  PUBLIC_URL: 'http://localhost',
  HOST: '127.0.0.1',
  PORT: '0',
};

function spawnEntryPoint(fileName, args, env) {
  const script = fileURLToPath(new URL(`../../server/${fileName}`, import.meta.url));
  return spawn(process.execPath, [script, ...args], { env: { ...process.env, ...env } });
}

/** Runs `server/<fileName>` to completion and returns `{exitCode, stdout, stderr}`. */
export async function runEntryPoint(fileName, args, env) {
  const child = spawnEntryPoint(fileName, args, env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode, stdout, stderr };
}

/**
 * Starts the production entry point in a child process. `env` needs DATABASE_URL and SMTP_URL.
 * `stop(signal)` resolves with the exit code.
 */
export async function startServerProcess(env) {
  const child = spawnEntryPoint('main.js', [], { ...BASE_ENVIRONMENT, ...env, LOG_LEVEL: 'info' });
  const stderr = text(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines = createInterface({ input: child.stdout });

  /** Resolves with the next log entry whose message is `message`. */
  function waitForLog(message) {
    return new Promise((resolve, reject) => {
      logLines.on('line', function checkLine(line) {
        const entry = JSON.parse(line);
        if (entry.msg === message) {
          logLines.off('line', checkLine);
          resolve(entry);
        }
      });
      exitCode.then(async code => reject(new Error(`server exited with ${code}: ${await stderr}`)));
    });
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  const { url } = await waitForLog('server listening');
  return { url, pid: child.pid, waitForLog, stop };
}
