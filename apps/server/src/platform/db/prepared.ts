import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { Config } from '../config';
import type { Ctx } from '../context';
import { inConvoy } from './convoy';

/** Stands for a value that is not known yet. */
class Slot {
  constructor(readonly name: string) {}

  [Symbol.toPrimitive](): never {
    throw new Error(`A prepared statement can only pass ${this.name} on to Postgres.`);
  }
}

const SLOTS = new Proxy({}, { get: (_, name) => new Slot(String(name)) });

interface Prepared<Values, Row> {
  compile(ctx: Ctx, values: Values): CompiledQuery<Row>;
  rows(ctx: Ctx, values: Values): Promise<Row[]>;
}

/**
 * For the busiest statements, which take Node longer to build than to send. `build` runs once, with
 * stand-ins for the values and for `ctx.now`: it may pass them to the query, but never look at them.
 */
export function prepared<Values extends object, Row>(
  build: (ctx: Ctx, values: Values) => Compilable<Row> | RawBuilder<Row>,
): Prepared<Values, Row> {
  const built = new WeakMap<Config, CompiledQuery<Row>>();

  function compile(ctx: Ctx, values: Values): CompiledQuery<Row> {
    let template = built.get(ctx.config);
    if (!template) {
      template = build({ ...ctx, now: new Slot('now') as unknown as Date }, SLOTS as Values).compile(ctx.db);
      built.set(ctx.config, template);
    }
    const filled = (part: unknown): unknown =>
      part instanceof Slot ? (part.name === 'now' ? ctx.now : values[part.name as keyof Values]) : part;
    return {
      sql: template.sql,
      query: template.query,
      queryId: template.queryId,
      parameters: template.parameters.map(filled),
    };
  }

  async function rows(ctx: Ctx, values: Values): Promise<Row[]> {
    const statement = compile(ctx, values);
    // A write may have to wait for a lock, and would hold up the others.
    const answer =
      ctx.pool && statement.query.kind === 'SelectQueryNode'
        ? await inConvoy(ctx.pool, statement.sql, [...statement.parameters])
        : await ctx.db.executeQuery(statement);
    return answer.rows as Row[];
  }

  return { compile, rows };
}
