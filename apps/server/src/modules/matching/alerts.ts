import { DAY_MS, type Sport } from '@fieldday/core';
import { sql } from 'kysely';
import { type Tx, transact } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { takeTurn } from '../../platform/db/lock';
import type { Job } from '../../platform/jobs';
import { visibleTo } from '../accounts';
import { hasAnswered, publicDates } from '../events';
import { notify } from '../notifications';
import { fits, sportWord } from './fit';

const ALERTS_A_DAY = 3;

/** Each person hears of a series once, by its first date that fits. */
export const alertWishes: Job<{ eventId: string }> = {
  name: 'alert-wishes',
  run: (ctx, { eventId }) =>
    transact(ctx, async (tx) => {
      const dates = await publicDates(tx, eventId);
      await takeTurn(tx, `alerts of ${dates[0]?.seriesId ?? eventId}`);
      for (const event of dates.filter(({ joinedCount, capacity }) => joinedCount < capacity)) {
        const alerted = sql`select from event_asks asked where asked.user_id = wishes.user_id`;
        const { rows } = await sql<{ userId: string; sport: Sport }>`
          with found as (
            select distinct on (user_id) user_id, sport from wishes
            where ${fits(tx, event)} and user_id <> ${event.hostId} and ${visibleTo(event.hostId, 'userId')} and not ${hasAnswered(event.id, 'wishes.userId')}
              and not exists (${alerted} and asked.event_id = ${anyOf(dates.map(({ id }) => id))})
              and not exists (${alerted} and reason is null and at > ${new Date(tx.now.getTime() - DAY_MS)} offset ${sql.lit(ALERTS_A_DAY - 1)})
          ), kept as (insert into event_asks select ${event.id}, user_id, null, ${tx.now} from found)
          select * from found`.execute(tx.db);
        await notify(
          tx,
          rows.map(({ userId, sport }) => ({
            userId,
            kind: 'wish_fits',
            subject: event,
            source: { text: `You wished for ${sportWord(sport)} at this time, this close.` },
          })),
        );
      }
    }),
};

/** For an event that was created, or changed so that it may fit other wishes. */
export const lookForWishes = (tx: Tx, eventId: string): Promise<void> =>
  tx.jobs.enqueue(tx, alertWishes, { eventId });
