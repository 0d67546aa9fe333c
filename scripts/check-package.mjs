// Installs Fieldday as a user would, from a tarball of the checkout and from its last commit's git URL, and runs it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { ROOT } from './run.mjs';
import startServer from './test-server.mjs';

const SHIPPED =
  /^(package\.json|README\.md|LICENSE|docs\/data-credits\.md|bin\/fieldday\.mjs|apps\/server\/(package\.json|dist\/[\w-]+\.js(on)?)|apps\/app\/dist\/.+)$/;

const scratch = mkdtempSync(join(tmpdir(), 'fieldday-package-'));
const npm = (cwd, ...words) => execFileSync('npm', [...words, '--loglevel=error'], { cwd, stdio: 'inherit' });

const SOURCES = {
  tarball() {
    npm(ROOT, 'pack', '--pack-destination', scratch);
    return join(
      scratch,
      readdirSync(scratch).find((name) => name.endsWith('.tgz')),
    );
  },
  git: () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`,
};

function checkContents(project) {
  const installed = join(project, 'node_modules/fieldday');
  const files = readdirSync(installed, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(installed, join(parentPath, name)))
    .filter((file) => !file.startsWith('node_modules/'));
  assert.deepEqual(
    files.filter((file) => !SHIPPED.test(file)),
    [],
  );
  const { packages } = JSON.parse(readFileSync(join(project, 'package-lock.json'), 'utf8'));
  assert.deepEqual(
    Object.keys(packages).filter((path) =>
      /\/(expo|react-native|typescript|esbuild|@fieldday\/.+)$/.test(path),
    ),
    [],
  );
  return `${files.length} files and ${Object.keys(packages).length - 2} dependencies`;
}

async function checkServing(url) {
  async function call(address, options) {
    const response = await fetch(new URL(address, url), options);
    assert.ok(response.ok, `${address} answered ${response.status}`);
    return response;
  }
  const headers = { 'content-type': 'application/json' };
  const json = async (path, method, body) =>
    (await call(path, { method, headers, body: JSON.stringify(body) })).json();

  const page = await (await call('/')).text();
  const script = page.match(/<script src="([^"]+)"/)?.[1];
  assert.ok(script, 'The web app is missing');
  await (await call(script)).arrayBuffer();
  await call('/app/service-worker.js');

  const { token } = await json('/auth/sign-up', 'POST', {
    email: 'ana@example.org',
    password: 'correct horse battery',
  });
  headers.authorization = `Bearer ${token}`;
  // The towns are a data file, and a photo needs a worker and a native library.
  assert.match(JSON.stringify(await json('/places?q=Potsdam', 'GET')), /Potsdam/);
  const { uploadUrl } = await json('/media/uploads', 'POST', { type: 'image' });
  const photo = sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } });
  await call(uploadUrl, { method: 'PUT', body: await photo.jpeg().toBuffer() });
}

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES);
try {
  for (const name of wanted) {
    assert.ok(Object.hasOwn(SOURCES, name), `Choose among: ${Object.keys(SOURCES).join(', ')}`);
    const project = join(scratch, name);
    mkdirSync(project);
    writeFileSync(join(project, 'package.json'), '{}');
    npm(project, 'install', '--no-audit', '--no-fund', SOURCES[name]());
    const contents = checkContents(project);
    const stop = await startServer({ command: join(project, 'node_modules/.bin/fieldday') });
    await checkServing(process.env.E2E_URL).finally(stop);
    console.log(`passed   ${name}: ${contents}`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
