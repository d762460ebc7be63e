import { endpoint } from '../../endpoint.ts';
import { id, list, nothing, paging, record, whole, words } from '../../fields.ts';
import { competition } from '../competitions/schemas.ts';
import { match } from '../matches/schemas.ts';
import { foothold, rung } from './schemas.ts';

export const listRungs = endpoint({
  method: 'GET',
  path: '/competitions/:id/rungs',
  access: 'member',
  summary: "A ladder's rungs from the top. The first page also has yours, and those in your reach",
  query: record(paging),
  reply: record({ items: list(rung), next: words().nullable(), foothold: foothold.nullable() }),
  follows: ['competitions', 'members'],
});

export const getRung = endpoint({
  method: 'GET',
  path: '/entrants/:id/rung',
  access: 'member',
  summary: "An entrant's rung, and their matches on that ladder, latest first",
  query: record(paging),
  reply: record({
    rung,
    competition,
    /** Theirs, if you may challenge for them: you are an admin, and they have no account. */
    foothold: foothold.nullable(),
    items: list(match),
    next: words().nullable(),
  }),
  follows: ['competitions', 'members'],
});

export const moveToRung = endpoint({
  method: 'PUT',
  path: '/entrants/:id/rung',
  access: 'admin',
  summary: 'Puts an entrant on another rung. Everyone between moves by one',
  body: record({ rung: whole().min(1) }),
  reply: nothing,
});

export const sendChallenge = endpoint({
  method: 'POST',
  path: '/competitions/:id/challenges',
  access: 'member',
  summary: 'Challenges an entrant within reach above. The challenger is side A of the match',
  body: record({
    opponentId: id(),
    /** Your own entrant, unless given. An admin may give one that has no account. */
    challengerId: id().optional(),
    /** Made on the phone. A challenge that arrives again, however late, is not opened twice. */
    draftId: id().optional(),
  }),
  reply: match,
});

export const withdrawChallenge = endpoint({
  method: 'POST',
  path: '/matches/:id/withdraw',
  access: 'member',
  summary: 'Withdraws a challenge that has no result, as its challenger or an admin',
  reply: match,
});
