import { SPORTS } from '@league/rules';
import { endpoint } from '../../endpoint.ts';
import { choice, nothing, pageOf, paging, record, sentOnce } from '../../fields.ts';
import { competition, competitionSettings } from './schemas.ts';

export const listCompetitions = endpoint({
  method: 'GET',
  path: '/clubs/:id/competitions',
  access: 'member',
  summary: 'Competitions, your own first and finished ones last. Only admins see drafts',
  query: record({ ...paging, sport: choice(SPORTS).optional() }),
  reply: pageOf(competition),
  follows: ['competitions'],
});

export const createCompetition = endpoint({
  method: 'POST',
  path: '/clubs/:id/competitions',
  access: 'admin',
  summary: 'Creates a draft competition',
  body: competitionSettings.shape(sentOnce),
  reply: competition,
});

export const getCompetition = endpoint({
  method: 'GET',
  path: '/competitions/:id',
  access: 'member',
  summary: "A competition's settings and state",
  reply: competition,
  follows: ['competitions'],
});

export const editCompetition = endpoint({
  method: 'PUT',
  path: '/competitions/:id',
  access: 'admin',
  summary: 'Changes the settings. The first result locks sport, type, format, scoring and bestOf',
  body: competitionSettings,
  reply: competition,
});

export const setCompetitionStatus = endpoint({
  method: 'PUT',
  path: '/competitions/:id/status',
  access: 'admin',
  summary: 'Finishes a live competition, or reopens a finished one',
  body: record({ status: choice(['live', 'finished']) }),
  reply: competition,
});

export const deleteCompetition = endpoint({
  method: 'DELETE',
  path: '/competitions/:id',
  access: 'admin',
  summary: 'Deletes a competition that has no results',
  reply: nothing,
});
