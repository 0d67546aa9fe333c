import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient } from '@fieldday/core';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';

const COMMAND = fileURLToPath(new URL('../../../bin/fieldday.mjs', import.meta.url));

export async function fieldday(command, env) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [COMMAND, command], {
    env: { PORT: String(port), HOST: '127.0.0.1', PUBLIC_URL: url, ...env },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  let output = '';
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  await new Promise((resolve) => {
    exited.then(resolve);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('is ready')) resolve();
      });
    }
  });
  return { url, child, exited, call: (route, input, token) => createClient(url, () => token)(route, input) };
}

export const operatorCommand = (env, ...words) =>
  new Promise((resolve) =>
    execFile(process.execPath, [COMMAND, ...words], { env }, (error, out, err) =>
      resolve(`${error?.code ?? 0} ${out}${err}`),
    ),
  );
