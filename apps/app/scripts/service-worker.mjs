// Writes the worker that lets the web app open without a connection. It keeps the app's own files, and never the API's replies.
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
  addEventListener('fetch', (event) => {
    const { request } = event;
    const kept = () => caches.match(request.mode === 'navigate' ? page : request, { ignoreVary: true });
    // The server is asked for the page first, so that a new version is used at once.
    if (request.mode === 'navigate') event.respondWith(fetch(request).catch(kept));
    else if (startFiles.includes(new URL(request.url).pathname))
      event.respondWith(kept().then((file) => file ?? fetch(request)));
  });
}

const startFiles = readdirSync(dist, { recursive: true })
  .map((name) => PAGE + name.replaceAll('\\', '/'))
  .filter((path) => /\/(index|__common|__expo-metro-runtime)-\w+\.js$|\.ttf$/.test(path));
const version = createHash('sha256')
  .update(readFileSync(new URL('index.html', dist)))
  .digest('hex');
writeFileSync(
  new URL('service-worker.js', dist),
  `(${worker})(...${JSON.stringify([version, PAGE, startFiles])});\n`,
);
