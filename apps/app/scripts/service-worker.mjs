// Writes the worker that lets the web app open at once, and without a connection. It keeps the app's own files, and never the API's replies.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const dist = new URL('../dist/', import.meta.url);
const PAGE = '/app/';

/** Runs in the browser. */
function worker(version, page, startFiles) {
  addEventListener('install', (event) => {
    event.waitUntil(
      caches
        .open(version)
        .then((cache) => cache.addAll([page, ...startFiles]))
        .then(() => skipWaiting()),
    );
  });
  addEventListener('activate', (event) => {
    event.waitUntil(
      caches
        .keys()
        .then((names) =>
          Promise.all(names.filter((name) => name !== version).map((name) => caches.delete(name))),
        ),
    );
  });
  const kept = async (address) => (await caches.open(version)).match(address, { ignoreVary: true });
  /** The page's headers follow the server's settings. A page of another version is left to its own worker. */
  async function renewPage() {
    const [fresh, old] = await Promise.all([fetch(page), kept(page)]);
    if (fresh.ok && (await fresh.clone().text()) === (await old?.text()))
      await (await caches.open(version)).put(page, fresh);
  }
  addEventListener('fetch', (event) => {
    const { request } = event;
    const { pathname } = new URL(request.url);
    const isScreen = request.mode === 'navigate' && !pathname.includes('.');
    if (isScreen) event.waitUntil(renewPage().catch(() => undefined));
    if (isScreen || startFiles.includes(pathname))
      event.respondWith(kept(isScreen ? page : request).then((file) => file ?? fetch(request)));
  });
}

const startFiles = readdirSync(dist, { recursive: true })
  .map((name) => PAGE + name.replaceAll('\\', '/'))
  .filter((path) => /\/(index|inside|__common|__expo-metro-runtime)-\w+\.js$|\.ttf$/.test(path));
const version = createHash('sha256')
  .update(readFileSync(new URL('index.html', dist)))
  .digest('hex');
writeFileSync(
  new URL('service-worker.js', dist),
  `(${worker})(...${JSON.stringify([version, PAGE, startFiles])});\n`,
);
