import type { Retries } from './phone';

/** A write with a text of its own, by which a second copy is found. */
export interface Entry {
  id: string;
  text: string;
}

/** What the server acknowledged. Every write is sent until it is answered, so nothing is left in doubt. */
export class Ledger {
  readonly messages: Entry[] = [];
  readonly comments: (Entry & { postId: string; toldId: string | undefined })[] = [];
  readonly activities: Entry[] = [];
  readonly posts: (Entry & { authorId: string; photoKey: string })[] = [];
  readonly listings: (Entry & { units: number })[] = [];
  readonly orders: { id: string; status: string }[] = [];
  /** "<event> <person>" for each who last joined and has not left. */
  readonly places = new Set<string>();
  /** Events that a reply showed with more players than places. */
  readonly seenOverfull: string[] = [];
  readonly retries: Retries = new Map();
  seatChanges = 0;
}
