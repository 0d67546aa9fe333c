import {
  ASKED_FOR_A_SEAT,
  ASKS_A_WEEK,
  type AskReason,
  conflict,
  DAY_MS,
  decisionTime,
  eventStatus,
  type Gap,
  shortBy,
} from '@fieldday/core';
import { sql } from 'kysely';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Job } from '../../platform/jobs';
import { type Limit, throttle } from '../../platform/throttle';
import { recipients, visibleTo } from '../accounts';
import {
  type EventRow,
  findEvent,
  hasAnswered,
  letIn,
  lockAnyEvent,
  lockEvent,
  regularsOf,
  requireOrganiser,
  requireScheduled,
} from '../events';
import { notify } from '../notifications';
import { fits } from './fit';

const TURNS: AskReason[] = ['waitlist', 'played', 'club', 'wish'];

const WHY: Record<AskReason, string> = {
  waitlist: 'You were on the waitlist for one of their games.',
  played: 'You have played with them before.',
  club: "You're in the same club.",
  wish: 'It fits your wish.',
};

const MAX_ASKED = 120;
const MAX_A_ROUND = 30;
const ROUND_MS = { least: 5 * 60_000, most: 60 * 60_000 };
const FILLS: Limit = { name: 'calls for players', max: 30, minutes: 24 * 60 };

const lastCall = (event: EventRow): Date =>
  event.minimum !== null && !event.decidedAt ? decisionTime(event) : event.startsAt;

async function askedFor({ db }: Ctx, eventId: string): Promise<Gap['asked']> {
  const { rows } = await sql<Gap['asked'][number]>`
    select reason, count(*) from event_asks where event_id = ${eventId} and reason is not null group by reason order by array_position(${TURNS}::text[], reason)`.execute(
    db,
  );
  return rows;
}

/** Those whose turn is next: one reason at a time, and within it whoever came most often. */
async function nextInTurn(
  tx: Tx,
  event: EventRow,
  most: number,
): Promise<{ userId: string; reason: AskReason }[]> {
  const asked = sql`select from event_asks asked where asked.user_id = candidate.user_id and asked.reason is not null`;
  const wishing =
    event.visibility === 'public'
      ? sql`union all select user_id, 'wish', 0 from wishes where ${fits(tx, event)}`
      : sql``;
  const { rows } = await sql<{ userId: string; reason: AskReason }>`
    select user_id, reason from (
      select distinct on (user_id) user_id, reason, array_position(${TURNS}::text[], reason) as turn, times
      from (select * from ${regularsOf(tx, event)} as regulars ${wishing}) as everyone order by user_id, turn
    ) as candidate
    where user_id <> ${event.hostId} and ${visibleTo(event.hostId, 'userId')} and not ${hasAnswered(event.id, 'candidate.userId')}
      and not exists (${asked} and asked.event_id = ${event.id})
      and not exists (${asked} and asked.at > ${new Date(tx.now.getTime() - 7 * DAY_MS)} offset ${sql.lit(ASKS_A_WEEK - 1)})
      and not exists (select from ${recipients} where recipient.id = user_id and 'invitations' = any(muted_topics))
    order by turn, times desc, md5(user_id::text || ${event.id}) limit ${most}`.execute(tx.db);
  return rows.filter(({ reason }) => reason === rows[0]?.reason);
}

/** Asks the next few for a locked event, and ends the call when nobody is needed or left. */
async function askRound(tx: Tx, event: EventRow): Promise<void> {
  // Two events must not both take someone's last ask of the week.
  await takeTurn(tx, 'asks');
  const left = lastCall(event).getTime() - tx.now.getTime();
  const room = MAX_ASKED - (await askedFor(tx, event.id)).reduce((sum, { count }) => sum + count, 0);
  const most =
    left > 0 && eventStatus(event, tx.now) === 'scheduled'
      ? Math.min(room, MAX_A_ROUND, ASKED_FOR_A_SEAT * shortBy(event))
      : 0;
  const people = most > 0 ? await nextInTurn(tx, event, most) : [];
  await tx.db.deleteFrom('gapFills').where('eventId', '=', event.id).execute();
  if (people.length === 0) return;
  const wait = Math.min(ROUND_MS.most, Math.max(ROUND_MS.least, left / 8));
  await tx.db
    .insertInto('gapFills')
    .values({ eventId: event.id, nextAt: new Date(tx.now.getTime() + wait) })
    .execute();
  await tx.db
    .insertInto('eventAsks')
    .values(people.map((person) => ({ ...person, eventId: event.id, at: tx.now })))
    .execute();
  await letIn(
    tx,
    event,
    people.map(({ userId }) => userId),
  );
  await notify(
    tx,
    people.map(({ userId, reason }) => ({
      userId,
      kind: 'seat_offered',
      actorId: event.clubId ? undefined : event.hostId,
      subject: event,
      source: { text: WHY[reason] },
    })),
  );
}

async function isAsking({ db }: Ctx, eventId: string): Promise<boolean> {
  return (
    (await db.selectFrom('gapFills').select('eventId').where('eventId', '=', eventId).executeTakeFirst()) !==
    undefined
  );
}

export async function getGap(ctx: Ctx, viewerId: string, eventId: string): Promise<Gap> {
  await requireOrganiser(ctx, await findEvent(ctx, viewerId, eventId), viewerId, 'stop');
  return { asking: await isAsking(ctx, eventId), asked: await askedFor(ctx, eventId) };
}

export async function fillGap(tx: Tx, viewerId: string, eventId: string): Promise<Gap> {
  const event = await lockEvent(tx, viewerId, eventId);
  await requireOrganiser(tx, event, viewerId, 'change');
  requireScheduled(event, tx.now);
  if (shortBy(event) === 0) throw conflict('not_short', 'It has enough players.');
  if (!(await isAsking(tx, eventId))) {
    await throttle(tx, FILLS, viewerId);
    await askRound(tx, event);
  }
  return getGap(tx, viewerId, eventId);
}

export async function stopFilling(tx: Tx, viewerId: string, eventId: string): Promise<Gap> {
  await requireOrganiser(tx, await lockEvent(tx, viewerId, eventId), viewerId, 'stop');
  await tx.db.deleteFrom('gapFills').where('eventId', '=', eventId).execute();
  return getGap(tx, viewerId, eventId);
}

export const fillGaps: Job<object> = {
  name: 'fill-gaps',
  schedule: '* * * * *',
  async run(ctx) {
    const due = ({ db, now }: Ctx) => db.selectFrom('gapFills').select('eventId').where('nextAt', '<=', now);
    for (const { eventId } of await due(ctx).execute()) {
      await transact(ctx, async (tx) => {
        const event = await lockAnyEvent(tx, eventId);
        if (event && (await due(tx).where('eventId', '=', eventId).executeTakeFirst()))
          await askRound(tx, event);
      });
    }
  },
};
