import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Bounds what each connection keeps, should some query's text vary with its input.
const MOST_STATEMENTS = 1000;

/**
 * Names each statement that takes parameters, so that a connection plans it once.
 * Planning costs more than running for nearly all of ours, and Kysely names none.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return {
        query: query as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}
