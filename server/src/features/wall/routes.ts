import { api, Refusal, type Change, type Topic } from '@league/contract';
import { atomicRoute, route, throttledByAddress } from '../../http/route.ts';
import { wallFileRoutes } from './files.ts';
import { findWall } from './findWall.ts';
import { createWallLink, getWallLink, revokeWallLink } from './links.ts';
import { showWall } from './showWall.ts';

const SHOWN: readonly Topic[] = ['competitions', 'members', 'club'];
const STREAMS_BY_ADDRESS = { name: 'wallStreams', tries: 300, perMinutes: 10 };

export const wallRoutes = [
  route(api.getWallLink, (ctx, { id }) => getWallLink(ctx, id)),
  atomicRoute(api.createWallLink, (ctx, { id }) => createWallLink(ctx, id)),
  atomicRoute(api.revokeWallLink, (ctx, { id }) => revokeWallLink(ctx, id)),
  route(api.getWall, (ctx, request) => showWall(ctx, request, 1)),
  route(api.getWallPage, (ctx, request) => showWall(ctx, request, Number.parseInt(request.page))),
  ...throttledByAddress(STREAMS_BY_ADDRESS, [
    route(api.followWall, async (ctx, { code, http }) => {
      const wall = await findWall(ctx, code);
      if (!wall) throw Refusal.notFound();
      const { id } = wall.competition;
      const watches = ({ topic, competitionId = id }: Change): boolean =>
        SHOWN.includes(topic) && competitionId === id;
      http.respond = false;
      ctx.streams.open(wall.club.id, { response: http.res, ownerIds: [wall.linkId], watches });
      // If it was revoked just now, the signal came before there was a stream to end.
      if (!(await findWall(ctx, code).catch(() => null))) http.res.end();
    }),
  ]),
  ...wallFileRoutes,
];
