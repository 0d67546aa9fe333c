import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { until } from './waiting';

const COMMAND = fileURLToPath(new URL('../bin/fieldday.mjs', import.meta.url));

export interface Service {
  start(): void;
  healthy(): Promise<void>;
  stop(signal: 'SIGKILL' | 'SIGTERM'): Promise<void>;
  /** How often it ended unasked. It is then started again, so that the run can go on to its other checks. */
  crashes: number;
}

/** The shipped command. It inherits no settings, so none can lead it to a real database or mail server. */
export function createService(env: Record<string, string>, preload: string, logFile: string): Service {
  const log = openSync(logFile, 'a');
  let running: ChildProcess | undefined;
  process.prependListener('exit', () => running?.kill('SIGKILL'));

  function launch(): void {
    const child = spawn(process.execPath, ['--import', preload, COMMAND, 'local'], {
      env,
      stdio: ['ignore', log, log],
    });
    running = child;
    child.once('exit', () => {
      if (running !== child) return;
      service.crashes++;
      launch();
    });
  }

  const isHealthy = (): Promise<boolean> =>
    fetch(`http://127.0.0.1:${env.PORT}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  const service: Service = {
    crashes: 0,
    start: launch,
    healthy: () => until('the server is healthy', isHealthy, 100),
    async stop(signal) {
      const child = running;
      running = undefined;
      if (child?.kill(signal)) await once(child, 'exit');
    },
  };
  return service;
}
