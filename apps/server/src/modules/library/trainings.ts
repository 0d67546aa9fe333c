import {
  conflict,
  invalid,
  notFound,
  type Prescription,
  type Training,
  type TrainingFields,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { asJson } from '../../platform/db/json';
import { requirePlan } from '../billing';
import { exerciseNames } from './exercises';

const MAX_TRAININGS = 2000;

/** What higher modules do about a training, in the same transaction. */
export interface TrainingEffects {
  onEdit(tx: Tx, training: Training, before: Training): Promise<void>;
  /** May refuse. */
  beforeDelete(tx: Tx, training: Training): Promise<void>;
}

export function listTrainings({ db }: Ctx, coachId: string): Promise<Training[]> {
  return db
    .selectFrom('trainings')
    .selectAll()
    .where('coachId', '=', coachId)
    .orderBy('title')
    .orderBy('id')
    .execute();
}

/** Holds them until the transaction ends, so that a copy is never taken from under an edit. */
export async function ownTrainings(
  { db }: Tx,
  coachId: string,
  ids: string[],
  field: string,
): Promise<Map<string, Training>> {
  const rows = await db
    .selectFrom('trainings')
    .selectAll()
    .where('coachId', '=', coachId)
    .where('id', '=', anyOf(ids))
    .forShare()
    .execute();
  if (rows.length < new Set(ids).size) throw invalid({ [field]: 'Use trainings of your own.' });
  return new Map(rows.map((training) => [training.id, training]));
}

/** An exercise of the coach's own coach stays usable where it is in use, also once it has left their library. */
async function prescribe(tx: Tx, coachId: string, { items }: TrainingFields): Promise<Prescription[]> {
  const names = await exerciseNames(
    tx,
    coachId,
    items.map(({ exerciseId }) => exerciseId),
    'items',
    sql`exists (select from trainings where coach_id = ${coachId} and strpos(items::text, exercises.id::text) > 0)`,
  );
  const unset = { reps: null, repsMax: null, loadKg: null, durationSec: null, distanceM: null, effort: null };
  return items.map((item, index) => ({
    ...unset,
    ...item,
    name: names.get(item.exerciseId) ?? '',
    superset: item.superset && index < items.length - 1,
  })) as Prescription[];
}

export async function addTraining(tx: Tx, coachId: string, fields: TrainingFields): Promise<Training> {
  await requirePlan(tx, coachId, 'pro', 'write');
  const all = await tx.db.selectFrom('trainings').select('id').where('coachId', '=', coachId).execute();
  if (all.length >= MAX_TRAININGS)
    throw conflict(
      'too_many_trainings',
      `You can have at most ${MAX_TRAININGS.toLocaleString('en')} trainings.`,
    );
  const training = { ...fields, id: uuid(), coachId, items: await prescribe(tx, coachId, fields) };
  await tx.db
    .insertInto('trainings')
    .values({ ...training, items: asJson(training.items) })
    .execute();
  return training;
}

async function lockTraining(tx: Tx, coachId: string, id: string): Promise<Training> {
  const training = await tx.db
    .selectFrom('trainings')
    .selectAll()
    .where('id', '=', id)
    .where('coachId', '=', coachId)
    .forUpdate()
    .executeTakeFirst();
  if (!training) throw notFound('training');
  await requirePlan(tx, coachId, 'pro', 'write');
  return training;
}

export async function editTraining(
  tx: Tx,
  coachId: string,
  id: string,
  fields: TrainingFields,
  effects: TrainingEffects,
): Promise<Training> {
  const before = await lockTraining(tx, coachId, id);
  const training = { ...fields, id, coachId, items: await prescribe(tx, coachId, fields) };
  await tx.db
    .updateTable('trainings')
    .set({ ...fields, items: asJson(training.items) })
    .where('id', '=', id)
    .execute();
  await effects.onEdit(tx, training, before);
  return training;
}

export async function deleteTraining(
  tx: Tx,
  coachId: string,
  id: string,
  effects: TrainingEffects,
): Promise<void> {
  await effects.beforeDelete(tx, await lockTraining(tx, coachId, id));
  await tx.db.deleteFrom('trainings').where('id', '=', id).execute();
}
