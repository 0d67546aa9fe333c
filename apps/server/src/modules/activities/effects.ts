import type { Tx } from '../../platform/context';

/** What follows from an activity in modules above this one. The person's activities are locked. */
export interface ActivityEffects {
  /** A counted activity changed in time, sport, length or recordings. `isNew` when a recording of it has just arrived. */
  onChange(tx: Tx, userId: string, activity: { id: string; startedAt: Date }, isNew: boolean): Promise<void>;
  /** `heirId` is another recording of the outing, which has taken its place. */
  beforeRemove(tx: Tx, userId: string, id: string, heirId: string | undefined): Promise<void>;
}
