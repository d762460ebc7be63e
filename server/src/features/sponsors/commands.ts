import { randomUUID } from 'node:crypto';
import { LIMITS, Refusal } from '@league/contract';
import type { api, Query, Sponsor, SponsorDetails } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { lockClub } from '../clubs/queries.ts';
import { publishChange } from '../live/signals.ts';
import { discardFiles } from '../pictures/discardFiles.ts';
import { storageKey, storeFile } from '../pictures/files.ts';
import { presentSponsor, visibleSponsors, type SponsorRow } from './queries.ts';

export async function addSponsor(
  ctx: ClubContext,
  { uploadId, name, link }: Query<typeof api.addSponsor>,
  logo: Buffer,
): Promise<Sponsor> {
  const sponsors = await startChange(ctx);
  const earlier = sponsors.find((sponsor) => sponsor.uploadId === uploadId);
  if (earlier) return presentSponsor(earlier);
  if (sponsors.length >= LIMITS.sponsors)
    throw new Refusal('conflict', `A club can have ${LIMITS.sponsors} sponsors at most`);

  const added = await ctx.db
    .insertInto('sponsors')
    .values({
      clubId: ctx.club.id,
      uploadId,
      name,
      link: link || null,
      logoId: randomUUID(),
      position: sponsors.length + 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await storeFile(ctx, logoKey(added), logo);
  return presentSponsor(added);
}

export async function editSponsor(
  ctx: ClubContext,
  id: string,
  { name, link, active }: SponsorDetails,
): Promise<void> {
  findIn(await startChange(ctx), id);
  await ctx.db
    .updateTable('sponsors')
    .set({ name, link: link || null, active })
    .where('id', '=', id)
    .execute();
}

export async function replaceLogo(ctx: ClubContext, id: string, logo: Buffer): Promise<void> {
  const sponsor = findIn(await startChange(ctx), id);
  const logoId = randomUUID();
  await ctx.db.updateTable('sponsors').set({ logoId }).where('id', '=', id).execute();
  await discardFiles(ctx, [logoKey(sponsor)]);
  await storeFile(ctx, logoKey({ ...sponsor, logoId }), logo);
}

export async function moveSponsor(ctx: ClubContext, id: string, order: number): Promise<void> {
  const sponsors = await startChange(ctx);
  const moved = findIn(sponsors, id);
  const others = sponsors.filter((sponsor) => sponsor !== moved);
  await renumber(ctx, others.toSpliced(order - 1, 0, moved));
}

export async function deleteSponsor(ctx: ClubContext, id: string): Promise<void> {
  const sponsors = await startChange(ctx);
  const deleted = findIn(sponsors, id);
  const others = sponsors.filter((sponsor) => sponsor !== deleted);
  await ctx.db.deleteFrom('sponsors').where('id', '=', id).execute();
  await renumber(ctx, others);
  await discardFiles(ctx, [logoKey(deleted)]);
}

/** Changes to a club's sponsors go one at a time, and its members hear of each on commit. */
async function startChange(ctx: ClubContext): Promise<SponsorRow[]> {
  await lockClub(ctx, ctx.club.id);
  await publishChange(ctx, ctx.club.id, { topic: 'sponsors' });
  return visibleSponsors(ctx).execute();
}

async function renumber({ db, club }: ClubContext, ordered: readonly SponsorRow[]): Promise<void> {
  await db
    .updateTable('sponsors')
    .set({ position: sql`array_position(${ordered.map(({ id }) => id)}::uuid[], id)` })
    .where('clubId', '=', club.id)
    .execute();
}

function findIn(sponsors: readonly SponsorRow[], id: string): SponsorRow {
  const found = sponsors.find((sponsor) => sponsor.id === id);
  if (!found) throw Refusal.notFound();
  return found;
}

function logoKey({ clubId, logoId }: SponsorRow): string {
  return storageKey(clubId, 'logo', logoId);
}
