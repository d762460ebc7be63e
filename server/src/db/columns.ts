import type { ColumnType } from 'kysely';

/** Read as ISO text, which is how the contract carries times. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Written as text, because `pg` would send an array as PostgreSQL's own kind. */
export type Json<Value> = ColumnType<Value, string, string>;

export type Derived<Value> = ColumnType<Value, never, never>;
