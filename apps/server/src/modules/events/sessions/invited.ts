import type { SessionReply } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';

// Fragments about a roster `entry` and a row of `events`.

/** A session is for its team, or without one for the whole club. */
export const isInvited: RawBuilder<boolean> = sql`(entry.club_id = events.club_id and entry.status = 'active'
  and (events.team_id is null or events.team_id = any(entry.team_ids)))`;

export const replyOfSeat = (status: RawBuilder<unknown>): RawBuilder<SessionReply> =>
  sql`case coalesce(${status}, 'none') when 'none' then 'unanswered' when 'joined' then 'going' when 'waitlist' then 'waitlist' else 'not_going' end`;

/** An adult with an account holds a place as themselves, and anyone else by their entry. */
export const replyOfEntry: RawBuilder<SessionReply> = replyOfSeat(sql`(
  select status from event_participants where event_id = events.id and member_id = entry.id
  union all select status from event_participants where event_id = events.id and user_id = entry.user_id and not entry.is_junior
  limit 1
)`);
