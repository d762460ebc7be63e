import { sql, type RawBuilder } from 'kysely';

/** Whether each word of `search` is somewhere in the name of the membership aliased `m`. */
export function isNamedLike(search = ''): RawBuilder<boolean> {
  // `searchable` also strips the wildcards of `like`.
  const tests = (search.match(/[^ -]+/g) ?? []).map(
    (word) => sql`m.search_name like '%' || searchable(${word}) || '%'`,
  );
  return sql`${sql.join([sql`true`, ...tests], sql` and `)}`;
}
