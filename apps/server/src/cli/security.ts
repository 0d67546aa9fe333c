import type { Command } from 'commander';
import { readConfig, SetupError } from '../platform/config';
import { runOperatorCommand } from './operator';

const ACCOUNT = "a verified address, or the account's id";

const REPLACING = `Everyone is signed out. Calendar subscriptions stop until they are added again, the addresses
of files and the handover codes of open orders change, and every server must be restarted.`;

export function addSecurityCommands(program: Command): void {
  const account = program.command('account').description('help with a stolen or locked account');
  account
    .command('sign-out')
    .description("sign out an account's devices")
    .argument('[account]', ACCOUNT)
    .option('--everyone', "sign out every account's")
    .action((name: string | undefined, { everyone }: { everyone?: true }) => {
      if ((name === undefined) === !everyone) throw new SetupError('Name an account, or give --everyone.');
      return runOperatorCommand('signOut', { account: name });
    });
  account
    .command('remove-second-factor')
    .description('turn off two-step sign-in for someone who has lost both app and recovery codes')
    .argument('<account>', ACCOUNT)
    .action((name: string) => runOperatorCommand('removeSecondFactor', name));

  const keys = program.command('keys').description('change the keys that protect secrets and sign tokens');
  const given = (): string[] => readConfig('local', process.env).encryptionKeys;
  keys
    .command('encrypt')
    .description('encrypt every stored secret with the first key of ENCRYPTION_KEY')
    .action(() => runOperatorCommand('encryptSecrets', given()));
  keys
    .command('replace')
    .description('make a new signing key, after a leak or when ENCRYPTION_KEY is lost')
    .option('--yes', 'go ahead')
    .option('--forget-lost', "drop secrets that ENCRYPTION_KEY can't open: their owners need a recovery code")
    .addHelpText('after', `\n${REPLACING}`)
    .action(({ yes, forgetLost }: { yes?: true; forgetLost?: true }) => {
      if (!yes) throw new SetupError(`${REPLACING}\nAdd --yes to go ahead.`);
      return runOperatorCommand('replaceSigningKey', { keys: given(), forgetting: forgetLost === true });
    });
}
