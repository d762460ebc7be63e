import { api, pathTo, Refusal, type Sponsor } from '@league/contract';
import type { Selectable } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { prepareInClub, type ClubScope } from '../../db/prepare.ts';
import { storageKey } from '../pictures/files.ts';
import type { SponsorTables } from './tables.ts';

export type SponsorRow = Selectable<SponsorTables['sponsors']>;

/** In order. Only an admin sees those that aren't active. */
export function visibleSponsors({ db, club, member }: ClubScope) {
  const all = db
    .selectFrom('sponsors')
    .selectAll()
    .where('clubId', '=', club.id)
    .orderBy('position');
  return member.role === 'admin' ? all : all.where('active', '=', true);
}

const selectSponsors = prepareInClub(visibleSponsors);

export async function listSponsors(ctx: ClubContext): Promise<Sponsor[]> {
  return (await selectSponsors(ctx)).map(presentSponsor);
}

export async function findLogoFile(ctx: ClubContext, id: string, logoId: string): Promise<string> {
  await visibleSponsors(ctx)
    .where('id', '=', id)
    .where('logoId', '=', logoId)
    .executeTakeFirstOrThrow(Refusal.notFound);
  return storageKey(ctx.club.id, 'logo', logoId);
}

export function presentSponsor({ id, name, link, logoId, position, active }: SponsorRow): Sponsor {
  const logoUrl = pathTo(api.getSponsorLogo, { id, logoId });
  return { id, name, link, logoUrl, order: position, active };
}
