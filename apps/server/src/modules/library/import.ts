import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { RowsImported } from '@fieldday/core';
import { type Ctx, transact } from '../../platform/context';
import { upTo } from '../../platform/http/bytes';
import { type Limit, throttle } from '../../platform/throttle';
import { readExerciseList } from './exercise-list';
import { findOrAddExercises } from './exercises';

const IMPORTS: Limit = { name: 'imports of exercises', max: 60, minutes: 60 };
const MAX_MEGABYTES = 5;

export async function importExercises(ctx: Ctx, userId: string, body: Readable): Promise<RowsImported> {
  await throttle(ctx, IMPORTS, userId);
  const { exercises, problems } = readExerciseList(
    await buffer(upTo(body, MAX_MEGABYTES, 'A list of exercises')),
  );
  const { added } = await transact(ctx, (tx) => findOrAddExercises(tx, userId, exercises));
  return { imported: added, known: exercises.length - added, problems: problems.slice(0, 100) };
}
