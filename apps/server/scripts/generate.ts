import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openApiDocument } from '@fieldday/core/openapi';
import { openDatabase } from '../src/platform/db';
import { createLog } from '../src/platform/log';
import { version } from '../src/platform/package';
import { tableTypes } from './table-types';

const dataDir = mkdtempSync(join(tmpdir(), 'fieldday-'));
const database = await openDatabase({ dataDir, databaseUrl: undefined }, createLog('warn'));
writeFileSync(
  new URL('../src/platform/db/tables.generated.ts', import.meta.url),
  await tableTypes(database.pool),
);
await database.close();
rmSync(dataDir, { recursive: true });

writeFileSync(
  new URL('../../../docs/openapi.json', import.meta.url),
  `${JSON.stringify(openApiDocument(version), null, 1)}\n`,
);
