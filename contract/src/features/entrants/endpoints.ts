import { endpoint } from '../../endpoint.ts';
import { id, list, nothing, pageOf, paging, record, whole } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { entrant } from './schemas.ts';

export const listEntrants = endpoint({
  method: 'GET',
  path: '/competitions/:id/entrants',
  access: 'admin',
  summary: 'Current entrants by box and seed',
  query: record(paging),
  reply: pageOf(entrant),
  follows: ['competitions', 'members'],
});

export const addEntrants = endpoint({
  method: 'POST',
  path: '/competitions/:id/entrants',
  access: 'admin',
  summary: 'Enters players, or fixed pairs, as the lowest seeds',
  body: record({ entrants: list(list(id()).min(1).max(2)).min(1).max(LIMITS.entrants) }),
  reply: nothing,
});

export const seedEntrant = endpoint({
  method: 'PUT',
  path: '/entrants/:id/seed',
  access: 'admin',
  summary: "Moves an entrant in a draft's seeding order",
  body: record({ seed: whole().min(1).max(LIMITS.entrants) }),
  reply: nothing,
});

export const moveEntrant = endpoint({
  method: 'PUT',
  path: '/entrants/:id/box',
  access: 'admin',
  summary: 'Moves an entrant to another box, keeping their played matches',
  body: record({
    box: whole().min(1).max(LIMITS.entrants),
    /** As the admin saw it. Boxes are renumbered when one empties, so a stale move is refused. */
    boxCount: whole().optional(),
  }),
  reply: nothing,
});

export const withdrawEntrant = endpoint({
  method: 'DELETE',
  path: '/entrants/:id',
  access: 'admin',
  summary: 'Withdraws an entrant. Their played matches stay and still count',
  reply: nothing,
});
