import { copyFileSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
// The root package is what gets installed, so it lists what the server needs at run time.
const { dependencies } = JSON.parse(readFileSync(`${root}/../../package.json`, 'utf8'));

await build({
  absWorkingDir: root,
  entryPoints: {
    cli: 'src/cli/main.ts',
    'embedded-worker': 'src/platform/db/embedded-worker.ts',
    'media-worker': 'src/modules/media/worker.ts',
    'calendar-worker': 'src/modules/calendars/worker.ts',
    'activity-worker': 'src/modules/activities/worker.ts',
    'roster-worker': 'src/modules/clubs/worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies),
  logLevel: 'warning',
});

copyFileSync(
  fileURLToPath(import.meta.resolve('@fieldday/gazetteer/data/all-towns')),
  fileURLToPath(import.meta.resolve('#all-towns')),
);
