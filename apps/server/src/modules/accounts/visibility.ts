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

/** Whether the viewer may also see what a private profile keeps for its followers. Qualify `column` with its table. */
export function openTo(viewerId: Who, column: string): RawBuilder<boolean> {
  const owner = sql.ref(column);
  return sql`${visibleTo(viewerId, column)} and (
    ${owner} = ${viewerId}
    or exists (select from profiles open where open.user_id = ${owner} and not open.is_private)
    or exists (select from follows f where f.follower_id = ${viewerId} and f.followee_id = ${owner} and f.approved)
  )`;
}
