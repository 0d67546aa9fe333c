import { sql } from 'kysely';
import type { Tx } from '../../../platform/context';
import { roster } from '../../clubs';

/** Outsiders who have a place keep sight of a session that is taken off the map. */
export async function keepTasters({ db }: Tx, eventId: string): Promise<void> {
  await sql`
    insert into event_link_holders (user_id, event_id, link_event_id)
    select p.user_id, events.id, events.id from events join event_participants p on p.event_id = events.id
    where events.id = ${eventId} and p.status <> 'left' and p.user_id is not null and not exists (
      select from ${roster} where entry.club_id = events.club_id and entry.user_id = p.user_id and entry.status = 'active')
    on conflict do nothing`.execute(db);
}
