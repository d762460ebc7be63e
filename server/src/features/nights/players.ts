import type { api, NightSettings, Reply } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import type { ClubScope } from '../../db/prepare.ts';
import { publishChange } from '../live/signals.ts';
import { prepareSearch } from '../members/search.ts';

function membersAndGuests({ db, club }: ClubScope) {
  return db
    .selectFrom('memberships as m')
    .select(['m.id', 'm.name', 'm.photoUrl', sql<boolean>`m.status = 'guest'`.as('isGuest')])
    .where('m.clubId', '=', club.id)
    .where(sql<boolean>`m.status in ('active', 'guest')`)
    .orderBy('m.searchName')
    .orderBy('m.id');
}

export const listNightPlayers = prepareSearch(membersAndGuests);

export async function getLastNight(ctx: ClubContext): Promise<Reply<typeof api.getLastNight>> {
  const last = await ctx.db
    .selectFrom('competitions')
    .select(['id', 'name', 'sport', 'format', 'pairing', 'courts', 'pointsTotal'])
    .where('clubId', '=', ctx.club.id)
    .where('pairing', 'is not', null)
    .$narrowType<NightSettings>()
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last) return { settings: null, players: [] };

  const { id, ...settings } = last;
  const players = await membersAndGuests(ctx)
    .where(
      sql<boolean>`m.id = any(array(select member_ids[1] from entrants where competition_id = ${id}))`,
    )
    .execute();
  return { settings, players };
}

/** A guest is a membership with no account, which no list of members shows. Gives their ids. */
export async function findOrAddGuests(ctx: ClubContext, names: string[]): Promise<string[]> {
  if (names.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    insert into memberships (club_id, name, status, joined_at)
    select distinct on (lower(name)) ${ctx.club.id}::uuid, name, 'guest', ${ctx.now}::timestamptz
    from unnest(${names}::text[]) as name
    on conflict (club_id, lower(name)) where status = 'guest' do update set name = memberships.name
    returning id
  `.execute(ctx.db);
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
  return rows.map(({ id }) => id);
}
