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
