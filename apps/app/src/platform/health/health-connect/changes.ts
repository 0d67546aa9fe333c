import { getChanges, readRecords } from 'react-native-health-connect';
import { isOwnKey } from '../own-records';
import type { HealthChanges } from '../types';
import { allowedTo } from './access';
import { withinHistory } from './history';
import { readWorkout, type Session } from './workout';

const PAGE_SIZE = 10;

interface Cursor {
  token?: string;
  /** Set until the sessions from before the token have been read. */
  backfill?: { from: string; pageToken?: string };
  /** What was handed over of the token's changes, which may come by the thousand. */
  seen?: string[];
}

interface Page {
  sessions: Session[];
  deletedUuids: string[];
  next: Cursor;
  more: boolean;
}

export async function changes(cursor: string | undefined): Promise<HealthChanges> {
  const readable = await allowedTo('read');
  if (!readable.has('ExerciseSession'))
    return { workouts: [], deletedUuids: [], cursor: cursor ?? '{}', more: false };

  const { sessions, deletedUuids, next, more } = await pageAt(JSON.parse(cursor ?? '{}'));
  const workouts = await Promise.all(
    sessions
      .filter(({ metadata }) => !isOwnKey(metadata?.clientRecordId))
      .map((session) => readWorkout(session, readable)),
  );
  return { workouts, deletedUuids, cursor: JSON.stringify(next), more };
}

function pageAt({ token, backfill, seen = [] }: Cursor): Promise<Page> {
  if (!token) return startOver();
  return backfill ? readHistory(token, backfill.from, backfill.pageToken) : readChanges(token, seen);
}

/** A token covers only what follows it, so it is taken before the history is read. */
async function startOver(): Promise<Page> {
  const { nextChangesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  return withinHistory(new Date(0), (from) => readHistory(nextChangesToken, from.toISOString()));
}

async function readHistory(token: string, from: string, pageToken?: string): Promise<Page> {
  const page = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'after', startTime: from },
    pageSize: PAGE_SIZE,
    pageToken,
  });
  const backfill = page.pageToken ? { from, pageToken: page.pageToken } : undefined;
  return { sessions: page.records, deletedUuids: [], next: { token, backfill }, more: true };
}

async function readChanges(token: string, seen: string[]): Promise<Page> {
  const page = await getChanges({ changesToken: token });
  if (page.changesTokenExpired) return startOver();

  const deletedUuids = page.deletionChanges.map(({ recordId }) => recordId);
  const unseen = page.upsertionChanges
    .flatMap(({ record }): Session[] => (record.recordType === 'ExerciseSession' ? [record] : []))
    .filter((session) => !seen.includes(revisionOf(session)));
  const sessions = unseen.slice(0, PAGE_SIZE);
  if (unseen.length > PAGE_SIZE) {
    const next: Cursor = { token, seen: [...seen, ...sessions.map(revisionOf)] };
    return { sessions, deletedUuids: [], next, more: true };
  }
  return { sessions, deletedUuids, next: { token: page.nextChangesToken }, more: page.hasMore };
}

function revisionOf({ metadata }: Session): string {
  return `${metadata?.id} ${metadata?.lastModifiedTime}`;
}
