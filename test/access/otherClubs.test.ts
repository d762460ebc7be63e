import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { loadCases } from './accessCase.ts';
import { allowedCaller, isRefusal } from './answers.ts';
import { placesOfIds, valueAt, withValueAt } from './fields.ts';
import { send } from './send.ts';
import { stageTwoClubs } from './twoClubs.ts';

const IDS_AND_TIMES = /[\da-f]{8}-[\da-f-]{27}|\d\d:\d\d:\d\d\.\d+/g;
const INVITE_CODES = /\b[A-Z2-9]{8}(?=")/g;

const inClubs = (await loadCases()).filter(
  ({ answers }) => allowedCaller(answers) && isRefusal(answers.signedOut),
);
const clubs = await stageTwoClubs();
beforeEach(clubs.reset);
afterAll(clubs.close);

const rowsWith = (id, snapshot) =>
  Object.values(snapshot)
    .flat()
    .filter((row) => row.includes(id));

/** Sends our valid request with one id swapped for theirs. False if the request has no such id. */
async function compareWithUnknownId({ endpoint, answers, stage }, place) {
  await clubs.reset();
  const caller = allowedCaller(answers);
  const [ourCall, theirCall] = [await stage(clubs.ours), await stage(clubs.theirs)];
  const theirId = valueAt(theirCall, place);
  if (!theirId) return false;
  // An id that a phone makes up is theirs only once they have used it.
  if (rowsWith(theirId, await clubs.snapshot()).length === 0) {
    const { port } = clubs.theirs.world.server;
    await send(port, clubs.requestBy(caller, endpoint, theirCall, clubs.theirs));
  }

  const before = await clubs.snapshot();
  async function outcomeWith(id) {
    const request = clubs.requestBy(caller, endpoint, withValueAt(ourCall, place, id));
    const { status, text, changed, stored } = await clubs.attempt(request, before);
    expect(status).toBeLessThan(500);
    expect(rowsWith(clubs.theirs.club.id, stored)).toEqual(rowsWith(clubs.theirs.club.id, before));
    if (isRefusal(status)) expect(changed).toEqual([]);
    return { status, changed, text: text.replace(IDS_AND_TIMES, '*').replace(INVITE_CODES, '*') };
  }
  expect(await outcomeWith(theirId)).toEqual(await outcomeWith(randomUUID()));
  return true;
}

for (const [endpoint, cases] of Map.groupBy(inClubs, (known) => known.endpoint)) {
  for (const place of placesOfIds(endpoint)) {
    test(`${cases[0].name}: another club's ${place.join('.')} is like one that doesn't exist`, async () => {
      const compared = [];
      for (const known of cases) compared.push(await compareWithUnknownId(known, place));
      expect(compared, 'a case must give this id').toContain(true);
    });
  }
}
