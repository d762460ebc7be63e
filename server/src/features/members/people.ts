import type { Person } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';

/** The people whose member ids are in an array column, in that order. */
export function peopleIn(column: string): RawBuilder<Person[]> {
  return sql`to_json(array(
    select (
      select json_build_object(
        'id', person.id, 'name', person.name, 'photoUrl', person.photo_url,
        'hasAccount', person.user_id is not null
      )
      from memberships person where person.id = wanted.id
    )
    from unnest(${sql.ref(column)}) as wanted (id)
  ))`;
}

/** The lock keeps a change of name from missing the membership that is being made. */
export function displayNameOf(userId: string): RawBuilder<string> {
  return sql`(select display_name from users where id = ${userId} for share)`;
}
