import { createReadStream } from 'node:fs';
import { ApiError } from '@fieldday/core';
import { findMalware } from '../../platform/clamd';
import type { Ctx } from '../../platform/context';
import { logSecurity } from '../../platform/log';

/** Only videos need it: they are the one kind of file whose bytes reach other people as they came. */
export async function scanVideo({ config, log }: Ctx, ownerId: string, path: string): Promise<void> {
  if (!config.clamd) return;
  const name = await findMalware(config.clamd, createReadStream(path)).catch((err: unknown) => {
    log.error({ err }, 'virus scan failed');
    throw new ApiError(503, 'scan_failed', "This video couldn't be checked for viruses. Try again later.");
  });
  if (!name) return;
  logSecurity(log, 'malware refused', ownerId, { name });
  throw new ApiError(400, 'malware', 'The virus scanner refused this video.');
}
