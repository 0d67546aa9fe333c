import type { SessionAnswer } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../../platform/context';
import { type JsonFields, jsonList } from '../../../platform/db/json';
import type { JsonText } from '../../../platform/http/json-text';
import { people, visibleTo } from '../../accounts';
import { holdsRole, roster } from '../../clubs';
import { pictureUrlIn } from '../../media';
import { findEvent } from '../access';
import { isInvited, replyOfSeat } from './invited';
import { clubOfSession } from './replies';

/** In one piece however large the club, since the register needs all of it at a pitch without a signal. */
export async function listAnswers(
  ctx: Ctx,
  viewerId: string,
  eventId: string,
): Promise<JsonText<SessionAnswer[]>> {
  const club = await clubOfSession(ctx, viewerId, await findEvent(ctx, viewerId, eventId));
  const isStaff = holdsRole(club, 'staff');
  const fields: JsonFields<SessionAnswer> = {
    id: 'id',
    name: 'name',
    avatarUrl: pictureUrlIn(ctx, 'avatarKey'),
    kind: 'kind',
    reply: 'reply',
    present: 'present',
    emergency: 'emergency',
  };
  const seats = sql`(select member_id, user_id, status from event_participants where event_id = ${eventId})`;
  return jsonList(
    ctx,
    fields,
    sql`from (
      select entry.id, entry.name, case when entry.is_junior then 'junior' else 'member' end as kind, ${replyOfSeat(sql`coalesce(held.status, own.status)`)} as reply,
        case when ${isStaff} then present end as present, case when ${isStaff} and entry.status = 'active' then entry.emergency end as emergency,
        (select avatar_key from ${people('person')} where person.id = entry.user_id and not entry.is_junior),
        entry.user_id, entry.status = 'active' as active, ${isInvited} as invited, entry.search_key
      from events join ${roster} on entry.club_id = ${club.id}
      left join ${seats} as held on held.member_id = entry.id
      left join ${seats} as own on own.user_id = entry.user_id and not entry.is_junior
      left join session_marks mark on mark.event_id = ${eventId} and mark.member_id = entry.id
      where events.id = ${eventId}
      union all
      select person.id, display_name, 'taster', ${replyOfSeat(sql`p.status`)}, null, null, avatar_key, person.id, true, true, null
      from ${seats} as p join ${people('person')} on person.id = p.user_id
      where p.status <> 'left' and not exists (
        select from ${roster} where entry.club_id = ${club.id} and entry.user_id = p.user_id and not entry.is_junior and entry.status = 'active')
    ) as answer
    where (invited or present is not null or (active and reply in ('going', 'waitlist')))
      and (${isStaff} or ((kind <> 'junior' or user_id = ${viewerId}) and ${visibleTo(viewerId, 'userId')}))
    order by search_key, id`,
  );
}
