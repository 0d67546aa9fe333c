import type { MediaRef } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { Media } from '../../platform/db/tables.generated';
import { mediaUrls } from './addresses';

export type MediaRow = Pick<
  Selectable<Media>,
  'key' | 'type' | 'width' | 'height' | 'durationSec' | 'placeholder'
>;

export function presentMedia(
  ctx: Ctx,
  readerId: string,
  { key, type, width, height, durationSec, placeholder }: MediaRow,
): MediaRef {
  const { full, thumb } = mediaUrls(ctx, key, readerId);
  return {
    key,
    type,
    width: width ?? 0,
    height: height ?? 0,
    durationSec,
    placeholder,
    thumbUrl: type === 'image' ? thumb : null,
    url: full,
  };
}

/** The files of the record whose id is in `column`, for loading them in the record's own statement. */
export const mediaJson = (column: string): RawBuilder<MediaRow[] | null> => sql`(
  select json_agg(json_build_object(
    'key', key, 'type', type, 'width', width, 'height', height, 'durationSec', duration_sec, 'placeholder', placeholder
  ) order by position) from media where record_id = ${sql.ref(column)}
)`;

/** The files of these records in their order, at addresses that work for this reader only. */
export async function loadMedia(
  ctx: Ctx,
  readerId: string,
  recordIds: string[],
  only?: 'first',
): Promise<(recordId: string) => MediaRef[]> {
  if (recordIds.length === 0) return () => [];
  const rows = await ctx.db
    .selectFrom('media')
    .selectAll()
    .where('recordId', '=', anyOf(recordIds))
    .$if(only === 'first', (query) => query.where('position', '=', 1))
    .orderBy('position')
    .execute();
  return (recordId) =>
    rows.filter((row) => row.recordId === recordId).map((row) => presentMedia(ctx, readerId, row));
}
