import { join, sep } from 'node:path';
import { prepare } from './prepare.mjs';
import { ROOT } from './run.mjs';

// This is npm's `prepare`, the only script that runs before a git dependency is packed. It also runs after
// every install in a checkout, where nothing is to be built. The two differ in where npm was called.
if (!join(process.env.INIT_CWD ?? ROOT, sep).startsWith(ROOT)) prepare('web', { installed: true });
