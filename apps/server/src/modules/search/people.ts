import { type PersonToFollow, type Suggestion, searchKey } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { hasWordsStarting } from '../../platform/db/words';
import { directory, followeesOf, myFollow, presentPerson, sportsOf, visibleTo } from '../accounts';
import { playedWith } from '../events';

const RESULTS = 20;
const NEWEST = sql.lit(1000);

/** With nothing typed, it gives people whom the viewer follows. */
export async function searchPeople(ctx: Ctx, viewerId: string, q: string): Promise<PersonToFollow[]> {
  const followed = sql<boolean>`person.id in ${followeesOf(viewerId)}`;
  const rows = await ctx.db
    .selectFrom(directory)
    .select(['id', 'displayName', 'avatarKey', myFollow(viewerId, 'person.id').as('myFollow')])
    .where(searchKey(q) ? hasWordsStarting(q) : followed)
    .where('id', '<>', viewerId)
    .where(visibleTo(viewerId, 'person.id'))
    .orderBy(followed, 'desc')
    .orderBy(sql`length(search_key)`)
    .orderBy('id')
    .limit(RESULTS)
    .execute();
  return rows.map((row) => ({ ...presentPerson(ctx, row), myFollow: row.myFollow }));
}

/** People from one's events first, then new members. Nobody's home plays a part. */
export async function suggestPeople(ctx: Ctx, viewerId: string): Promise<Suggestion[]> {
  const sports = await sportsOf(ctx, viewerId);
  const strangers = ctx.db
    .selectFrom(directory)
    .select(['person.id', 'displayName', 'avatarKey', 'sports'])
    .where('person.id', '<>', viewerId)
    .where(myFollow(viewerId, 'person.id'), 'is', null)
    .where(visibleTo(viewerId, 'person.id'))
    .orderBy('person.id', 'desc')
    .limit(RESULTS);
  const met = await strangers
    .innerJoin(playedWith(viewerId).as('met'), 'met.id', 'person.id')
    .select('title')
    .execute();
  // Only the newest members are looked through, and those who share a sport come first.
  const newest = ctx.db.selectFrom(directory).select('id').orderBy('id', 'desc').limit(NEWEST);
  const alike = await strangers
    .innerJoin(newest.as('newest'), 'newest.id', 'person.id')
    .clearOrderBy()
    .orderBy(sql`sports && ${sports}`, 'desc')
    .orderBy('person.id', 'desc')
    .execute();
  return [
    ...met,
    ...alike
      .filter(({ id }) => !met.some((person) => person.id === id))
      .map((row) => ({ ...row, title: null })),
  ]
    .slice(0, RESULTS)
    .map((row) => ({
      ...presentPerson(ctx, row),
      myFollow: null,
      sharedEvent: row.title,
      sharedSport: sports.find((sport) => row.sports.includes(sport)) ?? null,
    }));
}
