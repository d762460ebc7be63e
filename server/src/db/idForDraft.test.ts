import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const BOXES = { type: 'box', sport: 'squash', format: 'singles', scoring: 'standard' };

test.each([
  ['a club', api.createClub, { name: 'Hilltop', sports: ['padel'] }, { name: 'Hillside' }],
  ['an invite', api.createInvite, { validForDays: 7 }, { validForDays: 30 }],
  [
    'a competition',
    api.createCompetition,
    { ...BOXES, name: 'Spring', startDate: '2027-03-01' },
    { name: 'Summer' },
  ],
])('a request for %s that is sent twice makes one', async (_, endpoint, details, change) => {
  const [ours, theirs] = [await world.club(), await world.club()];
  const draftId = randomUUID();
  const create = async ({ id, admin }, more) =>
    (await admin.call(endpoint, { id, body: { ...details, ...more, draftId } })).id;

  const [first, again] = await Promise.all([create(ours), create(ours)]);

  expect(again).toBe(first);
  expect(await create(ours, change)).not.toBe(first);
  expect(await create(theirs)).not.toBe(first);
});
