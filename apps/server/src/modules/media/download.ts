import { notFound } from '@fieldday/core';
import parseRange from 'range-parser';
import type { Ctx } from '../../platform/context';
import type { FileReply } from '../../platform/http/endpoint';
import { ANYONE, fileKey, type Size } from './addresses';

export type RecordType = 'post' | 'message' | 'activity' | 'exercise' | 'check_in' | 'listing';

/** For each kind of record that holds files: may this person see that record now? */
export type MediaGuards = Record<
  RecordType,
  (ctx: Ctx, viewerId: string, recordId: string) => Promise<boolean>
>;

/** Meant for one reader, so no copy stays in a browser that someone else may use next. */
const UNCACHED: (string | null)[] = ['message', 'check_in'] satisfies RecordType[];

interface Request {
  key: string;
  size: Size;
  /** Absent for an address without a signature, which opens only avatars and logos. */
  reader: string | undefined;
  range: string | undefined;
}

export async function download(
  ctx: Ctx,
  guards: MediaGuards,
  { key, size, reader, range }: Request,
): Promise<FileReply> {
  const row = await ctx.db
    .selectFrom('media')
    .select(['type', 'ownerId', 'attached', 'recordType', 'recordId'])
    .where('key', '=', key)
    .executeTakeFirst();
  const allowed =
    row &&
    (reader === undefined
      ? row.attached && !row.recordType
      : reader === ANYONE ||
        reader === row.ownerId ||
        (row.recordId && (await guards[row.recordType as RecordType](ctx, reader, row.recordId))));
  const length = allowed && (await ctx.storage.size(fileKey(key, size)));
  if (!row || !length) throw notFound('file');

  const ranges = range ? parseRange(length, range, { combine: true }) : undefined;
  if (ranges === -1) return { status: 416, content: '', headers: { 'content-range': `bytes */${length}` } };
  const part = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = part ?? { start: 0, end: length - 1 };
  return {
    status: part ? 206 : 200,
    content: ctx.storage.read(fileKey(key, size), { start, end }),
    headers: {
      'content-type': row.type === 'video' ? 'video/mp4' : 'image/jpeg',
      'content-length': end - start + 1,
      'accept-ranges': 'bytes',
      'cache-control': UNCACHED.includes(row.recordType) ? 'no-store' : 'private, max-age=86400, immutable',
      ...(part && { 'content-range': `bytes ${start}-${end}/${length}` }),
    },
  };
}
