import { endpoint } from '../../endpoint.ts';
import { instant, list, record } from '../../fields.ts';
import { match } from '../matches/schemas.ts';
import { MOST_PROPOSED_TIMES, slot } from './schemas.ts';

export const proposeTimes = endpoint({
  method: 'PUT',
  path: '/matches/:id/proposal',
  access: 'member',
  summary: 'Proposes times to the other side. An agreed time stands until they accept another',
  body: record({ slots: list(slot).min(1, 'Choose a time').max(MOST_PROPOSED_TIMES) }),
  reply: match,
});

export const dropProposedTimes = endpoint({
  method: 'DELETE',
  path: '/matches/:id/proposal',
  access: 'member',
  summary: "Withdraws your side's proposed times, or declines the other side's",
  reply: match,
});

export const acceptTime = endpoint({
  method: 'PUT',
  path: '/matches/:id/time',
  access: 'member',
  summary: 'Accepts one of the times that the other side proposed',
  body: record({ at: instant() }),
  reply: match,
});

export const cancelTime = endpoint({
  method: 'DELETE',
  path: '/matches/:id/time',
  access: 'member',
  summary: 'Cancels the agreed time. The match is still to be played',
  reply: match,
});
