import {
  ApiError,
  type ClubBadge,
  conflict,
  type EventFacts,
  HOUR_MS,
  MAX_REPLY_HOURS,
  type MailedReply,
  notFound,
} from '@fieldday/core';
import { sql } from 'kysely';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import type { Job } from '../../../platform/jobs';
import { digest } from '../../../platform/signer';
import { type Limit, throttle } from '../../../platform/throttle';
import {
  badgeOf,
  type Entry,
  findClub,
  holdsRole,
  requireRole,
  requireRunning,
  roster,
  type Standing,
  setWantsMail,
} from '../../clubs';
import { type EventRow, findEvent, lockEvent, requireScheduled } from '../access';
import { factsJson } from '../queries';
import { decline, holderOf, requireRepliesOpen, takePlace } from '../seats';
import { replyDeadline } from './details';
import { isInvited, replyOfEntry } from './invited';
import { addressOfEntry, mailsWithEntries } from './mails';
import { tellClub } from './news';

const REMINDERS: Limit = { name: 'reminders for this session', max: 3, minutes: 24 * 60 };
const REPLIES: Limit = { name: 'replies', max: 60, minutes: 60 };
const REMIND_AHEAD_HOURS = 24;

export async function clubOfSession(ctx: Ctx, viewerId: string, { clubId }: EventRow): Promise<Standing> {
  if (!clubId) throw notFound('session');
  return requireRole(await findClub(ctx, viewerId, clubId), 'member');
}

/** After the deadline one can still drop out, since the coach would rather know. */
async function setReply(
  tx: Tx,
  event: EventRow,
  entry: Entry,
  going: boolean,
  byStaff: boolean,
): Promise<void> {
  requireScheduled(event, tx.now);
  await throttle(tx, REPLIES, `${event.id} ${entry.id}`);
  if (!going) return decline(tx, event.id, holderOf(entry));
  await takePlace(tx, event, holderOf(entry), () => byStaff || requireRepliesOpen(event, tx.now));
}

export async function replyFor(
  tx: Tx,
  viewerId: string,
  eventId: string,
  memberId: string,
  going: boolean,
): Promise<void> {
  const event = await lockEvent(tx, viewerId, eventId);
  const club = await clubOfSession(tx, viewerId, event);
  const entry = await tx.db
    .selectFrom(roster)
    .select(['id', 'userId', 'isJunior'])
    .where('id', '=', memberId)
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!entry) throw notFound('member');
  if (entry.userId !== viewerId) requireRunning(requireRole(club, 'staff'));
  await setReply(tx, event, entry, going, holdsRole(club, 'staff'));
}

export async function remindUnanswered(tx: Tx, viewerId: string, eventId: string): Promise<number> {
  const event = await findEvent(tx, viewerId, eventId);
  const club = requireRunning(requireRole(await clubOfSession(tx, viewerId, event), 'staff'));
  requireScheduled(event, tx.now);
  if ((replyDeadline(event) ?? event.startsAt) <= tx.now)
    throw conflict('replies_closed', 'It is too late to ask for replies.');
  await throttle(tx, REMINDERS, eventId);
  await tellClub(tx, club.id, {
    kind: 'reply_due',
    eventIds: [eventId],
    actorId: viewerId,
    to: 'unanswered',
  });
  const { rows } = await sql<{ count: number }>`
    select count(*) from events join ${roster} on ${isInvited} where events.id = ${eventId} and ${replyOfEntry} = 'unanswered'`.execute(
    tx.db,
  );
  return rows[0]?.count ?? 0;
}

/** Once for each session, a day before its deadline or else its start, unless it was only added since. */
export const chaseReplies: Job<object> = {
  name: 'chase-replies',
  schedule: '*/10 * * * *',
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const deadline = sql`starts_at - coalesce(reply_hours, 0) * interval '1 hour'`;
      const due = sql`${deadline} - ${REMIND_AHEAD_HOURS} * interval '1 hour'`;
      const horizon = new Date(tx.now.getTime() + (MAX_REPLY_HOURS + REMIND_AHEAD_HOURS) * HOUR_MS);
      const { rows } = await sql<{ id: string; clubId: string }>`
        update events set chased_at = ${tx.now} where id in (
          select id from events
          where club_id is not null and chased_at is null and cancelled_at is null and starts_at between ${tx.now} and ${horizon}
            and ${due} between created_at and ${tx.now} and ${deadline} > ${tx.now}
          for no key update skip locked
        ) returning id, club_id`.execute(tx.db);
      for (const { id, clubId } of rows)
        await tellClub(tx, clubId, { kind: 'reply_due', eventIds: [id], to: 'unanswered' });
    }),
};

type Mailed = EventRow &
  Pick<MailedReply, 'name' | 'reply'> &
  Omit<Entry, 'id'> & { memberId: string; wantsMail: boolean; club: ClubBadge; facts: EventFacts };

async function findMailed(ctx: Ctx, token: string): Promise<Mailed> {
  const { rows } = await sql<Mailed>`
    select events.*, entry.id as member_id, entry.user_id, entry.is_junior, entry.name, entry.wants_mail, ${replyOfEntry} as reply, ${badgeOf(ctx, 'events.clubId')} as club, ${factsJson(ctx)} as facts
    from ${mailsWithEntries}
    where token_digest = ${digest(token)} and sent_to in (${addressOfEntry}, entry.email)`.execute(ctx.db);
  if (!rows[0])
    throw new ApiError(404, 'not_found', 'This link no longer works. Ask the club for a new one.');
  return rows[0];
}

export async function getMailedReply(ctx: Ctx, token: string): Promise<MailedReply> {
  const row = await findMailed(ctx, token);
  return {
    clubName: row.club.name,
    name: row.name,
    event: { ...row.facts, description: row.description },
    reply: row.reply,
    replyBy: replyDeadline(row)?.toISOString() ?? null,
    wantsMail: row.userId ? null : row.wantsMail,
  };
}

export async function replyByMail(
  tx: Tx,
  token: string,
  { going, wantsMail }: { going?: boolean | undefined; wantsMail?: boolean | undefined },
): Promise<void> {
  const { id, memberId } = await findMailed(tx, token);
  if (wantsMail !== undefined) await setWantsMail(tx, memberId, wantsMail);
  if (going === undefined) return;
  await tx.db.selectFrom('events').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const event = await findMailed(tx, token);
  await setReply(tx, event, { ...event, id: memberId }, going, false);
}
