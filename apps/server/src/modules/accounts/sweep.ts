import { transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { setUpSince } from './second-factor';
import { endLapsedSessions } from './sessions';

export const sweepCredentials: Job<object> = {
  name: 'sweep-expired-credentials',
  schedule: '27 3 * * *',
  async run(ctx) {
    await ctx.db.deleteFrom('oneTimeTokens').where('expiresAt', '<', ctx.now).execute();
    await ctx.db
      .deleteFrom('secondFactors')
      .where('pendingFor', 'is not', null)
      .where('createdAt', '<', setUpSince(ctx.now))
      .execute();
    await transact(ctx, endLapsedSessions);
  },
};
