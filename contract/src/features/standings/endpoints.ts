import { endpoint } from '../../endpoint.ts';
import { list, record } from '../../fields.ts';
import { boxQuery } from '../entrants/schemas.ts';
import { gridMatch, table } from './schemas.ts';

export const getTable = endpoint({
  method: 'GET',
  path: '/competitions/:id/table',
  access: 'member',
  summary: "One box's table. Of a long ladder it has only the top, and listRungs has the rest",
  query: record(boxQuery),
  reply: table,
  follows: ['competitions', 'members'],
});

export const getGrid = endpoint({
  method: 'GET',
  path: '/competitions/:id/grid',
  access: 'member',
  summary: "One box's matches, for the grid that hangs on a clubhouse wall",
  query: record(boxQuery),
  reply: record({ matches: list(gridMatch) }),
  follows: ['competitions'],
});
