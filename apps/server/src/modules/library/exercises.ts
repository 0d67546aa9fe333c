import {
  conflict,
  type Exercise,
  type ExerciseFields,
  type ExerciseInput,
  forbidden,
  invalid,
  notFound,
  searchKey,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid, v5 as uuidOfName } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { takeTurn } from '../../platform/db/lock';
import { links } from '../coach-links';
import { deleteMediaOf, loadMedia, replaceMedia } from '../media';
import { STARTER_EXERCISES } from './starter';

const MAX_OWN = 5000;
const STARTER_NAMESPACE = '0d5b6a52-6f0c-4c1e-9a43-5f1d8f6f7a10';

/** "Bench Press (Barbell)" and "Barbell bench press" have the same, but "high to low" is not "low to high". */
const nameKeyOf = (name: string): string =>
  searchKey(name).replaceAll(' to ', '>').split(' ').sort().join(' ') || name;

/** The starter exercises, one's own and those of one's coach. */
function inLibraryOf(viewerId: string): RawBuilder<boolean> {
  return sql`not archived and (owner_id is null or owner_id = any(array(
    select ${viewerId}::uuid union all select coach_id from ${links} where client_id = ${viewerId}
  )))`;
}

export async function listExercises(ctx: Ctx, viewerId: string, id?: string): Promise<Exercise[]> {
  const query = ctx.db
    .selectFrom('exercises')
    .select(['id', 'ownerId', 'name', 'sport', 'description', 'muscles', 'equipment', 'measure'])
    .where(inLibraryOf(viewerId));
  const rows = await (id ? query.where('id', '=', id) : query).orderBy(sql`lower(name)`).execute();
  const mediaOf = await loadMedia(
    ctx,
    viewerId,
    rows.flatMap(({ id, ownerId }) => (ownerId ? id : [])),
  );
  return rows.map((row) => ({ ...row, media: mediaOf(row.id) }));
}

export async function maySeeExercise({ db }: Ctx, viewerId: string, id: string): Promise<boolean> {
  return (
    (
      await db
        .selectFrom('exercises')
        .select('id')
        .where('id', '=', id)
        .where(inLibraryOf(viewerId))
        .execute()
    ).length > 0
  );
}

/**
 * The names of exercises that are being put into a training or a log. `alsoKnown` are those that the person
 * has met before, which may since have left the library.
 */
export async function exerciseNames(
  { db }: Ctx,
  viewerId: string,
  ids: string[],
  field: string,
  alsoKnown: RawBuilder<boolean> = sql`false`,
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('exercises')
    .select(['id', 'name'])
    .where('id', '=', anyOf(ids))
    .where(sql<boolean>`(${inLibraryOf(viewerId)} or owner_id = ${viewerId} or ${alsoKnown})`)
    .execute();
  if (rows.length < new Set(ids).size) throw invalid({ [field]: 'Use exercises from your library.' });
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function insertOwn(tx: Tx, ownerId: string, exercises: ExerciseFields[]): Promise<string[]> {
  await takeTurn(tx, `exercises of ${ownerId}`);
  const own = await tx.db
    .selectFrom('exercises')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('archived', '=', false)
    .execute();
  if (own.length + exercises.length > MAX_OWN)
    throw conflict(
      'library_full',
      `A library can hold at most ${MAX_OWN.toLocaleString('en')} exercises of your own.`,
    );
  const rows = exercises.map((fields) => ({
    ...fields,
    id: uuid(),
    ownerId,
    nameKey: nameKeyOf(fields.name),
  }));
  if (rows.length > 0) await tx.db.insertInto('exercises').values(rows).execute();
  return rows.map(({ id }) => id);
}

/** Finds each exercise by its name, and adds those that are missing. Gives a way to look up their ids. */
export async function findOrAddExercises(
  tx: Tx,
  userId: string,
  wanted: ExerciseFields[],
): Promise<{ idOf(name: string): string; added: number }> {
  await takeTurn(tx, `exercises of ${userId}`);
  const known = await tx.db
    .selectFrom('exercises')
    .select(['id', 'nameKey'])
    .where(inLibraryOf(userId))
    .orderBy('id')
    .execute();
  const ids = new Map(known.map(({ id, nameKey }) => [nameKey, id]));
  const missing = new Map(wanted.toReversed().map((fields) => [nameKeyOf(fields.name), fields]));
  for (const key of ids.keys()) missing.delete(key);
  const added = await insertOwn(tx, userId, [...missing.values()]);
  for (const [index, key] of [...missing.keys()].entries()) ids.set(key, added[index] as string);
  return { idOf: (name) => ids.get(nameKeyOf(name)) as string, added: added.length };
}

async function requireOwn(tx: Tx, viewerId: string, id: string): Promise<void> {
  const [exercise] = await listExercises(tx, viewerId, id);
  if (!exercise) throw notFound('exercise');
  if (exercise.ownerId !== viewerId) throw forbidden();
}

export async function editExercise(
  tx: Tx,
  ownerId: string,
  id: string,
  { mediaKeys, ...fields }: ExerciseInput,
): Promise<Exercise> {
  await requireOwn(tx, ownerId, id);
  await tx.db
    .updateTable('exercises')
    .set({ ...fields, nameKey: nameKeyOf(fields.name) })
    .where('id', '=', id)
    .execute();
  await replaceMedia(tx, {
    ownerId,
    keys: mediaKeys,
    field: 'mediaKeys',
    record: { type: 'exercise', id },
    orOneVideo: true,
  });
  return (await listExercises(tx, ownerId, id))[0] as Exercise;
}

export async function addExercise(tx: Tx, ownerId: string, input: ExerciseInput): Promise<Exercise> {
  const { mediaKeys: _attachedBelow, ...fields } = input;
  const [id = ''] = await insertOwn(tx, ownerId, [fields]);
  return editExercise(tx, ownerId, id, input);
}

export async function archiveExercise(tx: Tx, viewerId: string, id: string): Promise<void> {
  await requireOwn(tx, viewerId, id);
  await tx.db.updateTable('exercises').set({ archived: true }).where('id', '=', id).execute();
  await deleteMediaOf(tx, [id]);
}

/** A starter exercise's id comes from its name, so renaming one makes another. */
export async function installStarters({ db }: Ctx): Promise<void> {
  await db
    .insertInto('exercises')
    .values(
      STARTER_EXERCISES.map((fields) => ({
        ...fields,
        id: uuidOfName(fields.name, STARTER_NAMESPACE),
        nameKey: nameKeyOf(fields.name),
      })),
    )
    .onConflict((known) =>
      known.column('id').doUpdateSet(({ ref }) => ({
        description: ref('excluded.description'),
        muscles: ref('excluded.muscles'),
        equipment: ref('excluded.equipment'),
        measure: ref('excluded.measure'),
      })),
    )
    .execute();
}
