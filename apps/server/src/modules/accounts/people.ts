import {
  type LatLng,
  notFound,
  type Page,
  type Person,
  type PersonToFollow,
  type Sport,
  type Topic,
} from '@fieldday/core';
import { type AliasedRawBuilder, type Expression, type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import { pictureUrl, pictureUrlIn } from '../media';
import { openTo, visibleTo } from './visibility';

export interface PersonRow {
  id: string;
  displayName: string;
  avatarKey: string | null;
}

/** What other modules may join to show a person: `.innerJoin(people('host'), 'host.id', 'hostId')`. */
export function people<Alias extends string>(alias: Alias): AliasedRawBuilder<PersonRow, Alias> {
  return sql<PersonRow>`(select user_id as id, display_name, avatar_key from profiles)`.as(alias);
}

/** A row of `people(alias)` as one value, for loading it with the record that it belongs to. */
export const personJson = (ctx: Ctx, alias: string): RawBuilder<Person> =>
  sql`json_build_object('id', ${sql.ref(`${alias}.id`)}, 'displayName', ${sql.ref(`${alias}.displayName`)}, 'avatarUrl', ${pictureUrlIn(ctx, `${alias}.avatarKey`)})`;

export function presentPerson(ctx: Ctx, { id, displayName, avatarKey }: PersonRow): Person {
  return { id, displayName, avatarUrl: pictureUrl(ctx, avatarKey) };
}

const visibleAmong = prepared(({ db }, { viewerId, ids }: { viewerId: string; ids: string[] }) =>
  db
    .selectFrom(people('person'))
    .selectAll()
    .where('id', '=', anyOf(ids))
    .where(visibleTo(viewerId, 'person.id')),
);

/** Those of these people whom the viewer may see. */
export async function loadPeople(ctx: Ctx, viewerId: string, ids: string[]): Promise<Map<string, Person>> {
  if (ids.length === 0) return new Map();
  const rows = await visibleAmong.rows(ctx, { viewerId, ids: [...new Set(ids)] });
  return new Map(rows.map((row) => [row.id, presentPerson(ctx, row)]));
}

/** Qualify `column` with its table. */
export function myFollow(viewerId: string, column: string): RawBuilder<PersonToFollow['myFollow']> {
  return sql`(select case when f.approved then 'following' else 'requested' end from follows f where f.follower_id = ${viewerId} and f.followee_id = ${sql.ref(column)})`;
}

/** One page of the people whose ids a subquery gives, each with whether the viewer follows them. */
export async function listPeople(
  ctx: Ctx,
  viewerId: string,
  ids: Expression<unknown>,
  paging: Paging,
): Promise<Page<PersonToFollow>> {
  const after = readCursor(paging, idCursor);
  let query = ctx.db
    .selectFrom(people('person'))
    .selectAll()
    .select(myFollow(viewerId, 'person.id').as('myFollow'))
    .where(sql<boolean>`person.id in ${ids}`)
    .where(visibleTo(viewerId, 'person.id'));
  if (after) query = query.where('id', '>', after);
  const rows = await query
    .orderBy('id')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ id }) => id,
    (row) => ({ ...presentPerson(ctx, row), myFollow: row.myFollow }),
  );
}

/** What search and suggestions may know of people. A private profile's sports are nobody's business. */
export const directory = sql<PersonRow & { sports: Sport[] }>`(
  select user_id as id, display_name, avatar_key, search_key, case when is_private then '{}' else sports end as sports from profiles
)`.as('person');

/** How to reach people. Only a verified address is mailed anything that they did not ask for. */
export const recipients = sql<{
  id: string;
  mailTo: string | null;
  timeZone: string | null;
  mutedTopics: Topic[] | null;
}>`(
  select id, case when email_verified_at is not null then email end as mail_to, time_zone, muted_topics
  from users left join profiles on user_id = id
)`.as('recipient');

/** Days, weeks and cut-offs are those of each person's own zone. */
export const timeZones = sql<{
  userId: string;
  timeZone: string;
}>`(select user_id, time_zone from profiles)`.as('zone');

export async function timeZoneOf({ db }: Ctx, userId: string): Promise<string> {
  const profile = await db
    .selectFrom('profiles')
    .select('timeZone')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return profile?.timeZone ?? 'utc';
}

export async function sportsOf({ db }: Ctx, userId: string): Promise<Sport[]> {
  return (
    await db.selectFrom('profiles').select('sports').where('userId', '=', userId).executeTakeFirstOrThrow()
  ).sports;
}

/** Whether the viewer may see what this person shares with their followers. Refuses a person whom they may not see at all. */
export async function isOpenTo({ db }: Ctx, viewerId: string, userId: string): Promise<boolean> {
  const { isOpen } = await db
    .selectFrom(people('person'))
    .select(openTo(viewerId, 'person.id').as('isOpen'))
    .where('id', '=', userId)
    .where(visibleTo(viewerId, 'person.id'))
    .executeTakeFirstOrThrow(() => notFound('profile'));
  return isOpen;
}

export const homeOf = ({ db }: Ctx, userId: string): Promise<LatLng> =>
  db
    .selectFrom('profiles')
    .select(['homeLat as lat', 'homeLng as lng'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();

/** Anything granted by address needs that address verified. */
export const verifiedAccounts = sql<{
  id: string;
  email: string;
}>`(select id, email from users where email_verified_at is not null)`.as('account');
