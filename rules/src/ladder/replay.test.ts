import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { replayLadder } from './replay.ts';

const at = '2027-01-07T19:00:00.000Z';
const joining = (ids) => ids.split('').map((id) => ({ kind: 'join', id, at }));
const challenge = (id, opponentId, isWon) => ({ kind: 'challenge', id, opponentId, isWon, at });
const orderOf = (ladder) => ladder.map(({ id }) => id).join('');
const after = (...steps) => replayLadder([...joining('ABCDE'), ...steps]);

const anyone = fc.constantFrom(...'ABCDEFGH'.split(''));
const anySteps = fc.array(
  fc.record({
    kind: fc.constantFrom('join', 'leave', 'move', 'challenge'),
    id: anyone,
    opponentId: anyone,
    isWon: fc.boolean(),
    rung: fc.integer({ min: 1, max: 10 }),
    at: fc.constant(at),
  }),
  { maxLength: 60, size: 'max' },
);

test("a winning challenger takes the loser's rung, and everyone between moves down one", () => {
  const ladder = after(challenge('D', 'B', true));
  expect(orderOf(ladder)).toBe('ADBCE');
  expect(ladder.map(({ movement }) => movement)).toEqual([0, 2, -1, -1, 0]);
});

test('nothing moves when the challenger loses, or wins from above', () => {
  expect(after(challenge('D', 'B', false), challenge('A', 'C', true))).toEqual(after());
});

test('a move down lifts everyone who is passed', () => {
  const ladder = after({ kind: 'move', id: 'A', rung: 3, at });
  expect(orderOf(ladder)).toBe('BCADE');
  expect(ladder.map(({ movement }) => movement)).toEqual([1, 1, -2, 0, 0]);
});

test('rungs are always 1 to n, held by those who joined and have not left', async () => {
  await fc.assert(
    fc.property(anySteps, (steps) => {
      const present = new Set('ABCDE');
      for (const { kind, id } of steps) {
        if (kind === 'join') present.add(id);
        if (kind === 'leave') present.delete(id);
      }
      const ladder = after(...steps);
      expect(ladder.map(({ rung }) => rung)).toEqual([...present].map((_, index) => index + 1));
      expect(new Set(orderOf(ladder))).toEqual(present);
    }),
  );
});

test('a challenge applied to the rungs between its two sides agrees with a whole replay', async () => {
  await fc.assert(
    fc.property(anySteps, anyone, anyone, (steps, id, opponentId) => {
      const before = after(...steps);
      const ends = [id, opponentId].map((each) => orderOf(before).indexOf(each));
      const [first, last] = [Math.min(...ends), Math.max(...ends)];
      fc.pre(first >= 0);
      const win = { kind: 'challenge', id, opponentId, isWon: true, at } as const;
      const stretch = replayLadder([win], before.slice(first, last + 1));
      expect([...before.slice(0, first), ...stretch, ...before.slice(last + 1)]).toEqual(
        after(...steps, win),
      );
    }),
  );
});
