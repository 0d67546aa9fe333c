import {
  conflict,
  DECIDE_HOURS,
  type EventDetail,
  HOUR_MS,
  type Hosting,
  invalid,
  notFound,
  type Proposal,
  playersFor,
  SPORT_NAMES,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { visibleTo } from '../accounts';
import { createEvent, getEvent, loadEvents } from '../events';
import { notify, retract } from '../notifications';

const GAME_MINUTES = 90;

/** Someone has to take it on before its decision time. */
const isOpenTo = ({ now }: Ctx, userId: string): RawBuilder<boolean> =>
  sql`(id in (select proposal_id from proposal_members where user_id = ${userId})
    and starts_at > case when event_id is null then ${new Date(now.getTime() + (DECIDE_HOURS + 1) * HOUR_MS)}::timestamptz else ${now} end)`;

export async function listProposals(ctx: Ctx, userId: string): Promise<Proposal[]> {
  const rows = await ctx.db
    .selectFrom('proposals')
    .selectAll()
    .select(
      sql<number>`(select count(*) from proposal_members where proposal_id = proposals.id and ${visibleTo(userId, 'userId')})`.as(
        'peopleCount',
      ),
    )
    .where(isOpenTo(ctx, userId))
    .orderBy('startsAt')
    .execute();
  const events = await loadEvents(
    ctx,
    userId,
    rows.flatMap(({ eventId }) => eventId ?? []),
  );
  return rows
    .filter(({ eventId }) => !eventId || events.get(eventId)?.status === 'scheduled')
    .map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

export async function hostProposal(
  tx: Tx,
  hostId: string,
  id: string,
  { title, ...place }: Hosting,
): Promise<EventDetail> {
  const proposal = await tx.db
    .selectFrom('proposals')
    .selectAll()
    .where('id', '=', id)
    .where(isOpenTo(tx, hostId))
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('proposal'));
  if (proposal.eventId) throw conflict('already_hosted', 'Someone has just taken this on. You are invited.');
  const chosen = [place.lat, place.lng, place.placeName].filter((part) => part !== undefined).length;
  if (chosen !== 3 && (chosen > 0 || !proposal.atVenue))
    throw invalid({ placeName: 'Choose where to play: a name with its lat and lng.' });

  const { sport, level, startsAt, lat, lng, placeName } = proposal;
  const [minimum, capacity] = playersFor(sport);
  const eventId = await createEvent(tx, hostId, {
    lat,
    lng,
    placeName,
    ...place,
    level,
    minimum,
    capacity,
    title: title ?? `${SPORT_NAMES[sport]} game`,
    sports: [sport],
    startsAt: startsAt.toISOString(),
    endsAt: new Date(startsAt.getTime() + GAME_MINUTES * 60_000).toISOString(),
  });
  await tx.db.updateTable('proposals').set({ eventId }).where('id', '=', id).execute();
  const event = await getEvent(tx, hostId, eventId);
  const others = await tx.db
    .selectFrom('proposalMembers')
    .select('userId')
    .where('proposalId', '=', id)
    .where(visibleTo(hostId, 'userId'))
    .execute();
  retract(tx, [id]);
  await notify(
    tx,
    others.map(({ userId }) => ({
      userId,
      kind: 'game_hosted',
      actorId: hostId,
      subject: { id: eventId, title: event.title, startsAt },
    })),
  );
  return event;
}

/** The wish itself rests until the proposed time, so that the same game is not put forward again. */
export async function passOn(tx: Tx, userId: string, proposalId: string): Promise<void> {
  await tx.db
    .deleteFrom('proposalMembers')
    .where((row) => row.and({ proposalId, userId }))
    .execute();
  retract(tx, [proposalId], { userIds: [userId] });
}
