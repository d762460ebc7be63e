import { randomUUID } from 'node:crypto';
import { api, type Match, type Photo, type Sponsor } from '@league/contract';
import { drawCourt, drawLogo, drawPortrait } from '../pictures/drawings.ts';
import type { StagedClub } from './clubs.ts';
import type { Actor } from './people.ts';

export async function addProfilePhoto(
  { id }: Pick<StagedClub, 'id'>,
  member: Actor,
  picture = drawPortrait(0),
): Promise<Photo> {
  const query = { uploadId: randomUUID() };
  return member.call(api.uploadProfilePhoto, { id, query, body: await picture });
}

export async function addMatchPhoto(
  { id }: Pick<Match, 'id'>,
  player: Actor,
  picture = drawCourt(0),
): Promise<Photo> {
  const query = { uploadId: randomUUID() };
  return player.call(api.uploadMatchPhoto, { id, query, body: await picture });
}

export async function approvePhoto({ admin }: StagedClub, photo: Photo): Promise<Photo> {
  await admin.call(api.approvePhoto, { id: photo.id });
  return photo;
}

export async function addSponsor(
  { id, admin }: StagedClub,
  naming: { name: string; link?: string },
  logo = drawLogo('hills'),
): Promise<Sponsor> {
  const query = { uploadId: randomUUID(), ...naming };
  return admin.call(api.addSponsor, { id, query, body: await logo });
}
