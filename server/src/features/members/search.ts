import type { Page } from '@league/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage, type PageQuery } from '../../db/page.ts';
import type { ClubScope, Slots } from '../../db/prepare.ts';
import { remembered } from '../../db/remembered.ts';
import { derive } from '../../db/slot.ts';

interface SearchQuery extends PageQuery {
  search?: string;
}

/** Like `preparePage`, for memberships aliased `m`. Each word searched for must be in the name. */
export function prepareSearch<Args extends unknown[], Tables, From extends keyof Tables, Row>(
  ordered: (scope: ClubScope, ...args: Slots<Args>) => SelectQueryBuilder<Tables, From, Row>,
): (ctx: ClubContext, query: SearchQuery, ...args: Args) => Promise<Page<Row>> {
  const pageForWords = remembered((count: number) =>
    preparePage<[string[], ...Args], Tables, From, Row>((scope, words, ...args) => {
      // `searchable` also strips the wildcards of `like`.
      const tests = Array.from(
        { length: count },
        (_, at) =>
          sql<boolean>`m.search_name like '%' || searchable(${derive((all: string[]) => all[at], words)}) || '%'`,
      );
      return ordered(scope, ...args).where((is) => is.and(tests));
    }),
  );
  return (ctx, query, ...args) => {
    const words = query.search?.match(/[^ -]+/g) ?? [];
    return pageForWords(words.length)(ctx, query, words, ...args);
  };
}
