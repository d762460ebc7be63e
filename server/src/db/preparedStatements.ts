import type { PostgresPool, PostgresPoolClient, UnknownRow } from 'kysely';
import type pg from 'pg';
import { toCamelCase } from './names.ts';

type Outcome = Pick<pg.QueryResult<UnknownRow>, 'command' | 'rowCount' | 'rows'>;

// Bounds what each connection keeps, should some query's text vary with its input.
const MOST_STATEMENTS = 1000;

const names = new Map<string, string>();

/**
 * Names each statement that takes parameters, so that a connection plans it once.
 * Planning costs more than running for nearly all of ours.
 */
export async function runStatement(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<Outcome> {
  const name = values.length > 0 ? nameOf(text) : undefined;
  const result = await client.query<unknown[]>({ text, values, name, rowMode: 'array' });
  const { command, rowCount } = result;
  return { command, rowCount, rows: rowCount ? recordsIn(result) : [] };
}

/** The pool for Kysely, which would name no statement by itself. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        query: runStatement.bind(null, client) as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `s${names.size}`);
  return names.get(text);
}

function recordsIn({ fields, rows }: pg.QueryArrayResult<unknown[]>): UnknownRow[] {
  const columns = fields.map(({ name }) => toCamelCase(name));
  return rows.map((values) => {
    const record: UnknownRow = {};
    columns.forEach((column, at) => (record[column] = values[at]));
    return record;
  });
}
