import { HOUR_MS } from '@fieldday/core';
import { sql } from 'kysely';
import { transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { notify } from '../notifications';

const AHEAD_MS = 2 * HOUR_MS;

/** Once for each event, two hours ahead, to those who had their seat by then. A new time brings a new reminder. */
export const remindPlayers: Job<object> = {
  name: 'remind-players',
  schedule: '*/5 * * * *',
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const { rows } = await sql<{ userId: string; id: string; title: string; startsAt: Date }>`
        with due as (
          update events set reminded_at = ${tx.now} where id in (
            select id from events
            where reminded_at is null and cancelled_at is null and starts_at > ${tx.now} and starts_at <= ${new Date(tx.now.getTime() + AHEAD_MS)}
            for no key update skip locked
          ) returning id, title, starts_at
        )
        select user_id, due.* from due join event_participants on event_id = due.id
        where user_id is not null and status in ('host', 'joined') and joined_at < starts_at - ${AHEAD_MS} * interval '1 millisecond'`.execute(
        tx.db,
      );
      await notify(
        tx,
        rows.map(({ userId, ...subject }) => ({ userId, kind: 'event_reminder', subject })),
      );
    }),
};
