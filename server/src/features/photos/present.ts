import type { Person, Photo } from '@league/contract';
import { sql } from 'kysely';
import type { ClubScope } from '../../db/prepare.ts';

/** The club's photos as the viewer sees them, as `p`, for a caller to narrow and order. */
export function clubPhotos({ db, club, member }: ClubScope) {
  const isAnothers = sql`p.uploader_id != ${member.id}`;
  return db
    .selectFrom('photos as p')
    .select(['p.id', 'p.url', 'p.context', 'p.matchId', 'p.status', 'p.createdAt'])
    .select([
      sql<Person>`(
        select json_build_object('id', id, 'name', name, 'photoUrl', photo_url)
        from memberships where id = p.uploader_id
      )`.as('uploader'),
      sql<Photo['can']>`json_build_object(
        'remove', not ${isAnothers},
        'report', ${isAnothers} and p.status = 'approved',
        'reject', ${isAnothers} and ${member.role === 'admin'}
      )`.as('can'),
    ])
    .where('p.clubId', '=', club.id);
}
