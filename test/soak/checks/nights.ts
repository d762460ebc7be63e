import { api, isNight } from '@league/contract';
import type { Club } from '../club/club.ts';
import { confirmedIn, within, type Stored } from '../club/stored.ts';
import { nightTableOf } from '../model/night.ts';
import { firstDifference, type Findings, type LaterFindings } from './check.ts';

export async function* nightsMatchModel({ admin }: Club, stored: Stored): LaterFindings {
  for (const night of stored.competitions.filter(isNight)) {
    const { table } = await admin.call(api.getNight, { id: night.id });
    const entrants = within(night, stored.entrants);
    const model = nightTableOf(night.pointsTotal ?? 0, entrants, confirmedIn(night, stored));
    const difference = firstDifference(table, model);
    if (difference) yield ['wrong', `night ${night.id} shows ${difference}`];
  }
}

/** Each acknowledged night and round is there, and nobody is on two courts in a round. */
export function* nightsAreDrawnOnce({ ledger }: Club, stored: Stored): Findings {
  const nights = stored.competitions.filter(isNight);
  if (nights.length > ledger.sent(api.startNight).length)
    yield ['doubled', 'there are more club nights than were started'];

  const drawn = [
    ...ledger.acknowledged(api.startNight).map(({ reply }) => ({ id: reply.id, round: 1 })),
    ...ledger.acknowledged(api.drawRound).map(({ input }) => ({ id: input.id, ...input.body })),
  ];
  for (const { id, round } of drawn) {
    const onCourt = within({ id }, stored.matches)
      .filter((match) => match.round === round)
      .flatMap(({ players }) => players);
    if (onCourt.length === 0) yield ['lost', `round ${round} of night ${id} is gone`];
    if (new Set(onCourt).size < onCourt.length)
      yield ['doubled', `someone has two courts in round ${round} of night ${id}`];
  }
}
