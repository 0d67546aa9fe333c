import { shortBy } from '@fieldday/core';
import { sql } from 'kysely';
import { type Tx, transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { notify } from '../notifications';
import type { EventRow } from './access';
import { announce } from './announce';
import { linkDates } from './series';

async function decide(tx: Tx, event: EventRow): Promise<void> {
  const isOn = shortBy(event) === 0;
  const kind = isOn ? 'event_on' : 'event_called_off';
  const calledOff = { cancelledAt: tx.now, revision: event.revision + 1 };
  await tx.db
    .updateTable('events')
    .set({ decidedAt: tx.now, ...(!isOn && calledOff) })
    .where('id', '=', event.id)
    .execute();
  await announce(tx, kind, [event]);
  if (!event.clubId) await notify(tx, [{ userId: event.hostId, kind, subject: event }]);
  if (event.seriesId && !isOn) await linkDates(tx, event.seriesId);
}

/** An event that has started is left alone, should this have been unable to run in time. */
export const decideEvents: Job<object> = {
  name: 'decide-events',
  schedule: '* * * * *',
  async run(ctx) {
    const isDue = sql<boolean>`minimum is not null and decided_at is null and cancelled_at is null
      and starts_at > ${ctx.now} and starts_at - decide_hours * interval '1 hour' <= ${ctx.now}`;
    for (const { id } of await ctx.db.selectFrom('events').select('id').where(isDue).execute()) {
      await transact(ctx, async (tx) => {
        const event = await tx.db
          .selectFrom('events')
          .selectAll()
          .where('id', '=', id)
          .where(isDue)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (event) await decide(tx, event);
      });
    }
  },
};
