import type pg from 'pg';

/** What differs between a Postgres server and the embedded database. */
export interface Engine {
  pool: pg.Pool;
  /** For state that outlasts a transaction, such as a lock. The pool stays usable meanwhile. */
  session(): Promise<Pick<pg.Pool, 'query'> & { release(): void }>;
  /** `onGap` says that notifications may have been missed. Resolves to a function that stops listening. */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onGap: () => void,
  ): Promise<() => Promise<void>>;
  close(): Promise<void>;
}
