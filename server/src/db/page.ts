import { LIMITS, type Page } from '@league/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

export interface PageQuery {
  cursor?: string;
}

/** One page of an ordered query. The order must end in a unique column. */
export async function pageThrough<Tables, From extends keyof Tables, Row>(
  ordered: SelectQueryBuilder<Tables, From, Row>,
  { cursor }: PageQuery,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await ordered
    .offset(offset)
    .limit(sql.lit(LIMITS.pageSize + 1))
    .execute();
  return {
    items: rows.slice(0, LIMITS.pageSize),
    next: rows.length > LIMITS.pageSize ? String(offset + LIMITS.pageSize) : null,
  };
}
