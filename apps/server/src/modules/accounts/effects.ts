import type { Tx } from '../../platform/context';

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
