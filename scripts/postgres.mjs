import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';

const DEBIAN = '/usr/lib/postgresql';

/** The programs of an installed Postgres that has PostGIS, if there is one. */
export function findPostgres() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find((bin) => {
    if (!existsSync(join(bin, 'initdb'))) return false;
    const shared = spawnSync(join(bin, 'pg_config'), ['--sharedir'], { encoding: 'utf8' }).stdout?.trim();
    return shared && existsSync(join(shared, 'extension/postgis.control'));
  });
}

/** Postgres refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a throwaway Postgres on loopback. Undefined when none with PostGIS is installed. */
export async function startPostgres(settings = {}) {
  const bin = findPostgres();
  if (!bin) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'fieldday-postgres-'));
  const user = unprivileged();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(bin, program), args, { ...user, cwd: folder, stdio: 'pipe' });

  const [port, password] = [await getPort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password);
  run(
    'initdb',
    '-D',
    'data',
    '-U',
    'fieldday',
    '--pwfile=password',
    '-A',
    'password',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });
  run(
    'pg_ctl',
    'start',
    '-D',
    'data',
    '-l',
    'log',
    '-o',
    options.map(([name, value]) => `-c ${name}='${value}'`).join(' '),
  );
  return {
    url: `postgres://fieldday:${password}@127.0.0.1:${port}/postgres`,
    control: (...args) =>
      promisify(execFile)(join(bin, 'pg_ctl'), [...args, '-D', 'data', '-l', 'log'], {
        ...user,
        cwd: folder,
      }),
    stop() {
      run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
