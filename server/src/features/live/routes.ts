import { api } from '@league/contract';
import { route } from '../../http/route.ts';

export const liveRoutes = [
  route(api.followClub, ({ streams, club, member, sessionId, userId }, { http }) => {
    http.respond = false;
    streams.open(club.id, { response: http.res, ownerIds: [member.id, sessionId, userId] });
  }),
];
