import { type RawBuilder, sql } from 'kysely';

type Who = string | RawBuilder<unknown>;

/** Everyone whom the viewer may not see: blocked in either direction, or suspended. */
export function hiddenFrom(viewerId: Who): RawBuilder<string> {
  return sql`(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}
    union all select id from users where suspended_at is not null
  )`;
}

/**
 * Whether the viewer may see the person in `column`. Every query that shows a person, or something of
 * theirs, applies it before any limit. A null column is nobody, and passes.
 */
export function visibleTo(viewerId: Who, column: string): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} in ${hiddenFrom(viewerId)}) is not true`;
}

/** Up to this many rows, reading them all is quicker than looking for each hidden person among them. */
const FEW = 1500;

/**
 * Counts leave out the people whom the viewer cannot see, so that they match the lists. `rows` is a `from` and
 * `where` that give as many as the column `total` says, with a person in `column`.
 */
export function visibleCount(
  viewerId: Who,
  total: string,
  rows: RawBuilder<unknown>,
  column: string,
): RawBuilder<number> {
  return sql`case when ${sql.ref(total)} = 0 then 0
    when ${sql.ref(total)} <= ${sql.lit(FEW)} then (select count(*) ${rows} and ${visibleTo(viewerId, column)})
    else ${sql.ref(total)} - (
      select coalesce(sum((select count(*) ${rows} and ${sql.ref(column)} = hidden.id)), 0)::integer
      from (select distinct * from ${hiddenFrom(viewerId)} as everyone) as hidden (id)
    ) end`;
}

/** Whether the viewer may also see what a private profile keeps for its followers. Qualify `column` with its table. */
export function openTo(viewerId: Who, column: string): RawBuilder<boolean> {
  const owner = sql.ref(column);
  return sql`${visibleTo(viewerId, column)} and (
    ${owner} = ${viewerId}
    or exists (select from profiles open where open.user_id = ${owner} and not open.is_private)
    or exists (select from follows f where f.follower_id = ${viewerId} and f.followee_id = ${owner} and f.approved)
  )`;
}
