import { LIMITS, type Page } from '@league/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ClubContext } from '../context.ts';
import { prepareInClub, type ClubScope, type Slots } from './prepare.ts';
import { derive, type Given } from './slot.ts';

export interface PageQuery {
  cursor?: string;
}

/** A prepared query that is read a page at a time. Its order must end in a unique column. */
export function preparePage<Args extends unknown[], Tables, From extends keyof Tables, Row>(
  ordered: (scope: ClubScope, ...args: Slots<Args>) => SelectQueryBuilder<Tables, From, Row>,
): (ctx: ClubContext, query: PageQuery, ...args: Args) => Promise<Page<Row>> {
  const read = prepareInClub<[PageQuery, ...Args], Row>((scope, query, ...args) =>
    onePage(ordered(scope, ...args), query),
  );
  return async (ctx, query, ...args) => toPage(await read(ctx, query, ...args), query);
}

function offsetOf({ cursor }: PageQuery): number {
  return Number(cursor ?? 0);
}

/** The row too many tells whether there is a next page. */
export function onePage<Tables, From extends keyof Tables, Row>(
  ordered: SelectQueryBuilder<Tables, From, Row>,
  query: Given<PageQuery>,
): SelectQueryBuilder<Tables, From, Row> {
  return ordered.offset(derive(offsetOf, query)).limit(sql.lit(LIMITS.pageSize + 1));
}

export function toPage<Row>(rows: Row[], query: PageQuery): Page<Row> {
  return {
    items: rows.slice(0, LIMITS.pageSize),
    next: rows.length > LIMITS.pageSize ? String(offsetOf(query) + LIMITS.pageSize) : null,
  };
}
