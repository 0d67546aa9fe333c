import { type RawBuilder, sql } from 'kysely';

/**
 * Whether the viewer may see the person in `column`. Every query that shows a person, or something of
 * theirs, applies it before any limit. A null column is nobody, and passes.
 */
export function visibleTo(viewerId: string | RawBuilder<unknown>, column: string): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  )) is not true`;
}
