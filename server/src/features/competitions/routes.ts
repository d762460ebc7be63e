import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { createCompetition, deleteCompetition, setCompetitionStatus } from './commands.ts';
import { editCompetition } from './editCompetition.ts';
import { getCompetition, listCompetitions } from './queries.ts';

export const competitionRoutes = [
  route(api.listCompetitions, (ctx, { query }) => listCompetitions(ctx, query)),
  route(api.getCompetition, (ctx, { id }) => getCompetition(ctx, id)),
  atomicRoute(api.createCompetition, (ctx, { body }) => createCompetition(ctx, body)),
  atomicRoute(api.editCompetition, (ctx, { id, body }) => editCompetition(ctx, id, body)),
  atomicRoute(api.setCompetitionStatus, (ctx, { id, body }) =>
    setCompetitionStatus(ctx, id, body.status),
  ),
  atomicRoute(api.deleteCompetition, (ctx, { id }) => deleteCompetition(ctx, id)),
];
