import { existsSync, promises } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';

// Preloaded into the server. While the file DISK_FULL_FLAG exists, a write under the media folder
// leaves its first bytes behind and fails as it would on a full disk.

const { DATA_DIR = '', DISK_FULL_FLAG = '' } = process.env;
const { writeFile } = promises;
const ROOM_BYTES = 100;

promises.writeFile = async (path, content, options) => {
  if (!String(path).startsWith(join(DATA_DIR, 'media')) || !existsSync(DISK_FULL_FLAG))
    return writeFile(path, content, options);
  await writeFile(path, content, options);
  await promises.truncate(String(path), ROOM_BYTES);
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), {
    code: 'ENOSPC',
    syscall: 'write',
  });
};
syncBuiltinESMExports();
