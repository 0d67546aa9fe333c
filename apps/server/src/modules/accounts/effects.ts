import type { HeldPlans } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';

/** What billing knows about an account. */
export interface AccountPlans {
  plansOf(ctx: Ctx, userId: string): Promise<HeldPlans>;
}

/** What higher modules do about a change to an account, in its transaction. */
export interface AccountEffects {
  onBlock(tx: Tx, blockerId: string, blockedId: string): Promise<void>;
  onTimeZone(tx: Tx, userId: string, zone: string): Promise<void>;
  onFollow(
    tx: Tx,
    kind: 'followed' | 'follow_requested' | 'follow_approved',
    actorId: string,
    userId: string,
  ): Promise<void>;
}
