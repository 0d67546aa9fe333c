import type { Tx } from '../../platform/context';

export interface Entry {
  id: string;
  userId: string | null;
  isJunior: boolean;
}

/** What higher modules do when a club changes. The club is locked. */
export interface ClubEffects {
  /** These entries are no longer members. */
  onLeave(tx: Tx, clubId: string, entries: Entry[]): Promise<void>;
  /** What was recorded for the entry `fromId` now belongs to `to`, which may be the same entry with an account. */
  onClaim(tx: Tx, clubId: string, fromId: string, to: Entry): Promise<void>;
  onHandOver(tx: Tx, clubId: string, ownerId: string): Promise<void>;
  beforeDeleteTeam(tx: Tx, teamId: string): Promise<void>;
  beforeDelete(tx: Tx, clubId: string): Promise<void>;
}
