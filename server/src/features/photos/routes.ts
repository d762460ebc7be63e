import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { serveFile } from '../pictures/files.ts';
import { hidePhotosOf, showPhotosOf } from './hiding.ts';
import { approvePhoto, listPhotosToReview, rejectPhoto, reportPhoto } from './moderation.ts';
import {
  findProfilePhoto,
  findVisibleFile,
  getPhotoSettings,
  listClubPhotos,
  listMatchPhotos,
} from './queries.ts';
import { removePhoto } from './removal.ts';
import { uploadPhoto } from './upload.ts';

export const photoRoutes = [
  route(api.uploadProfilePhoto, (ctx, { query, body }) =>
    uploadPhoto(ctx, { ...query, matchId: null }, body),
  ),
  route(api.uploadMatchPhoto, (ctx, { id, query, body }) =>
    uploadPhoto(ctx, { ...query, matchId: id }, body),
  ),
  atomicRoute(api.removePhoto, (ctx, { id }) => removePhoto(ctx, id)),

  route(api.getPhotoFile, async (ctx, { id, http }) =>
    serveFile(ctx, http, await findVisibleFile(ctx, id)),
  ),
  route(api.listMatchPhotos, (ctx, { id }) => listMatchPhotos(ctx, id)),
  route(api.listClubPhotos, (ctx, { query }) => listClubPhotos(ctx, query)),
  route(api.getProfilePhoto, async (ctx, { id }) => ({ photo: await findProfilePhoto(ctx, id) })),
  route(api.getPhotoSettings, getPhotoSettings),

  atomicRoute(api.hidePhotosOf, (ctx, { memberId }) => hidePhotosOf(ctx, memberId)),
  route(api.showPhotosOf, (ctx, { memberId }) => showPhotosOf(ctx, memberId)),
  atomicRoute(api.reportPhoto, (ctx, { id, body }) => reportPhoto(ctx, id, body.reason)),

  route(api.listPhotosToReview, (ctx, { query }) => listPhotosToReview(ctx, query)),
  atomicRoute(api.approvePhoto, (ctx, { id }) => approvePhoto(ctx, id)),
  atomicRoute(api.rejectPhoto, (ctx, { id }) => rejectPhoto(ctx, id)),
];
