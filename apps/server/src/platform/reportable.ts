import type { Ctx, Tx } from './context';

/** What a module offers so that its records can be reported and moderated. */
export interface Reportable {
  /** Its author and its words, if it exists and the reporter may see it. */
  inspect(ctx: Ctx, reporterId: string, id: string): Promise<{ authorId: string; text: string } | undefined>;
  /** Does nothing when it is already gone. */
  remove(tx: Tx, id: string): Promise<void>;
  /** For what enough reports hide until a moderator decides. True when that changed anything. */
  setHidden?(tx: Tx, id: string, hidden: boolean): Promise<boolean>;
  /** For a record that tells its own people of a report and of the decision. */
  record?(tx: Tx, id: string, event: 'reported' | 'reviewed', note: string): Promise<void>;
}
