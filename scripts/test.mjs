import { prepare } from './prepare.mjs';
import { run } from './run.mjs';

prepare();
// These need the installed packages.
const { findChromium } = await import('./chromium.mjs');
const { findPostgres } = await import('./postgres.mjs');
const { findSeaweed } = await import('./seaweed.mjs');

const CHECKS = [
  { name: 'Lint and format', command: 'biome ci --error-on-warnings .' },
  { name: 'Types', command: 'tsc -p . && tsc -p apps/app' },
  {
    name: 'Module boundaries',
    command: 'npm run --silent boundaries',
  },
  { name: 'Unused code', command: 'knip' },
  {
    name: 'Rules, and the API on the embedded database',
    command: 'vitest run --project rules --project embedded',
  },
  {
    name: 'The API on Postgres',
    command: 'vitest run --project postgres',
    lacks: !findPostgres() && 'Postgres with PostGIS is not installed',
  },
  {
    name: 'Several servers, with files in an S3 store',
    command: 'vitest run --project servers',
    lacks:
      (!findPostgres() && 'Postgres with PostGIS is not installed') ||
      (!findSeaweed() && "SeaweedFS's weed is not on PATH"),
  },
  { name: 'Writes under faults', command: 'npm run --silent faults -- --short' },
  { name: 'The app as iOS and Android', command: 'npm test --silent --workspace @fieldday/app' },
  {
    name: 'The app in a browser',
    command: 'playwright test',
    lacks: !findChromium() && 'no Chromium on PATH or in CHROMIUM',
  },
];

const results = CHECKS.map(({ name, command, lacks }) => {
  // In CI nothing may be skipped.
  if (lacks) return `${process.env.CI ? 'FAILED ' : 'skipped'}  ${name}: ${lacks}`;
  console.log(`\n── ${name}`);
  return `${run(command) ? 'passed ' : 'FAILED '}  ${name}`;
});

console.log(`\n${results.join('\n')}`);
process.exit(results.some((result) => result.startsWith('FAILED')) ? 1 : 0);
