import { Command } from 'commander';
import { SetupError } from '../platform/config';
import { version } from '../platform/package';
import { runOperatorCommand } from './operator';
import { runServer } from './run-server';

const program = new Command('fieldday')
  .description('One app for everyone in sport. Settings are environment variables: see docs/hosting.md.')
  .version(version);

program
  .command('local')
  .description('run a sandbox on this machine, for trying and developing')
  .action(() => runServer('local'));
program
  .command('demo')
  .description('run a sandbox with a fictional community, in its own data folder')
  .action(() => runServer('demo'));
program
  .command('serve')
  .description('run in production (needs PUBLIC_URL)')
  .action(() => runServer('serve'));

const moderator = program.command('moderator').description('choose who reviews reports');
moderator
  .command('add <email>')
  .description('make the account with this verified address a moderator')
  .action((email: string) => runOperatorCommand('addModerator', email));
moderator
  .command('remove <email>')
  .description('take the role away')
  .action((email: string) => runOperatorCommand('removeModerator', email));

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
