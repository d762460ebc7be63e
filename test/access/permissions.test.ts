import { api } from '@league/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { loadCases } from './accessCase.ts';
import { allowedCaller, CALLERS, isRefusal } from './answers.ts';
import { endTrial, stageTwoClubs } from './twoClubs.ts';

const cases = await loadCases();
const clubs = await stageTwoClubs();
beforeEach(clubs.reset);
afterAll(clubs.close);

test('every endpoint has a case in test/access/cases that lets someone in', () => {
  const covered = cases.filter(({ answers }) => allowedCaller(answers)).map((c) => c.endpoint);
  expect(Object.keys(api).filter((name) => !covered.includes(api[name]))).toEqual([]);
});

for (const { name, endpoint, answers, stage } of cases) {
  test(`${name}: each caller gets their answer, and a refusal changes nothing`, async () => {
    const call = await stage(clubs.ours);
    const given = {};

    async function callAs(callers) {
      const before = await clubs.snapshot();
      for (const caller of callers) {
        const request = clubs.requestBy(caller, endpoint, call);
        const { status, text, changed } = await clubs.attempt(request, before);
        const answer = status === 200 && answers[caller] === 'ignored' ? 'ignored' : status;
        given[caller] = answer === answers[caller] ? answer : `${status} ${text.slice(0, 200)}`;
        if (isRefusal(answer)) expect(changed, `changed by ${caller}`).toEqual([]);
        else endpoint.reply?.validateSync(JSON.parse(text), { strict: true });
      }
    }

    await callAs(CALLERS.filter((caller) => !caller.startsWith('expired')));
    await endTrial(clubs.ours);
    await callAs(CALLERS.filter((caller) => caller.startsWith('expired')));
    expect(given).toEqual(answers);
  });
}
