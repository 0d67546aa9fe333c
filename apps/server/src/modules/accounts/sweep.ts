import type { Job } from '../../platform/jobs';
import { idleSince } from './sessions';

export const sweepCredentials: Job<object> = {
  name: 'sweep-expired-credentials',
  schedule: '27 3 * * *',
  async run({ db, now }) {
    await db.deleteFrom('oneTimeTokens').where('expiresAt', '<', now).execute();
    await db.deleteFrom('sessions').where('lastSeenAt', '<', idleSince(now)).execute();
  },
};
