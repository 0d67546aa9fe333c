import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Database and mail errors carry the rows and addresses they failed on, so only these parts are kept. */
function describeError(error: Error & { code?: unknown }): object {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.replace(/[^\s<"']+@[\w-]+\.[\w.-]+/g, '(address)'),
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { err: describeError },
      hooks: {
        // Without a message of its own, an entry would take the error's, unfiltered.
        logMethod(parts, write) {
          write.apply(this, parts.length === 1 && typeof parts[0] === 'object' ? [parts[0], 'error'] : parts);
        },
      },
    },
    destination,
  );
}

type SecurityEvent =
  | 'signed in'
  | 'signed out'
  | 'wrong password'
  | 'wrong code'
  | 'code accepted'
  | 'identity confirmed'
  | 'password changed'
  | 'second factor on'
  | 'second factor off'
  | 'recovery codes replaced'
  | 'exported'
  | 'account deleted'
  | 'malware refused'
  | 'moderated';

/** What an operator needs to trace a stolen account. It names accounts and records by their ids only. */
export function logSecurity(
  log: Log,
  event: SecurityEvent,
  userId: string | undefined,
  details?: Record<string, string | boolean>,
): void {
  log.info({ event, userId, ...details }, 'security');
}
