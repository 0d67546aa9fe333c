import type { TargetType } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context';
import type { Reportable } from '../../platform/reportable';
import { reportableProfiles } from '../accounts';
import { reportableMessages } from '../chat';
import { reportableEvents } from '../events';
import { reportableComments, reportablePosts } from '../feed';

export interface Target {
  targetType: TargetType;
  targetId: string;
}

/** A new kind of thing to report is one entry here and one name in the contract. */
export const TARGETS: Record<TargetType, Reportable> = {
  post: reportablePosts,
  comment: reportableComments,
  message: reportableMessages,
  event: reportableEvents,
  user: reportableProfiles,
};

/** Reports that arrive together must count each other, and two moderators must not both decide. */
export async function lockTarget({ db }: Tx, targetId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${targetId}, 0))`.execute(db);
}
