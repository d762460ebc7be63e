import { api } from '@league/contract';
import { addMatchPhoto, addProfilePhoto, approvePhoto } from '../actors/index.ts';
import { drawCourt, drawPortrait } from '../pictures/drawings.ts';
import type { Demo } from './cast.ts';

const WITH_A_PORTRAIT = 7;

/** Half the club has a photo, the result that Asha must confirm has one, and two await approval. */
export async function seedPhotos({ club, players, player }: Demo): Promise<void> {
  await Promise.all(
    players
      .slice(0, WITH_A_PORTRAIT)
      .map(async (member, look) =>
        approvePhoto(club, await addProfilePhoto(club, member, drawPortrait(look))),
      ),
  );

  const [asha, zoe] = [player('Asha Patel'), player('Zoë Müller')];
  const { unsettled } = await asha.call(api.getHome, { id: club.id });
  for (const match of unsettled.filter(({ result }) => result?.enteredBy === zoe.id)) {
    await approvePhoto(club, await addMatchPhoto(match, zoe, drawCourt(2)));
    await addMatchPhoto(match, asha, drawCourt(0));
  }
  await addProfilePhoto(club, player('Sofia Rossi'), drawPortrait(8));
}
