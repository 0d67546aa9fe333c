import {
  type IdentifierNode,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type QueryCompiler,
} from 'kysely';
import { snakeCase } from './letter-case';
import type { Answer } from './statements';
import type { DB } from './tables.generated';

export interface Connection {
  query(text: string, values: unknown[]): Promise<Answer>;
  release(): void;
}

/** Kysely's CamelCasePlugin gives the same names, but copies each query's whole tree to do so. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ name }: IdentifierNode): void {
    this.append(snakeCase(name).replaceAll('"', '""'));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** The code says `startsAt` where the tables say `starts_at`. */
export function kyselyOn(connect: () => Promise<Connection>): Kysely<DB> {
  const pool = {
    connect: connect as () => Promise<unknown> as () => Promise<PostgresPoolClient>,
    end: async () => {},
  };
  return new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool }) });
}
