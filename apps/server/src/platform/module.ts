import type { Readable } from 'node:stream';
import type { ClientMessage } from '@fieldday/core';
import type { Ctx, Tx } from './context';
import type { DB } from './db/tables.generated';
import type { Endpoint } from './http/endpoint';
import type { Job } from './jobs';

/** `name` is the server's own, never a person's text. */
export interface ExportedFile {
  name: string;
  content: string | Readable;
}

/** What a module stores about a person. Every table with a foreign key to `users` has one claimant. */
export interface PersonalData {
  tables: (keyof DB)[];
  export(ctx: Ctx, userId: string): Promise<Record<string, unknown>>;
  files?(ctx: Ctx, userId: string): AsyncIterable<ExportedFile>;
  erase(tx: Tx, userId: string): Promise<void>;
}

export interface Module {
  endpoints: Endpoint[];
  jobs?: Job<object>[];
  personalData?: PersonalData;
  /** Hears every message that a signed-in socket sends. */
  onSocketMessage?(ctx: Ctx, viewerId: string, message: ClientMessage): Promise<void>;
  /** Runs at each start, after the migrations. */
  prepare?(ctx: Ctx): Promise<void>;
}
