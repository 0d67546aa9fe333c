import type { Kysely } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';

/** Text columns that hold one of the contract's fixed values, and JSON columns that hold one of its shapes. */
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
  'activities.sport': 'Sport',
  'activities.source': 'ActivitySource',
  'archive_files.outcome': 'ImportOutcome',
  'archive_imports.status': 'ImportStatus',
  'best_efforts.sport': 'Sport',
  'gear.kind': 'GearKind',
  'gear.default_for': 'Sport[]',
  'goals.metric': 'GoalMetric',
  'goals.sport': 'Sport | null',
  'scheduled_sessions.sport': 'Sport | null',
  'tracks.heart_rate_sec': '[number, number][]',
  'tracks.sketch': 'Lines',
  'tracks.view': 'TrackView',
  'tracks.shared_summary': 'SharedFigures | null',
  'tracks.shared_view': 'TrackView | null',
};

/** The text of `tables.generated.ts`, read from a migrated database. */
export function tableTypes<Tables>(db: Kysely<Tables>): Promise<string> {
  const imported = Object.values(NARROWED)
    .flatMap((type) => type.match(/^[A-Z]\w+/) ?? [])
    .map((name) => [name, '@fieldday/core']);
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
