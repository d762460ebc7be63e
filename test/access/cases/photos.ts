import { randomUUID } from 'node:crypto';
import { api, type Input } from '@league/contract';
import { addMatchPhoto, addProfilePhoto, approvePhoto } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, NOBODY, PARTICIPANT_ALONE } from '../answers.ts';
import { SUBSCRIBED_ADMINS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import { ofClub, type Scene } from '../scene.ts';
import { smallPicture } from '../smallPicture.ts';

async function uploadTo({ id }: { id: string }): Promise<Input<typeof api.uploadMatchPhoto>> {
  return { id, query: { uploadId: randomUUID() }, body: await smallPicture() };
}

/** The participant's match photo: pending, unless the admin has given this verdict. */
function ofPhoto(verdict?: typeof api.approvePhoto | typeof api.rejectPhoto) {
  return async ({ admin, participant, confirmed }: Scene): Promise<{ id: string }> => {
    const { id } = await addMatchPhoto(confirmed, participant, smallPicture());
    if (verdict) await admin.call(verdict, { id });
    return { id };
  };
}

export const cases = [
  accessCase(api.uploadProfilePhoto, SUBSCRIBED_MEMBERS, ({ club }) => uploadTo(club)),
  accessCase(api.uploadMatchPhoto, { ...SUBSCRIBED_MEMBERS, member: 403 }, ({ confirmed }) =>
    uploadTo(confirmed),
  ),
  accessCase(api.getPhotoFile, { about: 'pending', ...MEMBERS, member: 404 }, ofPhoto()),
  accessCase(api.getPhotoFile, { about: 'approved', ...MEMBERS }, ofPhoto(api.approvePhoto)),
  accessCase(api.getPhotoFile, { about: 'rejected', ...NOBODY }, ofPhoto(api.rejectPhoto)),
  accessCase(api.removePhoto, PARTICIPANT_ALONE, ofPhoto(api.approvePhoto)),
  accessCase(api.listMatchPhotos, MEMBERS, ({ confirmed }) => ({ id: confirmed.id })),
  accessCase(api.listClubPhotos, MEMBERS, ofClub),
  accessCase(api.getProfilePhoto, MEMBERS, async ({ club, participant }) => {
    await approvePhoto(club, await addProfilePhoto(club, participant, smallPicture()));
    return { id: participant.id };
  }),
  accessCase(api.getPhotoSettings, MEMBERS, ofClub),
  ...[api.hidePhotosOf, api.showPhotosOf].map((endpoint) =>
    accessCase(endpoint, MEMBERS, ({ club, opponent }) => ({ id: club.id, memberId: opponent.id })),
  ),
  accessCase(api.reportPhoto, { ...SUBSCRIBED_MEMBERS, participant: 409 }, async (scene) => ({
    ...(await ofPhoto(api.approvePhoto)(scene)),
    body: { reason: 'offensive' },
  })),
  accessCase(api.listPhotosToReview, ADMINS, ofClub),
  accessCase(api.approvePhoto, SUBSCRIBED_ADMINS, ofPhoto()),
  accessCase(api.rejectPhoto, SUBSCRIBED_ADMINS, ofPhoto()),
];
