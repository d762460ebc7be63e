import { endpoint } from '../../endpoint.ts';
import { choice, flag, id, list, nothing, pageOf, paging, record } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { person } from '../members/schemas.ts';
import { photo, photoToReview, REPORT_REASONS } from './schemas.ts';

const photoUpload = {
  /** Made on the phone. An upload that arrives twice takes effect once. */
  query: record({ uploadId: id() }),
  upload: { maxBytes: LIMITS.photoBytes },
  reply: photo,
};

export const uploadProfilePhoto = endpoint({
  method: 'POST',
  path: '/clubs/:id/profile-photos',
  access: 'member',
  summary: 'Sends your profile photo for approval, as JPEG, PNG or WebP',
  ...photoUpload,
});

export const uploadMatchPhoto = endpoint({
  method: 'POST',
  path: '/matches/:id/photos',
  access: 'member',
  summary: 'Sends your photo of a played match for approval, as a participant or an admin',
  ...photoUpload,
});

export const getPhotoFile = endpoint({
  method: 'GET',
  path: '/photos/:id/file',
  access: 'member',
  summary: "The picture. Until it is approved, only its uploader and the club's admins get it",
  produces: 'image/jpeg',
});

export const removePhoto = endpoint({
  method: 'DELETE',
  path: '/photos/:id',
  access: 'member',
  summary: 'Deletes a photo of your own',
  reply: nothing,
  whileInactive: true,
});

export const listMatchPhotos = endpoint({
  method: 'GET',
  path: '/matches/:id/photos',
  access: 'member',
  summary: "A match's approved photos, which is one for each uploader at most, and your own",
  reply: record({ photos: list(photo), canAdd: flag() }),
  follows: ['photos', 'members', 'competitions'],
});

export const listClubPhotos = endpoint({
  method: 'GET',
  path: '/clubs/:id/photos',
  access: 'member',
  summary: "The club's approved photos, newest first",
  query: record(paging),
  reply: pageOf(photo),
  follows: ['photos', 'members'],
});

export const getProfilePhoto = endpoint({
  method: 'GET',
  path: '/memberships/:id/photo',
  access: 'member',
  summary: "A member's approved profile photo",
  reply: record({ photo: photo.nullable() }),
  follows: ['photos', 'members'],
});

export const getPhotoSettings = endpoint({
  method: 'GET',
  path: '/clubs/:id/photo-settings',
  access: 'member',
  summary: 'Your profile photo and any newer one, newest first, and whose photos you have hidden',
  reply: record({ profilePhotos: list(photo), hiddenMembers: list(person) }),
  follows: ['photos', 'members'],
});

export const hidePhotosOf = endpoint({
  method: 'PUT',
  path: '/clubs/:id/hidden-members/:memberId',
  access: 'member',
  summary: "Hides a member's photos from you. They aren't told",
  reply: nothing,
  whileInactive: true,
});

export const showPhotosOf = endpoint({
  method: 'DELETE',
  path: '/clubs/:id/hidden-members/:memberId',
  access: 'member',
  summary: "Shows you a member's photos again",
  reply: nothing,
  whileInactive: true,
});

export const reportPhoto = endpoint({
  method: 'POST',
  path: '/photos/:id/report',
  access: 'member',
  summary: 'Puts an approved photo back in the moderation queue, and takes it out of your lists',
  body: record({ reason: choice(REPORT_REASONS) }),
  reply: nothing,
});

export const listPhotosToReview = endpoint({
  method: 'GET',
  path: '/clubs/:id/photos-to-review',
  access: 'admin',
  summary: 'The moderation queue: new and reported photos, longest wait first',
  query: record(paging),
  reply: pageOf(photoToReview),
  follows: ['photos', 'members'],
});

export const approvePhoto = endpoint({
  method: 'POST',
  path: '/photos/:id/approve',
  access: 'admin',
  summary: 'Shows a new photo to the club, or keeps a reported one',
  reply: nothing,
});

export const rejectPhoto = endpoint({
  method: 'POST',
  path: '/photos/:id/reject',
  access: 'admin',
  summary: 'Rejects a photo, even an approved one, and deletes its file',
  reply: nothing,
});
