import { conflict, notFound } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import type { CoachLinks } from '../../platform/db/tables.generated';
import { visibleTo } from '../accounts';
import { requirePlan } from '../billing';

export type Link = Omit<Selectable<CoachLinks>, 'endedAt'>;

/** The links that are running, for other modules to join. */
export const links = sql<Link>`(select * from coach_links where ended_at is null)`.as('link');

export function linkOf({ db }: Ctx, clientId: string): Promise<Link | undefined> {
  return db.selectFrom(links).selectAll().where('clientId', '=', clientId).executeTakeFirst();
}

export const coachOf = async (ctx: Ctx, clientId: string): Promise<string | undefined> =>
  (await linkOf(ctx, clientId))?.coachId;

/** A write holds the link until it commits, so that nothing is assigned after the link has ended. */
export function findLink(
  { db }: Ctx,
  coachId: string,
  clientId: string,
  need: 'read' | 'write',
): Promise<Link | undefined> {
  return db
    .selectFrom('coachLinks')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('coachId', '=', coachId)
    .where('endedAt', 'is', null)
    .where(visibleTo(coachId, 'clientId'))
    .$if(need === 'write', (query) => query.forShare())
    .executeTakeFirst();
}

export async function requireClient(
  ctx: Ctx,
  coachId: string,
  clientId: string,
  need: 'read' | 'write',
): Promise<Link> {
  await requirePlan(ctx, coachId, 'pro', need);
  const link = await findLink(ctx, coachId, clientId, need);
  if (!link) throw notFound('client');
  return link;
}

const SUNDAY = 7;

export async function startLink(tx: Tx, coachId: string, clientId: string): Promise<void> {
  const started = await tx.db
    .insertInto('coachLinks')
    .values({ id: uuid(), coachId, clientId, checkInWeekday: SUNDAY, startedAt: tx.now })
    .onConflict((taken) => taken.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!started)
    throw conflict('has_coach', 'You have a coach already. Leave them first, under Activity, Today.');
}

/** Gives its id, if there was one. */
export async function endLink(tx: Tx, coachId: string, clientId: string): Promise<string | undefined> {
  const ended = await tx.db
    .updateTable('coachLinks')
    .set({ endedAt: tx.now })
    .where('coachId', '=', coachId)
    .where('clientId', '=', clientId)
    .where('endedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return ended?.id;
}

export async function setCheckInDay(
  { db }: Tx,
  linkId: string,
  checkInWeekday: number | null,
): Promise<void> {
  await db.updateTable('coachLinks').set({ checkInWeekday }).where('id', '=', linkId).execute();
}

/** Whether the person in `column` coaches this client, or once did. */
export const wasCoachOf = (clientId: string, column: string): RawBuilder<boolean> =>
  sql`exists (select from coach_links where client_id = ${clientId} and coach_id = ${sql.ref(column)})`;
