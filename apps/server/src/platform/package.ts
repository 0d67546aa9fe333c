import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

export const { version } = require('#package') as { version: string };

/** Finds a file in the same place from the sources and from the bundle. */
export const locate = (specifier: string): string => require.resolve(specifier);

export const WEB_APP_DIR = join(dirname(locate('#package')), '../app/dist');
