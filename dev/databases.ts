import { userInfo } from 'node:os';
import { unreachableDatabase } from '@league/server/db/connect.ts';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/racket_league`;

const NO_SUCH_DATABASE = '3D000';

/** The address of another database in the same PostgreSQL. */
export function siblingDatabase(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE)
      throw unreachableDatabase(url, error);
    await run(siblingDatabase('postgres'), `create database ${nameIn(url)}`);
  }
}

/** Nothing may be connected to the original. */
export function copyDatabase(original: string, copy: string): Promise<void> {
  const statement = `create database ${nameIn(copy)} template ${nameIn(original)}`;
  return run(siblingDatabase('postgres'), statement);
}

export function dropDatabase(url: string): Promise<void> {
  return run(siblingDatabase('postgres'), `drop database if exists ${nameIn(url)} with (force)`);
}

function nameIn(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
