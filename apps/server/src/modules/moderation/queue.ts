import type { Decision, Page, Person, Reported, TargetType } from '@fieldday/core';
import { sql } from 'kysely';
import { NIL as FIRST_UUID, MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { idCursor, type Paging, pageOf, readCursor, timeCursor } from '../../platform/db/paging';
import { isSuspended, people, presentPerson } from '../accounts';
import { loadDisputes } from '../market';
import { ANYONE, loadMedia } from '../media';

/** A moderator sees authors whatever the blocks, or an author could hide by blocking them. */
async function loadAnyone(ctx: Ctx, ids: (string | null)[]): Promise<(id: string | null) => Person | null> {
  const rows = await ctx.db
    .selectFrom(people('person'))
    .selectAll()
    .where('id', '=', anyOf(ids.flatMap((id) => id ?? [])))
    .execute();
  const byId = new Map<string | null, Person>(rows.map((row) => [row.id, presentPerson(ctx, row)]));
  return (id) => byId.get(id) ?? null;
}

interface OpenCase extends Pick<Reported, 'id' | 'excerpt' | 'reasons' | 'reportCount'> {
  targetType: TargetType;
  authorId: string;
  first: Date;
}

export async function listQueue(ctx: Ctx, paging: Paging): Promise<Page<Reported>> {
  const [time, id] = readCursor(paging, timeCursor) ?? [new Date(0), FIRST_UUID];
  const { rows } = await sql<OpenCase>`
    select target_id as id, target_type, author_id, min(created_at) as first, count(*) as report_count,
      (array_agg(excerpt order by created_at desc))[1] as excerpt, (array_agg(distinct reason))[1:10] as reasons
    from reports where not settled group by target_id, target_type, author_id
    having (min(created_at), target_id) > (${time}, ${id})
    order by first, target_id limit ${paging.limit + 1}`.execute(ctx.db);
  const disputes = await loadDisputes(
    ctx,
    rows.flatMap((row) => (row.targetType === 'order' ? row.id : [])),
  );
  const disputeOf = (row: OpenCase) => (row.targetType === 'order' ? disputes.get(row.id) : undefined);
  const picturedBy = (row: OpenCase): string => disputeOf(row)?.listingId ?? row.id;
  const personOf = await loadAnyone(
    ctx,
    rows.flatMap((row) => [row.authorId, disputeOf(row)?.buyerId ?? null]),
  );
  const mediaOf = await loadMedia(ctx, ANYONE, rows.map(picturedBy));
  return pageOf(
    rows,
    paging,
    (row) => [row.first, row.id],
    (row) => {
      const dispute = disputeOf(row);
      return {
        ...row,
        author: personOf(row.authorId),
        media: mediaOf(picturedBy(row)),
        order: dispute ? { ...dispute, buyer: personOf(dispute.buyerId) } : null,
        firstReportedAt: row.first.toISOString(),
      };
    },
  );
}

export async function listDecisions(ctx: Ctx, paging: Paging): Promise<Page<Decision>> {
  const rows = await ctx.db
    .selectFrom('decisions')
    .select([
      'id',
      'targetType',
      'action',
      'authorId',
      'moderatorId',
      'excerpt',
      'note',
      'createdAt',
      isSuspended('decisions.authorId').as('authorSuspended'),
    ])
    .where('id', '<', readCursor(paging, idCursor) ?? LAST_UUID)
    .orderBy('id', 'desc')
    .limit(paging.limit + 1)
    .execute();
  const personOf = await loadAnyone(
    ctx,
    rows.flatMap(({ authorId, moderatorId }) => [authorId, moderatorId]),
  );
  return pageOf(
    rows,
    paging,
    ({ id }) => id,
    ({ authorId, moderatorId, createdAt, ...row }) => ({
      ...row,
      author: personOf(authorId),
      moderatorName: personOf(moderatorId)?.displayName ?? null,
      createdAt: createdAt.toISOString(),
    }),
  );
}
