import { conflict, type Diet, type DietFields, notFound } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { asJson } from '../../platform/db/json';
import { requirePlan } from '../billing';
import { requireClient } from '../coach-links';
import { notify } from '../notifications';

const MAX_TEMPLATES = 200;

export const DIET_COLUMNS = ['id', 'title', 'notes', 'targets', 'meals'] as const;

function insertDiet(
  { db }: Tx,
  coachId: string,
  linkId: string | null,
  { title, notes, targets, meals }: DietFields,
): Promise<Diet> {
  const ids = new Set<string>();
  const inOrder = meals
    .map((meal) => {
      const id = meal.id && !ids.has(meal.id) ? meal.id : uuid();
      ids.add(id);
      return { ...meal, id };
    })
    .sort((a, b) => a.time.localeCompare(b.time));
  const values = { title, notes, targets: asJson(targets), meals: asJson(inOrder) };
  return db
    .insertInto('diets')
    .values({ ...values, id: uuid(), coachId, linkId })
    .onConflict((known) => known.column('linkId').doUpdateSet(values))
    .returning(DIET_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function setDiet(tx: Tx, coachId: string, clientId: string, fields: DietFields): Promise<Diet> {
  const link = await requireClient(tx, coachId, clientId, 'write');
  const diet = await insertDiet(tx, coachId, link.id, fields);
  await notify(tx, [{ userId: clientId, kind: 'diet_set', actorId: coachId, subject: diet }]);
  return diet;
}

export async function listTemplates(ctx: Ctx, coachId: string): Promise<Diet[]> {
  await requirePlan(ctx, coachId, 'pro', 'read');
  return ctx.db
    .selectFrom('diets')
    .select(DIET_COLUMNS)
    .where('coachId', '=', coachId)
    .where('linkId', 'is', null)
    .orderBy('title')
    .execute();
}

export async function saveTemplate(tx: Tx, coachId: string, fields: DietFields): Promise<Diet> {
  await requirePlan(tx, coachId, 'pro', 'write');
  await tx.db
    .deleteFrom('diets')
    .where('coachId', '=', coachId)
    .where('linkId', 'is', null)
    .where('title', '=', fields.title)
    .execute();
  if ((await listTemplates(tx, coachId)).length >= MAX_TEMPLATES)
    throw conflict('too_many_templates', `You can have at most ${MAX_TEMPLATES} templates.`);
  return insertDiet(tx, coachId, null, fields);
}

export async function deleteDiet(tx: Tx, coachId: string, id: string): Promise<void> {
  await requirePlan(tx, coachId, 'pro', 'write');
  const deleted = await tx.db
    .deleteFrom('diets')
    .where('id', '=', id)
    .where('coachId', '=', coachId)
    .returning('id')
    .execute();
  if (deleted.length === 0) throw notFound('diet');
}
