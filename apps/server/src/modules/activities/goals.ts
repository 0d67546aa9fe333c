import {
  addDays,
  conflict,
  dayIn,
  forbidden,
  type Goal,
  type GoalChanges,
  type GoalMetric,
  goalShare,
  goalStatus,
  instantOf,
  invalid,
  type NewGoal,
  notFound,
} from '@fieldday/core';
import { type Selectable, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import type { Goals } from '../../platform/db/tables.generated';
import { timeZoneOf } from '../accounts';
import { athleteFor, mayFollow } from '../coach-links';
import { notify } from '../notifications';

type GoalRow = Selectable<Goals>;

const MAX_GOALS = 200;
const UNITS: Record<GoalMetric, string | undefined> = {
  distance: 'm',
  sessions: 'sessions',
  duration: 's',
  weight: 'kg',
  custom: undefined,
};

interface Measured {
  sessions: number;
  distance: number;
  duration: number;
  firstWeight: number | null;
  weight: number | null;
}

async function present(ctx: Ctx, userId: string, rows: GoalRow[]): Promise<Goal[]> {
  const zone = await timeZoneOf(ctx, userId);
  const spans = rows.map(({ sport, startDate, dueDate }, position) => ({
    position,
    sport,
    first_day: startDate,
    last_day: dueDate,
    starts: instantOf(zone, startDate),
    ends: instantOf(zone, addDays(dueDate, 1)),
  }));
  const reading = sql`select kg from weights where user_id = ${userId} and day <= last_day`;
  const { rows: measured } = await sql<Measured>`
    select sums.*, (${reading} order by day desc limit 1) as weight, coalesce(
      (${reading} and day <= first_day order by day desc limit 1), (${reading} order by day limit 1)
    ) as first_weight
    from json_to_recordset(${JSON.stringify(spans)})
      as goal (position int, sport text, first_day date, last_day date, starts timestamptz, ends timestamptz),
    lateral (
      select count(*) as sessions, coalesce(sum(distance_m), 0) as distance, coalesce(sum(duration_sec), 0) as duration
      from activities a where user_id = ${userId} and duplicate_of is null
        and started_at >= starts and started_at < ends and (goal.sport is null or a.sport = goal.sport)
        and a.id not in (select id from activities where user_id = ${userId} and skips_goals)
    ) as sums order by position`.execute(ctx.db);
  return rows.map((row, index) => {
    const figures = measured[index] as Measured;
    const progress = row.metric === 'custom' ? row.progress : (figures[row.metric] ?? 0);
    const goal = { ...row, progress, startValue: row.metric === 'weight' ? figures.firstWeight : null };
    return {
      ...goal,
      percent: Math.floor(100 * goalShare(goal) + 1e-9),
      status: goalStatus(goal, dayIn(zone, ctx.now)),
    };
  });
}

export async function listGoals(ctx: Ctx, userId: string): Promise<Goal[]> {
  const rows = await ctx.db
    .selectFrom('goals')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
  const goals = await present(ctx, userId, rows);
  const isRunning = ({ status }: Goal): boolean => status === 'on_pace' || status === 'behind';
  return [...goals.filter(isRunning), ...goals.filter((goal) => !isRunning(goal)).reverse()];
}

async function presentOne(ctx: Ctx, row: GoalRow): Promise<Goal> {
  if (row.dueDate < row.startDate)
    throw invalid({ dueDate: "The due date can't be before the goal was set." });
  if (row.metric === 'custom' && !row.title) throw invalid({ title: 'Say what the goal is.' });
  return (await present(ctx, row.userId, [row]))[0] as Goal;
}

export async function createGoal(
  tx: Tx,
  viewerId: string,
  { userId: wanted, ...fields }: NewGoal,
): Promise<Goal> {
  const userId = await athleteFor(tx, viewerId, wanted, 'write');
  const existing = await tx.db.selectFrom('goals').select('id').where('userId', '=', userId).execute();
  if (existing.length >= MAX_GOALS)
    throw conflict('too_many_goals', `There can be at most ${MAX_GOALS} goals. Delete an old one.`);
  const startDate = dayIn(await timeZoneOf(tx, userId), tx.now);
  const row = await tx.db
    .insertInto('goals')
    .values({
      ...fields,
      id: uuid(),
      userId,
      setById: viewerId,
      unit: UNITS[fields.metric] ?? fields.unit,
      startDate,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await notify(tx, [{ userId, kind: 'goal_set', actorId: viewerId, subject: { id: row.id } }]);
  return presentOne(tx, row);
}

/** A goal is its athlete's to change, and also the coach's who set it. */
async function lockGoal(tx: Tx, viewerId: string, id: string): Promise<GoalRow> {
  const row = await tx.db.selectFrom('goals').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
  if (!row || !(await mayFollow(tx, viewerId, row.userId))) throw notFound('goal');
  if (viewerId !== row.userId && viewerId !== row.setById) throw forbidden();
  await athleteFor(tx, viewerId, row.userId, 'write');
  return row;
}

export async function editGoal(tx: Tx, viewerId: string, id: string, changes: GoalChanges): Promise<Goal> {
  const { metric, unit } = await lockGoal(tx, viewerId, id);
  const row = await tx.db
    .updateTable('goals')
    .set({ ...changes, unit: UNITS[metric] ?? changes.unit ?? unit })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return presentOne(tx, row);
}

export async function deleteGoal(tx: Tx, viewerId: string, id: string): Promise<void> {
  await lockGoal(tx, viewerId, id);
  await tx.db.deleteFrom('goals').where('id', '=', id).execute();
}
