import { PLAN_NAMES, type Plan } from '@fieldday/core';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { SetupError } from '../platform/config';
import { version } from '../platform/package';
import { addBackupCommands } from './backup';
import { runDoctor } from './doctor';
import { runOperatorCommand } from './operator';
import { runServer } from './run-server';
import { addSecurityCommands } from './security';
import { addVenueCommands } from './venues';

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

const MAX_GRANT_DAYS = 36_500;

function wholeDays(text: string): number {
  const days = Number(text);
  if (!Number.isInteger(days) || days < 1 || days > MAX_GRANT_DAYS)
    throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_GRANT_DAYS}.`);
  return days;
}

const plans = program.command('plan').description('give plans without a store');
const planCommand = (name: string): Command =>
  plans
    .command(name)
    .argument('<account>', "a verified address, or the account's id")
    .addArgument(new Argument('<plan>').choices(Object.keys(PLAN_NAMES)));
planCommand('grant')
  .description('give an account a plan, in place of an earlier grant')
  .option('--days <days>', 'how long it runs from now', wholeDays, 365)
  .action((account: string, plan: Plan, { days }: { days: number }) =>
    runOperatorCommand('grantPlan', { account, plan, days }),
  );
planCommand('revoke')
  .description('end a granted plan now')
  .action((account: string, plan: Plan) => runOperatorCommand('revokePlan', { account, plan }));

addSecurityCommands(program);
addVenueCommands(program);
addBackupCommands(program);
program
  .command('doctor')
  .description('check the settings and the services that they name, changing nothing')
  .action(runDoctor);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
