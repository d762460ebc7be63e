import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { countAudience } from '../notifications/audience.ts';
import { groupsFor } from '../notifications/groups.ts';
import { deleteAnnouncement, editAnnouncement, postAnnouncement } from './commands.ts';
import { getAnnouncement, listAllAnnouncements, listAnnouncements } from './queries.ts';

export const announcementRoutes = [
  route(api.listAnnouncements, (ctx, { query }) => listAnnouncements(ctx, query)),
  route(api.listAllAnnouncements, (ctx, { query }) => listAllAnnouncements(ctx, query)),
  route(api.getAnnouncement, (ctx, { id }) => getAnnouncement(ctx, id)),
  route(api.countAudience, (ctx, { id, query }) =>
    countAudience(ctx, id, { groups: groupsFor(id, query.sports ?? []) }),
  ),
  atomicRoute(api.postAnnouncement, (ctx, { body }) => postAnnouncement(ctx, body)),
  atomicRoute(api.editAnnouncement, (ctx, { id, body }) => editAnnouncement(ctx, id, body)),
  atomicRoute(api.deleteAnnouncement, (ctx, { id }) => deleteAnnouncement(ctx, id)),
];
