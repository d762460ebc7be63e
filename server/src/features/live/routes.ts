import { api } from '@league/contract';
import { authorise } from '../../http/authorise.ts';
import { route } from '../../http/route.ts';

export const liveRoutes = [
  route(api.followClub, async (ctx, { http }) => {
    const { streams, club, member, sessionId, userId } = ctx;
    http.respond = false;
    streams.open(club.id, { response: http.res, ownerIds: [member.id, sessionId, userId] });
    // If their access ended since they were let in, the signal came before there was a stream to end.
    await authorise(ctx, api.followClub, http.get('Authorization'), club.id).catch(() =>
      http.res.end(),
    );
  }),
];
