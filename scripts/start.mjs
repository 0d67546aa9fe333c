import { prepare } from './prepare.mjs';

prepare();
// The command reads this script's own arguments: `local` or `demo`.
await import('../bin/fieldday.mjs');
