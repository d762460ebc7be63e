import { api, isChallengeLadder, isNight } from '@league/contract';
import { rungsOf } from '@league/dev/actors/index.ts';
import type { Club } from '../club/club.ts';
import { byId, confirmedIn, within, type Stored } from '../club/stored.ts';
import { ladderAfter } from '../model/ladder.ts';
import { figuresOf, tableOf } from '../model/table.ts';
import { firstDifference, type Findings, type LaterFindings } from './check.ts';

type Competition = Stored['competitions'][number];

export async function* tablesMatchModel({ admin }: Club, stored: Stored): LaterFindings {
  for (const { competition, box, entrants } of boxesOf(stored)) {
    const matches = confirmedIn(competition, stored).filter((match) => match.box === box);
    const { rows } = await admin.call(api.getTable, { id: competition.id, query: { box } });
    const difference = firstDifference(rows, tableOf(entrants, matches));
    if (difference) yield ['wrong', `${competition.name}, box ${box}, shows ${difference}`];
  }
}

/** Only the server knows which of two racing requests came first, so the order is read from it. */
export async function* laddersMatchModel({ admin }: Club, stored: Stored): LaterFindings {
  for (const ladder of stored.competitions.filter(isChallengeLadder)) {
    const matches = confirmedIn(ladder, stored);
    const order = ladderAfter(
      within(ladder, stored.ladderSteps).map((step) => ({
        ...step,
        result: matches.find(({ id }) => id === step.matchId)?.result,
      })),
    );
    const current = within(ladder, stored.entrants).filter(({ withdrawn }) => !withdrawn);
    if (String(order.toSorted()) !== String(current.map(({ id }) => id).sort())) {
      yield ['wrong', `${ladder.name} doesn't give each entrant one rung`];
      continue;
    }
    const model = order.map((id, index) => {
      const { points, played, won } = figuresOf(byId(current, id), matches);
      return { id, rung: index + 1, points, played, won };
    });
    const difference = firstDifference(await rungsOf(admin, ladder), model);
    if (difference) yield ['wrong', `${ladder.name} shows ${difference}`];
  }
}

/** However many came and went, each two entrants of a box have one match. */
export function* everyoneMeetsOnce(_: Club, stored: Stored): Findings {
  for (const { competition, box, entrants } of boxesOf(stored)) {
    if (competition.format === 'doublesRotating') continue;
    const matches = within(competition, stored.matches).filter((match) => match.box === box);
    const current = entrants.filter(({ withdrawn }) => !withdrawn);
    const meetings = current.flatMap((one, index) =>
      current.slice(0, index).map((other) => [...one.memberIds, ...other.memberIds]),
    );
    for (const ids of meetings) {
      const { length } = matches.filter(({ players }) => ids.every((id) => players.includes(id)));
      const what = `${competition.name}, box ${box}, has ${length} matches for ${String(ids)}`;
      if (length !== 1) yield [length === 0 ? 'lost' : 'doubled', what];
    }
  }
}

function* boxesOf(
  stored: Stored,
): Iterable<{ competition: Competition; box: number; entrants: Stored['entrants'] }> {
  for (const competition of stored.competitions.filter(({ status }) => status !== 'draft')) {
    if (isChallengeLadder(competition) || isNight(competition)) continue;
    const boxes = Map.groupBy(within(competition, stored.entrants), ({ box }) => box);
    for (const [box, entrants] of boxes) yield { competition, box, entrants };
  }
}
