import type { CoachFields, CoachPin, CoachProfile } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { MapLayer } from '../../platform/map-layer';
import { people, presentPerson, visibleTo } from '../accounts';
import { holdsPlan, requirePlan } from '../billing';

/** Others see a coach only while the plan runs. */
const shownTo = (ctx: Ctx, viewerId: string): RawBuilder<boolean> =>
  sql`${visibleTo(viewerId, 'coachProfiles.userId')} and ${holdsPlan(ctx, 'pro', 'coachProfiles.userId')}`;

export async function loadCoaches(ctx: Ctx, viewerId: string, ids: string[]): Promise<CoachProfile[]> {
  const rows = await ctx.db
    .selectFrom('coachProfiles')
    .innerJoin(people('person'), 'person.id', 'userId')
    .select([
      'id',
      'displayName',
      'avatarKey',
      'headline',
      'about',
      'specialities',
      'sports',
      'lat',
      'lng',
      'placeName',
    ])
    .where('userId', '=', anyOf(ids))
    .where(sql<boolean>`(user_id = ${viewerId} or ${shownTo(ctx, viewerId)})`)
    .execute();
  return rows.map((row) => ({ ...row, person: presentPerson(ctx, row) }));
}

export async function saveCoachProfile(tx: Tx, userId: string, fields: CoachFields): Promise<CoachProfile> {
  await requirePlan(tx, userId, 'pro', 'write');
  await tx.db
    .insertInto('coachProfiles')
    .values({ ...fields, userId })
    .onConflict((known) => known.column('userId').doUpdateSet(fields))
    .execute();
  return (await loadCoaches(tx, userId, [userId]))[0] as CoachProfile;
}

export async function deleteCoachProfile({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('coachProfiles').where('userId', '=', userId).execute();
}

export const coachLayer: MapLayer<CoachPin> = {
  candidates: (ctx, viewerId, { sports }) =>
    ctx.db
      .selectFrom('coachProfiles')
      .select(['userId as id', 'lat', 'lng', 'cell', sql<Date | null>`null::timestamptz`.as('startsAt')])
      .where(shownTo(ctx, viewerId))
      .$if(sports !== undefined, (query) => query.where(sql<boolean>`sports && ${sports}`)),
  load: loadCoaches,
};
