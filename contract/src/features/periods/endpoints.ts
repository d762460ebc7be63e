import { endpoint } from '../../endpoint.ts';
import { flag, nothing, pageOf, paging, record, whole } from '../../fields.ts';
import { competition } from '../competitions/schemas.ts';
import { absentee, boxWinner, pastPeriod, periodRules } from './schemas.ts';

export const setPeriodRules = endpoint({
  method: 'PUT',
  path: '/competitions/:id/period-rules',
  access: 'admin',
  summary: 'Sets how many go up and down, and whether a box league rolls over by itself',
  body: periodRules,
  reply: competition,
});

export const getLooseEnds = endpoint({
  method: 'GET',
  path: '/competitions/:id/loose-ends',
  access: 'admin',
  summary: 'How many matches would not count if the period closed now',
  reply: record({ unplayed: whole(), unconfirmed: whole() }),
  follows: ['competitions'],
});

export const closePeriod = endpoint({
  method: 'POST',
  path: '/competitions/:id/close',
  access: 'admin',
  summary: "Finishes a box league's period, and replies with a draft of the next",
  reply: competition,
});

export const listPastPeriods = endpoint({
  method: 'GET',
  path: '/competitions/:id/periods',
  access: 'member',
  summary: "A box league's finished periods, latest first",
  query: record(paging),
  reply: pageOf(pastPeriod),
  follows: ['competitions', 'members'],
});

export const listBoxWinners = endpoint({
  method: 'GET',
  path: '/competitions/:id/winners',
  access: 'member',
  summary: 'Who won each box of a finished period',
  query: record(paging),
  reply: pageOf(boxWinner),
  follows: ['competitions', 'members'],
});

export const setSittingOut = endpoint({
  method: 'PUT',
  path: '/competitions/:id/sitting-out',
  access: 'member',
  summary: 'Says whether you, or your pair, will sit out the period after this one',
  body: record({ sitsOutNext: flag() }),
  reply: nothing,
});

export const listAbsentees = endpoint({
  method: 'GET',
  path: '/competitions/:id/absentees',
  access: 'admin',
  summary: 'Those left out of a period, and why',
  query: record(paging),
  reply: pageOf(absentee),
  follows: ['competitions', 'members'],
});

export const sitEntrantOut = endpoint({
  method: 'POST',
  path: '/entrants/:id/sit-out',
  access: 'admin',
  summary: "Takes an entrant out of a box league's draft, to return in the period after",
  reply: nothing,
});

export const restoreAbsentee = endpoint({
  method: 'POST',
  path: '/absentees/:id/restore',
  access: 'admin',
  summary: 'Puts someone who was left out of a draft back in their box',
  reply: nothing,
});
