import type pg from 'pg';

export interface Listening {
  /** Resolves once all that was committed before the call has been heard, or the connection is found lost. */
  caughtUp(): Promise<void>;
  stop(): Promise<void>;
}

/** What differs between a Postgres server and the embedded database. */
export interface Engine {
  pool: pg.Pool;
  /** For state that outlasts a transaction, such as a lock. The pool stays usable meanwhile. */
  session(): Promise<Pick<pg.Pool, 'query'> & { release(): void }>;
  /** `onGap` says that notifications may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<Listening>;
  close(): Promise<void>;
}
