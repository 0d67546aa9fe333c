import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the project's own command lines from its root. True when it succeeded. */
export function run(command, env = {}) {
  const options = {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_TOOLS, ...env },
  };
  return spawnSync(command, options).status === 0;
}
