import type pg from 'pg';

/** What differs between a Postgres server and the embedded database. */
export interface Engine {
  pool: pg.Pool;
  /** `onGap` says that notifications may have been missed. Resolves to a function that stops listening. */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onGap: () => void,
  ): Promise<() => Promise<void>>;
  close(): Promise<void>;
}
