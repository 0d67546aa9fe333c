import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { defineConfig } from 'vitest/config';

const pushPort = await getPort();

const api = (database: string) => ({
  test: {
    name: database,
    include: ['apps/server/**/*.test.ts'],
    exclude: ['**/*.servers.test.ts', ...(database === 'postgres' ? [] : ['**/*.postgres.test.ts'])],
    // Expo's SDK reads its address once, as it loads. A test puts a stand-in there.
    env: { TEST_DATABASE: database, EXPO_BASE_URL: `http://127.0.0.1:${pushPort}` },
    globalSetup: [`apps/server/test/setup-${database}.ts`],
    // Each worker opens one database and keeps it for all its files.
    isolate: false,
    sequence: { groupOrder: database === 'postgres' ? 1 : 2 },
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 15_000 } },
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('apps/app/src', import.meta.url)) } },
        test: {
          name: 'rules',
          include: ['packages/**/*.test.ts', 'apps/app/**/*.test.ts'],
          testTimeout: 120_000,
        },
      },
      api('postgres'),
      api('embedded'),
      {
        test: {
          ...api('postgres').test,
          name: 'servers',
          include: ['apps/server/**/*.servers.test.ts'],
          exclude: [],
          globalSetup: ['apps/server/test/setup-postgres.ts', 'apps/server/test/setup-s3.ts'],
        },
      },
    ],
  },
});
