import {
  type CalendarFeed,
  contract,
  DAY_MS,
  type FeedScope,
  invalid,
  notFound,
  pathOf,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import type { CalendarEntry } from '../../platform/icalendar';
import { CALENDAR_WORKER } from '../../platform/package';
import { randomToken } from '../../platform/signer';
import { type Limit, throttle } from '../../platform/throttle';
import { workerPool } from '../../platform/workers';
import { isSuspended } from '../accounts';
import { plannedEntries } from '../activities';
import { badgeOf, clubsOf, findClub, requireRole } from '../clubs';
import { clubEntries, ownEntries } from '../events';
import { findTeam } from './teams';
import type * as Tasks from './worker';

const PURPOSE = 'calendar feed';
const KEY_BYTES = 16;
const DAYS_BACK = 90;
const MAX_ENTRIES = 2000;

const NEW_FEEDS: Limit = { name: 'new calendar addresses', max: 100, minutes: 24 * 60 };
const READS: Limit = { name: 'reads of this calendar', max: 120, minutes: 60 };

/** A pool of its own, so that no feed waits for a slow fixture file. */
const inWorker = workerPool<typeof Tasks>(CALENDAR_WORKER, 256);

const writeFeed = ({ now, config }: Ctx, entries: CalendarEntry[], name: string): Promise<string> =>
  inWorker('writeCalendar', { name, entries, now, publicUrl: config.publicUrl });

export async function listFeeds(ctx: Ctx, userId: string): Promise<CalendarFeed[]> {
  const rows = await ctx.db
    .selectFrom('calendarFeeds')
    .select(['id', 'clubId', 'teamId', 'key', 'lastReadAt'])
    .select([
      badgeOf(ctx, 'calendarFeeds.clubId').as('club'),
      sql<boolean>`club_id is not null and club_id not in ${clubsOf(userId)}`.as('paused'),
    ])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map(({ key, club, lastReadAt, ...feed }) => {
    const token = `${key}.${ctx.signer.sign(PURPOSE, key)}`;
    return {
      ...feed,
      clubName: club?.name ?? null,
      url: ctx.config.publicUrl + pathOf(contract.calendars.feedFile, { params: { token } }),
      lastReadAt: lastReadAt?.toISOString() ?? null,
    };
  });
}

/** It is a way of reading, so it outlasts the club's plan. */
export async function makeFeed(tx: Tx, userId: string, scope: FeedScope): Promise<CalendarFeed> {
  const { clubId = null, teamId = null } = scope;
  if (teamId && !clubId) throw invalid({ clubId: "Name the team's club." });
  if (clubId) requireRole(await findClub(tx, userId, clubId), 'member');
  if (clubId && teamId) await findTeam(tx, userId, clubId, teamId);
  await throttle(tx, NEW_FEEDS, userId);
  await tx.db
    .insertInto('calendarFeeds')
    .values({ id: uuid(), userId, clubId, teamId, key: randomToken(KEY_BYTES), createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const feed = (await listFeeds(tx, userId)).find((own) => own.clubId === clubId && own.teamId === teamId);
  if (!feed) throw notFound('calendar');
  return feed;
}

export async function revokeFeed({ db }: Tx, userId: string, id: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('id', '=', id).where('userId', '=', userId).execute();
}

export async function feedFile(ctx: Ctx, token: string): Promise<string> {
  const [, key = '', signature = ''] = token.match(/^([^.]+)\.(.+)$/) ?? [];
  const feed =
    ctx.signer.verify(PURPOSE, key, signature) &&
    (await ctx.db
      .updateTable('calendarFeeds')
      .set({ lastReadAt: ctx.now })
      .where('key', '=', key)
      .where(sql<boolean>`not ${isSuspended('calendarFeeds.userId')}`)
      .returningAll()
      .executeTakeFirst());
  if (!feed) throw notFound('calendar');
  await throttle(ctx, READS, feed.id);

  const { userId, clubId, teamId } = feed;
  const reach = { since: new Date(ctx.now.getTime() - DAYS_BACK * DAY_MS), limit: MAX_ENTRIES };
  if (!clubId) {
    const entries = [
      ...(await ownEntries(ctx, userId, reach)),
      ...(await plannedEntries(ctx, userId, reach)),
    ];
    return writeFeed(ctx, entries, 'Fieldday');
  }
  const club = await findClub(ctx, userId, clubId);
  // A calendar app keeps its last copy through an error, but clears it for an empty file.
  if (!club.role) return writeFeed(ctx, [], club.name);
  const name = teamId ? `${(await findTeam(ctx, userId, clubId, teamId)).name} · ${club.name}` : club.name;
  return writeFeed(ctx, await clubEntries(ctx, userId, { clubId, teamId }, reach), name);
}
