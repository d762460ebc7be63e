import { afterAll, expect, test } from 'vitest';
import { loadCases } from './accessCase.ts';
import { faultsIn, tryBadInput } from './badInput/tryBadInput.ts';
import { stageTwoClubs } from './twoClubs.ts';

const cases = await loadCases();
const clubs = await stageTwoClubs();
afterAll(clubs.close);

for (const known of cases) {
  test(`${known.name}: bad input is refused by name, and changes nothing`, async () => {
    const trials = await tryBadInput(clubs, known, 'oneOfEachKind');
    expect(trials).not.toEqual([]);
    expect(faultsIn(trials)).toEqual([]);
  });
}
