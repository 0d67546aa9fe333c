import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, readConfig } from '../../platform/config';
import { WEB_APP_DIR } from '../../platform/package';
import { unprotectedSettings } from '../../platform/tls-config';
import { dataChecks } from './data';
import { type Check, ok, problem, runChecks, warning } from './finding';
import { serviceChecks } from './services';

export function checksFor(environment: NodeJS.ProcessEnv): Check[] {
  let config: Config;
  try {
    config = readConfig('local', environment);
  } catch (error) {
    return (error as Error).message.split('\n').map((line) => ['Settings', async () => problem(line)]);
  }
  const { operator, contact } = config.legal;
  return [
    [
      'Settings',
      async () =>
        operator && contact
          ? ok('Valid.')
          : warning('Valid, but the contact page needs OPERATOR_NAME and CONTACT_EMAIL.'),
    ],
    [
      'Encryption',
      async () => {
        const unprotected = unprotectedSettings(environment, environment.PGSSLMODE);
        if (unprotected.length > 0)
          return warning(`"fieldday serve" won't start. ${unprotected.join('. ')}.`);
        return config.encryptionKeys.length > 0
          ? ok('ENCRYPTION_KEY is set. Keep a copy: backups leave it out.')
          : warning('Without ENCRYPTION_KEY, the signing key and second factors are stored in the clear.');
      },
    ],
    [
      'Web app',
      async () =>
        existsSync(join(WEB_APP_DIR, 'index.html'))
          ? ok('Built.')
          : warning('Not built. Run "npm run build".'),
    ],
    ...dataChecks(config),
    ...serviceChecks(config, environment),
  ];
}

export async function runDoctor(): Promise<void> {
  const findings = await runChecks(checksFor(process.env));
  const lines = findings.map(
    ({ level, subject, text }) => `${level.padEnd(9)}${subject.padEnd(15)}${text}\n`,
  );
  // A service that never answered may still hold a connection open.
  process.stdout.write(lines.join(''), () =>
    process.exit(findings.some(({ level }) => level === 'problem') ? 1 : 0),
  );
}
