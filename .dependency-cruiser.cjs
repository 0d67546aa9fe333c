const MODULES = 'apps/server/src/modules';
const APP = 'apps/app/src';

/** A server module may import only from the levels before its own. */
const LEVELS = [
  ['system', 'media', 'places'],
  ['accounts'],
  ['billing', 'payments', 'notifications'],
  ['coach-links', 'chat'],
  ['library', 'clubs'],
  ['activities'],
  ['events', 'coaching'],
  ['market', 'calendars'],
  ['matching', 'week'],
  ['feed', 'map', 'search'],
  ['moderation', 'privacy'],
];

const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const anyOf = (names) => `(${names.join('|')})`;

module.exports = {
  forbidden: [
    ...LEVELS.map((level, index) =>
      rule(
        'server-module-levels',
        { path: `^${MODULES}/${anyOf(level)}/` },
        { path: `^${MODULES}/${anyOf(LEVELS.slice(index).flat())}/`, pathNot: `^${MODULES}/$1/` },
      ),
    ),
    rule(
      'server-module-has-a-level',
      { path: `^${MODULES}/`, pathNot: `^${MODULES}/${anyOf(LEVELS.flat())}/` },
      {},
    ),
    rule(
      'server-module-through-index',
      { path: '^apps/server/src/(modules/[^/]+/|(?!modules/)[^/]+)' },
      { path: `^${MODULES}/[^/]+/(?!index\\.ts$)`, pathNot: '^apps/server/src/$1' },
    ),
    rule(
      'server-platform-is-beneath-modules',
      { path: '^apps/server/src/platform/' },
      { path: '^apps/server/src/(modules|cli|demo|compose)' },
    ),
    rule(
      'app-feature-through-index',
      { path: `^${APP}/(features/[^/]+|shell)/` },
      { path: `^${APP}/features/[^/]+/(?!index\\.tsx?$)`, pathNot: `^${APP}/$1/` },
    ),
    rule('app-features-are-beneath-the-shell', { path: `^${APP}/features/` }, { path: `^${APP}/shell/` }),
    rule(
      'app-base-knows-no-feature',
      { path: `^${APP}/(ui|data|platform)/` },
      { path: `^${APP}/(features|shell)/` },
    ),
    rule(
      'app-and-server-meet-in-core',
      { path: '^(apps/[^/]+|packages)/' },
      { path: '^apps/', pathNot: '^$1/' },
    ),
    rule('core-runs-anywhere', { path: '^packages/core/' }, { dependencyTypes: ['core'] }),
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('imports-resolve', {}, { couldNotResolve: true, path: '^(\\.|@/|@fieldday/)' }),
  ],
  options: {
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    doNotFollow: { path: 'node_modules|/dist/' },
    exclude: { path: '\\.test\\.tsx?$' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
