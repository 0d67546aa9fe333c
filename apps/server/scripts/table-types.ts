import type { Kysely } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';

/** Text columns that hold one of the contract's fixed values. */
const NARROWED = {
  'events.sports': 'Sport[]',
  'events.level': 'Level',
  'events.wanted': 'Wanted[]',
  'events.visibility': 'EventVisibility',
  'event_participants.status': 'SeatStatus',
  'decisions.action': 'DecisionAction',
  'decisions.target_type': 'TargetType',
  'reports.target_type': 'TargetType',
  'threads.kind': 'ThreadKind',
  'profiles.muted_topics': 'Topic[]',
  'media.type': 'MediaType',
  'notifications.kind': 'NotificationKind',
  'profiles.sports': 'Sport[]',
  'venues.sports': 'Sport[]',
};

/** The text of `tables.generated.ts`, read from a migrated database. */
export function tableTypes<Tables>(db: Kysely<Tables>): Promise<string> {
  const imported = Object.values(NARROWED).map((type) => [type.replace('[]', ''), '@fieldday/core']);
  return generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    excludePattern: '(pgboss.*|public.spatial_ref_sys|public.geography_columns|public.geometry_columns)',
    overrides: { columns: NARROWED },
    customImports: Object.fromEntries(imported),
    typeMapping: { int8: 'number', timestamptz: 'Date' },
    outFile: null,
  });
}
