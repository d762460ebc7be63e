// Names are in camelCase here and in snake_case in PostgreSQL. Kysely's own plugin for that copies
// a query's whole tree, and each subquery's again, for every query.
import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import { remembered } from './remembered.ts';

const toSnakeCase = remembered((name: string) =>
  name.replace(/(?<=[^A-Z])(?=[A-Z])/g, '_').toLowerCase(),
);
export const toCamelCase = remembered((name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
);

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(toSnakeCase(name));
  }
}

// A compiler is dear to make, and starts afresh with each query.
const compiler = new SnakeCaseCompiler();

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return compiler;
  }
}
