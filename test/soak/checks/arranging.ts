import { api } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import type { Club } from '../club/club.ts';
import { byId, type Stored } from '../club/stored.ts';
import type { Findings } from './check.ts';

/** An unplayed match for which a time was accepted has one, and no match has a time unasked. */
export function* agreedTimesStand({ ledger }: Club, { matches }: Stored): Findings {
  const acceptances = Map.groupBy(ledger.sent(api.acceptTime), ({ input }) => input.id);
  for (const { id, scheduledAt } of matches.filter(({ events }) => events.length === 0)) {
    const sent = acceptances.get(id) ?? [];
    if (!scheduledAt && sent.some(({ reply }) => reply))
      yield ['lost', `the time agreed for match ${id} is gone`];
    if (scheduledAt && !sent.some(({ input }) => input.body.at === scheduledAt))
      yield ['wrong', `match ${id} has a time that nobody accepted`];
  }
}

export function* nobodyIsDoubleBooked(_: Club, { matches, competitions }: Stored): Findings {
  const arranged = matches.flatMap(({ id, players, result, scheduledAt, competitionId }) =>
    scheduledAt && !result && byId(competitions, competitionId).status === 'live'
      ? { id, players, at: Date.parse(scheduledAt) }
      : [],
  );
  for (const [index, one] of arranged.entries()) {
    for (const other of arranged.slice(0, index)) {
      const isClose = Math.abs(one.at - other.at) < 30 * MINUTE_MS;
      if (isClose && one.players.some((id) => other.players.includes(id)))
        yield ['doubled', `someone is to play matches ${one.id} and ${other.id} at once`];
    }
  }
}
