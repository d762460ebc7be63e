import { endpoint } from '../../endpoint.ts';
import { id, line, record } from '../../fields.ts';
import { match } from '../matches/schemas.ts';
import { resultEntry } from './schemas.ts';

/** The entry that the caller was looking at. If it has been edited since, the call is refused. */
const seen = { entryId: id().optional() };

export const enterResult = endpoint({
  method: 'POST',
  path: '/matches/:id/result',
  access: 'member',
  summary: 'Enters a result, as a participant or an admin. It never changes a confirmed one',
  body: resultEntry,
  reply: match,
});

export const confirmResult = endpoint({
  method: 'POST',
  path: '/matches/:id/confirm',
  access: 'member',
  summary: "Confirms the other side's result, and recomputes the standings",
  body: record(seen),
  reply: match,
});

export const disputeResult = endpoint({
  method: 'POST',
  path: '/matches/:id/dispute',
  access: 'member',
  summary: "Disputes the other side's result, for an admin to settle",
  body: record({ ...seen, reason: line(300).required('Say what is wrong') }),
  reply: match,
});

export const correctResult = endpoint({
  method: 'PUT',
  path: '/matches/:id/result',
  access: 'admin',
  summary: 'Replaces a result in any state, which also settles a dispute',
  body: resultEntry,
  reply: match,
});

export const voidResult = endpoint({
  method: 'POST',
  path: '/matches/:id/void',
  access: 'admin',
  summary: 'Strikes a result out. A voided fixture can be played again',
  query: record(seen),
  reply: match,
});
