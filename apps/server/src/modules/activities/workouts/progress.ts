import type { ExerciseDay, ExerciseProgress } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../../platform/context';

/** A workout's sets count once, whichever recording of it holds them. `offset 0` keeps Postgres from reading all other activities. */
const logged = (userId: string): RawBuilder<unknown> => sql`
  logged_exercises e, lateral (select id, started_at, duplicate_of from activities where id = e.activity_id offset 0) as a
  where e.user_id = ${userId}
    and (a.duplicate_of is null or not exists (select from logged_exercises o where o.activity_id = a.duplicate_of))`;

const BESTS = sql`max(top_kg) as top_kg, max(one_rep_max_kg) as one_rep_max_kg, max(top_reps) as top_reps, sum(volume_kg) as volume_kg`;

export async function exerciseProgress({ db }: Ctx, userId: string): Promise<ExerciseProgress[]> {
  const { rows } = await sql<Omit<ExerciseProgress, 'lastAt'> & { lastAt: Date }>`
    select totals.id, workouts, last_at, totals.top_kg, totals.one_rep_max_kg, totals.top_reps, totals.volume_kg, last.name, last.sets as last_sets
    from (
      select exercise_id as id, count(distinct a.id) as workouts, max(started_at) as last_at, ${BESTS},
        (array_agg(a.id order by started_at desc))[1] as last_id
      from ${logged(userId)} group by exercise_id
    ) as totals, lateral (
      select name, sets from logged_exercises where activity_id = last_id and exercise_id = totals.id order by position limit 1
    ) as last
    order by last_at desc, last.name`.execute(db);
  return rows.map((row) => ({ ...row, lastAt: row.lastAt.toISOString() }));
}

export async function exerciseHistory(
  { db }: Ctx,
  userId: string,
  exerciseId: string,
): Promise<ExerciseDay[]> {
  const { rows } = await sql<
    Omit<ExerciseDay, 'startedAt' | 'sets'> & { startedAt: Date; sets: ExerciseDay['sets'][] }
  >`
    select a.id as activity_id, started_at, json_agg(sets order by position) as sets, ${BESTS}
    from ${logged(userId)} and exercise_id = ${exerciseId}
    group by a.id, started_at order by started_at desc limit 500`.execute(db);
  return rows
    .reverse()
    .map((row) => ({ ...row, startedAt: row.startedAt.toISOString(), sets: row.sets.flat() }));
}
