import { ApiError } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { attachment } from '../../platform/http/downloads';
import type { FileReply, Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import type { ExportedFile, PersonalData } from '../../platform/module';
import { type Limit, throttle } from '../../platform/throttle';
import { holderOfSession } from '../accounts';
import { zipOf } from './zip';

const EXPORTS: Limit = { name: 'exports', max: 10, minutes: 60 };
const LINK_MS = 5 * 60_000;
const PURPOSE = 'export';

/** A browser's download cannot send a token, and the zip may be too large to pass through the app. */
export async function exportLink(ctx: Ctx, { id, sessionId }: Viewer): Promise<{ url: string }> {
  await throttle(ctx, { ...EXPORTS, name: 'export links' }, id);
  const claim = `${sessionId}.${ctx.now.getTime() + LINK_MS}`;
  return { url: `${ctx.config.publicUrl}/exports/${claim}.${ctx.signer.sign(PURPOSE, claim)}` };
}

export async function exportZip(ctx: Ctx, holders: PersonalData[], token: string): Promise<FileReply> {
  const [sessionId = '', expires, signature = ''] = token.split('.');
  const valid =
    ctx.signer.verify(PURPOSE, `${sessionId}.${expires}`, signature) && Number(expires) >= ctx.now.getTime();
  const userId = valid && (await holderOfSession(ctx, sessionId));
  if (!userId) throw new ApiError(403, 'address_expired', 'This address is wrong or has expired.');
  await throttle(ctx, EXPORTS, userId);
  logSecurity(ctx.log, 'exported', userId);

  const data = { exportedAt: ctx.now };
  for (const holder of holders) Object.assign(data, await holder.export(ctx, userId));
  async function* files(ownerId: string): AsyncGenerator<ExportedFile> {
    yield { name: 'fieldday.json', content: JSON.stringify(data, null, 2) };
    for (const holder of holders) yield* holder.files?.(ctx, ownerId) ?? [];
  }
  return attachment('fieldday.zip', zipOf(files(userId)));
}
