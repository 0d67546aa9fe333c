import {
  ApiError,
  contract,
  IMPORT_LIMITS,
  type Imported,
  type ImportOutcome,
  SPORT_NAMES,
  type Sport,
} from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { refreshed } from '@/data/reads';
import { useSession } from '@/data/session';
import { refreshTraining } from '@/data/training';
import { postFile } from '@/data/upload';
import type { Document } from '@/platform/documents';
import { inTurn } from '@/platform/locks/queue';
import { messageOf } from '@/ui/error-message';
import { importSummary } from '@/ui/import-report';

const { imports } = contract;

export interface Upload {
  id: string;
  file: Document;
  /** For a file that names no sport. */
  sport: Sport | undefined;
  /** It is imported in the background, and keeps a result for each of its files. */
  isArchive: boolean;
  /** `failed` is worth trying again, `undated` needs a start, and `unitless` its units. */
  state: 'waiting' | 'sending' | 'failed' | 'undated' | 'unitless' | ImportOutcome;
  share: number;
  message?: string;
  activityId?: string | undefined;
}

/** The files chosen since the app was opened. They go on being sent after their screen is left. */
export const useUploads = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

function change(id: string, changes: Partial<Upload> | undefined): void {
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.flatMap((upload) =>
      upload.id !== id ? upload : changes ? { ...upload, ...changes } : [],
    ),
  }));
}

function resultOf({ items, duplicates: [copy], refused }: Imported): Partial<Upload> {
  const problems = refused.map(({ name, message }) => `${name}: ${message}`);
  const sports = [...new Set(items.map(({ sport }) => SPORT_NAMES[sport]))].join(', ');
  if (items[0])
    return { state: 'imported', activityId: items[0].id, message: [sports, ...problems].join('\n') };
  if (problems.length > 0) return { state: 'refused', message: problems.join('\n') };
  return { state: copy?.duplicateOf === copy?.id ? 'known' : 'duplicate', activityId: copy?.id, message: '' };
}

export interface Given {
  startedAt?: string;
  units?: 'metric' | 'imperial';
  durationSec?: number | undefined;
}

async function send({ id, file, sport, isArchive }: Upload, given: Given): Promise<void> {
  const limit = IMPORT_LIMITS[isArchive ? 'archive' : 'file'];
  if ((file.size ?? 0) > limit * 1024 * 1024)
    throw new ApiError(413, 'too_large', `This file is larger than ${limit} MB.`);
  change(id, { state: 'sending', share: 0, message: '' });
  const query = { filename: file.name.slice(0, 300), sport, ...given };
  const onProgress = (share: number): void => change(id, { share });
  if (/\.csv$/i.test(file.name)) {
    const report = await postFile(contract.workouts.import, { query: given }, file, onProgress);
    const lines = [
      importSummary(report, 'workout'),
      ...report.problems.slice(0, 10).map(({ line, message }) => `Line ${line}: ${message}`),
    ];
    return change(id, {
      state: report.imported > 0 ? 'imported' : report.known > 0 ? 'known' : 'refused',
      message: lines.join('\n'),
    });
  }
  if (!isArchive) return change(id, resultOf(await postFile(imports.file, { query }, file, onProgress)));
  await postFile(imports.archive, { query }, file, onProgress);
  await refreshed(imports.list);
  change(id, undefined);
}

export function sendUpload(upload: Upload, given: Given = {}): void {
  change(upload.id, { state: 'waiting' });
  void inTurn('imports', async () => {
    // Signing out empties the list, and the next account must not get these files.
    if (!useUploads.getState().uploads.some(({ id }) => id === upload.id)) return;
    await send(upload, given).catch((error: unknown) => {
      const isFinal = error instanceof ApiError && [400, 413].includes(error.status);
      change(upload.id, {
        state: isFinal
          ? error.fields?.startedAt
            ? 'undated'
            : error.fields?.units
              ? 'unitless'
              : 'refused'
          : 'failed',
        message: messageOf(error),
      });
    });
    if (!useUploads.getState().uploads.some(({ state }) => state === 'waiting')) void refreshTraining();
  });
}

const isZip = ({ name }: Document): boolean => /\.zip$/i.test(name);

const FEW_ZIPS = 3;
const ONE_OUTING_BYTES = 1024 * 1024;

export function importFiles(files: Document[], sport: Sport | undefined): void {
  // Garmin Connect hands out each activity as a zip of its own, and only a few archives may run at once.
  const archiveFrom = files.filter(isZip).length > FEW_ZIPS ? ONE_OUTING_BYTES : 0;
  const fresh = files.map(
    (file): Upload => ({
      id: randomUUID(),
      file,
      sport,
      isArchive: isZip(file) && (file.size ?? archiveFrom) >= archiveFrom,
      state: 'waiting',
      share: 0,
    }),
  );
  useUploads.setState(({ uploads }) => ({ uploads: [...fresh, ...uploads] }));
  for (const upload of fresh) sendUpload(upload);
}

useSession.subscribe(({ session }, before) => {
  if (session?.userId !== before.session?.userId) useUploads.setState({ uploads: [] });
});
