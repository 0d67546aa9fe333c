import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { ROOT } from './run.mjs';

/** Runs the shipped command on an empty data folder, for the app's tests. Gives a function that stops it. */
export default async function startServer({ command = join(ROOT, 'bin/fieldday.mjs') } = {}) {
  const env = {
    PORT: String(await getPort()),
    DATA_DIR: mkdtempSync(join(tmpdir(), 'fieldday-app-')),
    MAP_STYLE_URL: 'none',
  };
  const server = spawn(process.execPath, [command, 'local'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error('The server did not start')));
    server.stdout.on('data', (output) => {
      if (output.includes('is ready')) resolve();
      else if (output.includes('"level"')) process.stdout.write(output);
    });
  });
  process.env.E2E_URL = `http://127.0.0.1:${env.PORT}`;
  process.env.E2E_DATA_DIR = env.DATA_DIR;

  return async () => {
    server.kill();
    await exited;
    rmSync(env.DATA_DIR, { recursive: true });
  };
}
