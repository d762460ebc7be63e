// Names are in camelCase here and in snake_case in PostgreSQL. Kysely's own plugin for that copies
// a query's whole tree, and each subquery's again, for every query.
import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import type { KyselyPlugin, QueryCompiler, UnknownRow } from 'kysely';

const toSnakeCase = remembered((name) => name.replace(/(?<=[^A-Z])(?=[A-Z])/g, '_').toLowerCase());
const toCamelCase = remembered((name) =>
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

export const camelCaseRows: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: renameColumns(result.rows) }),
};

function renameColumns(rows: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(rows[0] ?? {}).map((from) => ({ from, to: toCamelCase(from) }));
  return rows.map((row) => {
    const renamed: UnknownRow = {};
    for (const { from, to } of columns) renamed[to] = row[from];
    return renamed;
  });
}

function remembered(convert: (name: string) => string): (name: string) => string {
  const known = Object.create(null) as Record<string, string>;
  return (name) => (known[name] ??= convert(name));
}
