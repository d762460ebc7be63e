import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { HAS_HISTORY } from '../members/linking.ts';
import { firstNameFirst, type Listed } from './readRow.ts';

/** Someone whom the club knows already, and whom a list may name again. */
export interface Known {
  id: string;
  name: string;
  listedName: string | null;
  /** Their account's, which must never reach a reply, or else the one that they were listed with. */
  email: string | null;
  hasAccount: boolean;
  isActive: boolean;
}

export interface Roster {
  people: Known[];
  /** A name of the roster's or the list's, without case, accents or punctuation. */
  keyOf: (name: string) => string;
}

export async function loadRoster({ db, club }: ClubContext, listed: Listed[]): Promise<Roster> {
  const { rows: people } = await sql<Known>`
    select m.id, m.name, m.listed_name, coalesce(u.email, m.listed_email) as email,
      m.user_id is not null as has_account, m.status = 'active' as is_active
    from memberships m left join users u on u.id = m.user_id
    where m.club_id = ${club.id} and not m.account_deleted and (m.status = 'active' or ${HAS_HISTORY})
    order by m.id
  `.execute(db);

  const names = [
    ...listed.filter(({ fate }) => fate === 'add').map(({ name }) => name),
    ...people.flatMap(({ name, listedName }) => [name, listedName ?? name]),
  ];
  const { rows } = await sql<{ key: string }>`
    select replace(searchable(name), ' ', '') as key
    from unnest(${names.map(firstNameFirst)}::text[]) with ordinality as given (name, position)
    order by position
  `.execute(db);
  const keys = new Map(rows.map(({ key }, index) => [names[index], key]));
  return { people, keyOf: (name) => keys.get(name) ?? name };
}
