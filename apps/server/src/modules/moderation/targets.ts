import type { TargetType } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Reportable } from '../../platform/reportable';
import { reportableProfiles } from '../accounts';
import { reportableMessages } from '../chat';
import { reportableClubs } from '../clubs';
import { deleteCoachProfile, loadCoaches } from '../coaching';
import { reportableEvents } from '../events';
import { reportableComments, reportablePosts } from '../feed';
import { reportableListings, reportableOrders, reportableReviews } from '../market';

export interface Target {
  targetType: TargetType;
  targetId: string;
}

/** A new kind of thing to report is one entry here and one name in the contract. */
export const TARGETS: Record<TargetType, Reportable> = {
  post: reportablePosts,
  comment: reportableComments,
  message: reportableMessages,
  event: reportableEvents,
  club: reportableClubs,
  listing: reportableListings,
  order: reportableOrders,
  review: reportableReviews,
  user: {
    async inspect(ctx, reporterId, id) {
      const [profile, [coach]] = await Promise.all([
        reportableProfiles.inspect(ctx, reporterId, id),
        loadCoaches(ctx, reporterId, [id]),
      ]);
      return (
        profile && {
          ...profile,
          text: [profile.text, coach?.headline, coach?.about].filter(Boolean).join('\n'),
        }
      );
    },
    async remove(tx, id) {
      await reportableProfiles.remove(tx, id);
      await deleteCoachProfile(tx, id);
    },
  },
};

/** Reports that arrive together must count each other, and two moderators must not both decide. */
export const lockTarget = (tx: Tx, targetId: string): Promise<void> => takeTurn(tx, targetId);
