import { NOTIFICATION_KINDS, type NotificationKind } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { type Tx, transact } from '../../../platform/context';
import type { Job } from '../../../platform/jobs';
import { type Limit, throttle } from '../../../platform/throttle';
import { roster } from '../../clubs';
import { type Notice, notify } from '../../notifications';
import { isInvited, replyOfEntry } from './invited';
import { queueMails } from './mails';

/** Beyond this many members, the news is spread after the request has been answered. */
const TOLD_AT_ONCE = 500;

/** Each member who hears of something counts. */
const NEWS: Limit = { name: 'notices to members', max: 500_000, minutes: 24 * 60 };

interface News {
  kind: NotificationKind;
  /** Dates of one series. Each person hears once, of the first that concerns them. */
  eventIds: string[];
  actorId?: string | undefined;
  /** By default: everyone who is invited or has a place, tasters included. */
  to?: 'unanswered' | { memberIds: string[] };
}

interface Hearer {
  userId: string | null;
  memberId: string | null;
  id: string;
  title: string;
  startsAt: Date;
  count: number;
}

function audienceOf({ eventIds, to }: News): RawBuilder<unknown> {
  const dates = sql`events.id = any(${eventIds}::uuid[])`;
  const entries = sql`select entry.user_id, entry.id as member_id, events.id, title, starts_at from events join ${roster} on entry.club_id = events.club_id where ${dates}`;
  if (to === 'unanswered') return sql`${entries} and ${isInvited} and ${replyOfEntry} = 'unanswered'`;
  if (to) return sql`${entries} and entry.id = any(${to.memberIds}::uuid[])`;
  return sql`${entries} and ${isInvited} union all
    select coalesce(p.user_id, entry.user_id), p.member_id, events.id, title, starts_at
    from events join event_participants p on p.event_id = events.id left join ${roster} on entry.id = p.member_id
    where ${dates} and p.status in ('joined', 'waitlist')`;
}

async function spread(tx: Tx, news: News): Promise<void> {
  const { kind, actorId } = news;
  const { rows } = await sql<Hearer>`
    select distinct on (user_id, member_id) user_id, member_id, id, title, starts_at, count(*) over (partition by user_id, member_id)
    from (select distinct * from (${audienceOf(news)}) as everyone) as hearers
    order by user_id, member_id, starts_at`.execute(tx.db);
  const notices = new Map<string, Notice>();
  // The club speaks, not a person, so a block between a member and staff hides nothing.
  for (const { userId, count, id, title, startsAt } of rows)
    if (userId && userId !== actorId && !notices.has(userId))
      notices.set(userId, { userId, kind, subject: { id, title, startsAt }, count });
  await notify(tx, [...notices.values()]);
  await queueMails(
    tx,
    rows.flatMap(({ userId, memberId, id, title, count }) =>
      memberId && (!userId || kind === 'reply_due')
        ? {
            eventId: id,
            memberId,
            subject: NOTIFICATION_KINDS[kind].headline({
              name: '',
              title,
              dates: count > 1 ? ` (${count} dates)` : '',
            }),
          }
        : [],
    ),
  );
}

export const spreadNews: Job<News & { ticket: string }> = {
  name: 'spread-session-news',
  run: (ctx, { ticket, ...news }) =>
    transact(ctx, async (tx) => {
      if (await tx.db.deleteFrom('sessionNews').where('id', '=', ticket).returning('id').executeTakeFirst())
        await spread(tx, news);
    }),
};

/** Tells a club's people of its sessions: in the app, and by mail with a reply link where they have no account. */
export async function tellClub(tx: Tx, clubId: string, news: News): Promise<void> {
  if (news.eventIds.length === 0) return;
  const { size } = await tx.db
    .selectFrom(roster)
    .select(({ fn }) => fn.countAll<number>().as('size'))
    .where('clubId', '=', clubId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  if (news.actorId && news.kind !== 'event_cancelled') await throttle(tx, NEWS, clubId, size);
  if (size <= TOLD_AT_ONCE || typeof news.to === 'object') return spread(tx, news);
  const ticket = uuid();
  await tx.db.insertInto('sessionNews').values({ id: ticket }).execute();
  await tx.jobs.enqueue(tx, spreadNews, { ...news, ticket });
}
