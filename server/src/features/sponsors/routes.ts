import { api } from '@league/contract';
import { inTransaction } from '../../context.ts';
import { atomicRoute, route } from '../../http/route.ts';
import { serveFile } from '../pictures/files.ts';
import { receivePicture } from '../pictures/receivePicture.ts';
import { addSponsor, deleteSponsor, editSponsor, moveSponsor, replaceLogo } from './commands.ts';
import { findLogoFile, listSponsors } from './queries.ts';

export const sponsorRoutes = [
  route(api.listSponsors, async (ctx) => ({ sponsors: await listSponsors(ctx) })),
  route(api.getSponsorLogo, async (ctx, { id, logoId, http }) =>
    serveFile(ctx, http, await findLogoFile(ctx, id, logoId)),
  ),

  route(api.addSponsor, async (ctx, { query, body }) => {
    const logo = await receivePicture(ctx, body, 'logo');
    return inTransaction(ctx, (atomic) => addSponsor(atomic, query, logo));
  }),
  route(api.replaceSponsorLogo, async (ctx, { id, body }) => {
    const logo = await receivePicture(ctx, body, 'logo');
    return inTransaction(ctx, (atomic) => replaceLogo(atomic, id, logo));
  }),
  atomicRoute(api.editSponsor, (ctx, { id, body }) => editSponsor(ctx, id, body)),
  atomicRoute(api.moveSponsor, (ctx, { id, body }) => moveSponsor(ctx, id, body.order)),
  atomicRoute(api.deleteSponsor, (ctx, { id }) => deleteSponsor(ctx, id)),
];
