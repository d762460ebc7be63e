import { Refusal } from '@league/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from './connect.ts';

const PATIENCE_MS = 3000;

// A connection fault, too many connections, and shutting down or starting up.
const OUTAGE_STATES = /^(08|53300|57P)/;
const NETWORK_CODES = /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;
// `pg` gives these no code.
const DRIVER_MESSAGES = /^Connection terminated|not queryable$|^timeout exceeded when trying to/;

export function databaseOutage(): Refusal {
  return new Refusal('unavailable', "The server can't reach its database. Try again in a moment");
}

/** Whether the connection failed, and not the query. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || OUTAGE_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}

/** A database that has gone silent would otherwise keep its asker waiting for minutes. */
export function isAnswering(db: Db): Promise<boolean> {
  const { promise, resolve } = Promise.withResolvers<boolean>();
  const patience = setTimeout(resolve, PATIENCE_MS, false);
  sql`select`.execute(db).then(
    () => resolve(true),
    () => resolve(false),
  );
  return promise.finally(() => clearTimeout(patience));
}
