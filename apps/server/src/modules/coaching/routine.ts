import {
  ADHERENCE_DAYS,
  addDays,
  type ClientRoutine,
  conflict,
  dayIn,
  invalid,
  notFound,
  type Routine,
  type Task,
  type TaskFields,
} from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { timeZoneOf } from '../accounts';
import { type Link, linkOf, links, requireClient } from '../coach-links';
import { notify, retract } from '../notifications';
import { DIET_COLUMNS } from './diets';

const MAX_TASKS = 500;
const TASK_COLUMNS = ['id', 'title', 'dueDate', 'weekdays', 'startDate'] as const;

export async function getRoutine(
  { db, now }: Ctx,
  { id: linkId, coachId, clientId, checkInWeekday }: Link,
): Promise<Routine> {
  const tasks = await db
    .selectFrom('tasks')
    .select(TASK_COLUMNS)
    .where('linkId', '=', linkId)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
  const oneOffs = tasks.flatMap(({ id, dueDate }) => (dueDate ? id : []));
  const [diet = null, ticks, checkIn] = await Promise.all([
    db.selectFrom('diets').select(DIET_COLUMNS).where('linkId', '=', linkId).executeTakeFirst(),
    db
      .selectFrom('ticks')
      .select(['itemId as id', 'day'])
      .where('linkId', '=', linkId)
      .where((tick) =>
        tick('day', '>=', addDays(dayIn('utc', now), -ADHERENCE_DAYS)).or('itemId', '=', anyOf(oneOffs)),
      )
      .execute(),
    db
      .selectFrom('checkIns')
      .select('day')
      .where('userId', '=', clientId)
      .where('coachId', '=', coachId)
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  return { diet, tasks, ticks, checkInWeekday, lastCheckIn: checkIn?.day ?? null };
}

export async function getClientRoutine(ctx: Ctx, coachId: string, clientId: string): Promise<ClientRoutine> {
  const routine = await getRoutine(ctx, await requireClient(ctx, coachId, clientId, 'read'));
  return { ...routine, today: dayIn(await timeZoneOf(ctx, clientId), ctx.now) };
}

export async function deleteRoutine(tx: Tx, linkId: string): Promise<void> {
  await tx.db.deleteFrom('ticks').where('linkId', '=', linkId).execute();
  for (const table of ['diets', 'tasks'] as const) {
    const gone = await tx.db.deleteFrom(table).where('linkId', '=', linkId).returning('id').execute();
    retract(
      tx,
      gone.map(({ id }) => id),
    );
  }
}

export async function addTask(tx: Tx, coachId: string, clientId: string, fields: TaskFields): Promise<Task> {
  const { id: linkId } = await requireClient(tx, coachId, clientId, 'write');
  if ((fields.dueDate === null) === (fields.weekdays.length === 0))
    throw invalid({ weekdays: 'Choose either a day that it is due, or weekdays.' });
  if (
    (await tx.db.selectFrom('tasks').select('id').where('linkId', '=', linkId).execute()).length >= MAX_TASKS
  )
    throw conflict('too_many_tasks', `A client can have at most ${MAX_TASKS} tasks. Remove old ones.`);
  const task = { ...fields, id: uuid(), startDate: dayIn(await timeZoneOf(tx, clientId), tx.now) };
  await tx.db
    .insertInto('tasks')
    .values({ ...task, linkId })
    .execute();
  await notify(tx, [{ userId: clientId, kind: 'task_assigned', actorId: coachId, subject: task }]);
  return task;
}

export async function deleteTask(tx: Tx, coachId: string, id: string): Promise<void> {
  const task = await tx.db
    .selectFrom('tasks')
    .innerJoin(links, 'link.id', 'linkId')
    .select(['clientId', 'linkId'])
    .where('tasks.id', '=', id)
    .where('coachId', '=', coachId)
    .executeTakeFirst();
  if (!task) throw notFound('task');
  await requireClient(tx, coachId, task.clientId, 'write');
  await tx.db.deleteFrom('tasks').where('id', '=', id).execute();
  await tx.db.deleteFrom('ticks').where('linkId', '=', task.linkId).where('itemId', '=', id).execute();
  retract(tx, [id]);
}

/** A tick that was made offline for something since removed has nothing left to say, and is no error. */
export async function tick(
  tx: Tx,
  clientId: string,
  { id: itemId, day }: { id: string; day: string },
  isDone: boolean,
): Promise<void> {
  if (day > addDays(dayIn('utc', tx.now), 1)) throw invalid({ day: "This day hasn't come yet." });
  const link = await linkOf(tx, clientId);
  if (!link) return;
  const { tasks, diet } = await getRoutine(tx, link);
  if (![...tasks, ...(diet?.meals ?? [])].some(({ id }) => id === itemId)) return;
  const row = { linkId: link.id, day, itemId };
  if (isDone)
    await tx.db
      .insertInto('ticks')
      .values(row)
      .onConflict((known) => known.doNothing())
      .execute();
  else
    await tx.db
      .deleteFrom('ticks')
      .where((ticked) => ticked.and(row))
      .execute();
}
