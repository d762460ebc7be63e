import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { api } from '@league/contract';
import { addSponsor } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub, type Scene } from '../scene.ts';
import { smallPicture } from '../smallPicture.ts';

const naming = { name: 'Hill Sports', link: 'https://example.com' };

async function sponsorId({ club }: Scene): Promise<string> {
  return (await addSponsor(club, naming, smallPicture())).id;
}

export const cases = [
  accessCase(api.listSponsors, MEMBERS, ofClub),
  accessCase(api.addSponsor, SUBSCRIBED_ADMINS, async ({ club }) => ({
    id: club.id,
    query: { ...naming, uploadId: randomUUID() },
    body: await smallPicture(),
  })),
  accessCase(api.editSponsor, SUBSCRIBED_ADMINS, async (scene) => ({
    id: await sponsorId(scene),
    body: { ...naming, active: false },
  })),
  accessCase(api.replaceSponsorLogo, SUBSCRIBED_ADMINS, async (scene) => ({
    id: await sponsorId(scene),
    body: await smallPicture(),
  })),
  accessCase(api.getSponsorLogo, MEMBERS, async ({ club }) => {
    const { id, logoUrl } = await addSponsor(club, naming, smallPicture());
    return { id, logoId: posix.basename(logoUrl) };
  }),
  accessCase(api.moveSponsor, SUBSCRIBED_ADMINS, async (scene) => {
    await sponsorId(scene);
    return { id: await sponsorId(scene), body: { order: 1 } };
  }),
  accessCase(api.deleteSponsor, SUBSCRIBED_ADMINS, async (scene) => ({
    id: await sponsorId(scene),
  })),
];
