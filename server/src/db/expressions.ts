import { sql, type RawBuilder } from 'kysely';
import { derive, type Given } from './slot.ts';

const toJson = (value: unknown): string => JSON.stringify(value);

/** For `where(column, '=', anyOf(values))`. Unlike `in`, its text is the same for any length. */
export function anyOf<Value extends string | number>(
  values: Given<readonly Value[]>,
): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** Many rows as one parameter, for a bulk write. It needs an alias with the columns' types. */
export function recordSet(rows: Given<readonly object[]>): RawBuilder<unknown> {
  return sql`json_to_recordset(${derive(toJson, rows)})`;
}

/**
 * Holds rows that are found some other way, such as by player, to the club. Given a plain `=`,
 * PostgreSQL takes every club to be of average size, and reads all of a large one's index.
 */
export function isInClub(alias: string, clubId: Given<string>): RawBuilder<boolean> {
  return sql`coalesce(${sql.id(alias, 'clubId')} = ${clubId}, false)`;
}
