import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ALL_PLAY_ALL, drawCycles, keyOfMeeting, playersIn, ROTATING_PAIRS } from '../index.ts';

const idsOf = (size, prefix = 'p') => Array.from({ length: size }, (_, at) => `${prefix}${at}`);
const partnersIn = (matches) =>
  matches.flatMap(({ sideA, sideB }) => [sideA, sideB].map((side) => side.toSorted().join()));
const asEarlier = (matches, played, roundsGone = 0) => {
  const keys = new Set(played.map(keyOfMeeting));
  return matches.map((match) => ({
    ...match,
    isPlayed: keys.has(keyOfMeeting(match)) && match.cycle === 1,
    isPast: match.round <= roundsGone,
  }));
};

/** Checks `holds` of part-played cycles that some have left and others have joined. */
function afterAnyChange(method, holds) {
  const change = fc.record({
    size: fc.integer({ min: 4, max: 14 }),
    leaving: fc.nat(2),
    joining: fc.nat(3),
  });
  return fc.assert(
    fc.property(change, fc.gen(), ({ size, leaving, joining }, pick) => {
      const before = drawCycles(method, idsOf(size), 1);
      const played = pick(fc.subarray, before, { minLength: 1 });
      const ids = [...idsOf(size).slice(leaving), ...idsOf(joining, 'new')];
      holds({ ids, played, after: drawCycles(method, ids, 1, asEarlier(before, played)) });
    }),
  );
}

describe.each([
  ['a round robin', ALL_PLAY_ALL],
  ['rotating pairs', ROTATING_PAIRS],
])('when the players of %s change', (_, method) => {
  test('played matches stay, and leavers have no others', async () => {
    await afterAnyChange(method, ({ ids, played, after }) => {
      const keys = played.map(keyOfMeeting);
      const unplayed = after.filter((match) => !keys.includes(keyOfMeeting(match)));
      expect(after.length - unplayed.length).toBe(played.length);
      expect(unplayed.flatMap(playersIn).filter((id) => !ids.includes(id))).toEqual([]);
    });
  });

  test('nobody plays twice in a round', async () => {
    await afterAnyChange(method, ({ after }) => {
      const turns = after.flatMap((match) => playersIn(match).map((id) => `${match.round} ${id}`));
      expect(new Set(turns).size).toBe(turns.length);
    });
  });

  test('drawing again changes nothing', async () => {
    await afterAnyChange(method, ({ ids, played, after }) => {
      expect(drawCycles(method, ids, 1, asEarlier(after, played))).toEqual(after);
    });
  });

  test('a newcomer gets no match in a round that has gone', () => {
    const before = drawCycles(method, idsOf(7), 1);
    const earlier = asEarlier(before, before.slice(0, 1), 3);
    const gone = (matches) => matches.filter(({ round }) => round <= 3);
    expect(gone(drawCycles(method, [...idsOf(7), 'new'], 1, earlier))).toEqual(gone(before));
  });
});

test('after a change to a round robin, everyone still meets everyone once', async () => {
  await afterAnyChange(ALL_PLAY_ALL, ({ ids, after }) => {
    const among = after.filter((match) => playersIn(match).every((id) => ids.includes(id)));
    expect(among).toHaveLength((ids.length * (ids.length - 1)) / 2);
    expect(new Set(among.map(keyOfMeeting)).size).toBe(among.length);
  });
});

test('after a change to rotating pairs, no partnership repeats', async () => {
  await afterAnyChange(ROTATING_PAIRS, ({ after }) => {
    expect(new Set(partnersIn(after)).size).toBe(after.length * 2);
  });
});

test.each([
  ['a ninth player joins', [...idsOf(8), 'new'], 36],
  ['the eighth player leaves', idsOf(7), 22],
])('when %s after a round, every partnership is still played', (_, ids, pairs) => {
  const before = drawCycles(ROTATING_PAIRS, idsOf(8), 1);
  const after = drawCycles(ROTATING_PAIRS, ids, 1, asEarlier(before, before.slice(0, 2)));
  expect(new Set(partnersIn(after)).size).toBe(pairs);
});

test('newcomers add nothing to a cycle that the others have moved on from', () => {
  const before = drawCycles(ROTATING_PAIRS, idsOf(4), 2);
  const after = drawCycles(ROTATING_PAIRS, idsOf(8), 2, asEarlier(before, before));
  const sizeOf = (cycle) => after.filter((match) => match.cycle === cycle).length;
  expect([sizeOf(1), sizeOf(2)]).toEqual([3, 14]);
});
