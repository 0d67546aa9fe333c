import { z } from 'zod';
import { activity, activityFigures } from './activities';
import { byId, instant, listOf, paging, sport, time } from './fields';
import { route } from './route';

/** In megabytes. `file` is one activity file, as sent and as unpacked. */
export const IMPORT_LIMITS = { file: 50, archive: 4096 };

const about = {
  filename: z.string().max(300).default(''),
  sport: sport.optional().describe('For files that name no sport'),
};

const duplicate = activity.extend({
  duplicateOf: z
    .string()
    .describe('The activity that counts. It is its own id when the same recording was there already'),
});

const outcome = z.enum(['imported', 'duplicate', 'known', 'refused']);

const fileResult = z.object({
  id: z.string(),
  name: z.string(),
  /** `duplicate` is another recording of an outing, and `known` the same recording again or a watch's daily log. */
  outcome,
  message: z.string(),
  activityId: z.string().nullable(),
});

const archiveImport = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: time,
  status: z.enum(['running', 'finished', 'failed']),
  error: z.string().nullable(),
  total: z.int(),
  counts: z.object({ imported: z.int(), duplicate: z.int(), known: z.int(), refused: z.int() }),
});

const imported = z.object({
  items: z.array(activity),
  duplicates: z.array(duplicate),
  /** Of a zip, the files that could not be read, and the activities whose photos did not fit. */
  refused: z.array(z.object({ name: z.string(), message: z.string() })),
});

export type ImportOutcome = z.output<typeof outcome>;
export type FileResult = z.output<typeof fileResult>;
export type ArchiveImport = z.output<typeof archiveImport>;
export type ImportStatus = ArchiveImport['status'];
export type Imported = z.output<typeof imported>;

export const imports = {
  file: route({
    method: 'POST',
    path: '/activities/import',
    summary: 'Import a FIT, GPX or TCX file, plain or gzipped, or a small zip of them',
    access: 'member',
    query: z.object({
      ...about,
      startedAt: instant.optional().describe('For a file that has no real date'),
      durationSec: activityFigures.durationSec.optional().describe('For a file that has no times'),
    }),
    body: 'bytes',
    reply: imported,
  }),
  archive: route({
    method: 'POST',
    path: '/activity-imports',
    summary: 'Import a zip of any size, such as a Strava or Garmin export, in the background',
    access: 'member',
    query: z.object(about),
    body: 'bytes',
    reply: archiveImport,
  }),
  list: route({
    method: 'GET',
    path: '/activity-imports',
    summary: "The progress of one's recent archive imports, newest first",
    access: 'member',
    reply: listOf(archiveImport),
  }),
  results: route({
    method: 'GET',
    path: '/activity-imports/:id/files',
    summary: "What became of each of an archive's files",
    access: 'member',
    params: byId,
    query: z.object({ ...paging, outcome: outcome.optional() }),
    reply: listOf(fileResult),
  }),
};
