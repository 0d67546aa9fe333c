import {
  type Assignment,
  addDays,
  conflict,
  invalid,
  notFound,
  type PlanSlot,
  type Programme,
  type ProgrammeFields,
  type Training,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { asJson } from '../../platform/db/json';
import { type Limit, throttle } from '../../platform/throttle';
import { scheduleTrainings } from '../activities';
import { requirePlan } from '../billing';
import { athleteFor } from '../coach-links';
import { ownTrainings } from '../library';
import { notify } from '../notifications';

const MAX_PROGRAMMES = 500;
const ASSIGNED: Limit = { name: 'assigned sessions', max: 100_000, minutes: 24 * 60 };

const trainingIds = ({ weeks }: Pick<Programme, 'weeks'>): string[] =>
  weeks.flatMap(({ days }) => days.flat());

export function listProgrammes({ db }: Ctx, coachId: string): Promise<Programme[]> {
  return db
    .selectFrom('programmes')
    .select(['id', 'title', 'description', 'weeks'])
    .where('coachId', '=', coachId)
    .orderBy('title')
    .orderBy('id')
    .execute();
}

export async function ownProgramme(tx: Tx, coachId: string, id: string): Promise<Programme> {
  const programme = await tx.db
    .selectFrom('programmes')
    .selectAll()
    .where('id', '=', id)
    .where('coachId', '=', coachId)
    .executeTakeFirst();
  if (!programme) throw notFound('programme');
  return programme;
}

/** Without an id, it is a new one. */
export async function saveProgramme(
  tx: Tx,
  coachId: string,
  fields: ProgrammeFields,
  known?: string,
): Promise<Programme> {
  await requirePlan(tx, coachId, 'pro', 'write');
  if (known) await ownProgramme(tx, coachId, known);
  else if ((await listProgrammes(tx, coachId)).length >= MAX_PROGRAMMES)
    throw conflict('too_many_programmes', `You can have at most ${MAX_PROGRAMMES} programmes.`);
  if (trainingIds(fields).length === 0) throw invalid({ weeks: 'Put a training on at least one day.' });
  await ownTrainings(tx, coachId, trainingIds(fields), 'weeks');
  const [id, values] = [known ?? uuid(), { ...fields, weeks: asJson(fields.weeks) }];
  await tx.db
    .insertInto('programmes')
    .values({ ...values, id, coachId })
    .onConflict((same) => same.column('id').doUpdateSet(values))
    .execute();
  return { ...fields, id };
}

export async function deleteProgramme(tx: Tx, coachId: string, id: string): Promise<void> {
  await requirePlan(tx, coachId, 'pro', 'write');
  await ownProgramme(tx, coachId, id);
  await tx.db.deleteFrom('programmes').where('id', '=', id).execute();
}

export async function refuseIfInProgramme({ db }: Tx, { id, coachId }: Training): Promise<void> {
  const user = await db
    .selectFrom('programmes')
    .select('title')
    .where('coachId', '=', coachId)
    .where(sql<boolean>`strpos(weeks::text, ${id}) > 0`)
    .executeTakeFirst();
  if (user) throw conflict('training_in_use', `Take it out of the programme “${user.title}” first.`);
}

export async function slotsOf(
  tx: Tx,
  coachId: string,
  programme: Programme,
  startDate: string,
): Promise<PlanSlot[]> {
  const trainings = await ownTrainings(tx, coachId, trainingIds(programme), 'weeks');
  return programme.weeks.flatMap(({ loadPercent, days }, week) =>
    days.flatMap((ids, day) =>
      ids.map((id) => ({
        day: addDays(startDate, 7 * week + day),
        training: trainings.get(id) as Training,
        loadPercent,
      })),
    ),
  );
}

/** For all of the clients, or for none. */
export async function assignProgramme(
  tx: Tx,
  coachId: string,
  id: string,
  { userIds, startDate }: Assignment,
): Promise<{ sessions: number; clients: number }> {
  await requirePlan(tx, coachId, 'pro', 'write');
  const programme = await ownProgramme(tx, coachId, id);
  const slots = await slotsOf(tx, coachId, programme, startDate);
  await throttle(tx, ASSIGNED, coachId, slots.length * userIds.length);
  let sessions = 0;
  const reached: string[] = [];
  for (const userId of userIds) {
    await athleteFor(tx, coachId, userId, 'write');
    const added = await scheduleTrainings(tx, userId, userId === coachId ? null : coachId, slots);
    if (added > 0) reached.push(userId);
    sessions += added;
  }
  if (sessions === 0)
    throw invalid({ startDate: 'From this day, all of its sessions are past or planned already.' });
  await notify(
    tx,
    reached.map((userId) => ({ userId, kind: 'programme_assigned', actorId: coachId, subject: programme })),
  );
  return { sessions, clients: reached.length };
}
