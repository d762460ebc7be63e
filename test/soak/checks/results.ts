import { isDeepStrictEqual } from 'node:util';
import { api, type Match, type ResultEntry } from '@league/contract';
import type { Club } from '../club/club.ts';
import type { Ledger } from '../club/ledger.ts';
import type { Stored } from '../club/stored.ts';
import { isPossible, statesOf, UNPLAYED, type MatchState } from '../model/match.ts';
import type { Findings } from './check.ts';

const ENTRIES = [api.enterResult, api.correctResult];
const VERDICTS = [api.confirmResult, api.disputeResult, api.voidResult, api.withdrawChallenge];

/** Every acknowledged entry is in its match's history exactly once, with the score that was sent. */
export function* entriesAreKept({ ledger }: Club, { matches }: Stored): Findings {
  for (const { input } of ENTRIES.flatMap(ledger.acknowledged)) {
    const match = matches.find(({ id }) => id === input.id);
    if (!match && mayHaveGone(ledger, input.id)) continue;

    const [kept, again] =
      match?.events.filter(({ entryId }) => entryId === input.body.entryId) ?? [];
    const entry = `entry ${input.body.entryId} for match ${input.id}`;
    if (!kept?.result) yield ['lost', `${entry} is gone`];
    else if (again) yield ['doubled', `${entry} is there twice`];
    else if (!isSameScore(kept.result, input.body)) yield ['wrong', `${entry} has another score`];
  }
}

/** Each state in which a reply showed a match is one that its history passes through. */
export function* repliesWereTrue({ ledger }: Club, { matches }: Stored): Findings {
  for (const told of matchesAsTold(ledger)) {
    const match = matches.find(({ id }) => id === told.id);
    if (match && !statesOf(match).some((state) => isDeepStrictEqual(state, stateOf(told))))
      yield ['lost', `match ${told.id} was acknowledged as ${told.status}, and never was`];
  }
}

/** Unless an admin voided that very result, or corrected it afterwards. */
export function* confirmedResultsStand({ ledger }: Club, { matches }: Stored): Findings {
  const voided = ledger.sent(api.voidResult).map(({ input }) => input.query?.entryId);
  const corrections = ledger.sent(api.correctResult).map(({ input }) => input.body.entryId);
  for (const { id, status, result } of matchesAsTold(ledger)) {
    if (status !== 'confirmed' || !result || voided.includes(result.entryId)) continue;
    const match = matches.find((each) => each.id === id);
    if (!match && mayHaveGone(ledger, id)) continue;
    const entries = match?.events.flatMap(({ entryId }) => entryId ?? []) ?? [];
    const since = entries.slice(entries.indexOf(result.entryId) + 1);
    if (since.some((entryId) => corrections.includes(entryId))) continue;
    if (match?.status !== 'confirmed' || !isDeepStrictEqual(match.result, result))
      yield ['lost', `match ${id} lost a confirmed result that no admin asked to change`];
  }
}

/** Each event could follow the one before, and the last leaves the match as it is stored. */
export function* historiesAddUp(_: Club, { matches }: Stored): Findings {
  for (const match of matches) {
    const states = statesOf(match);
    for (const [index, event] of match.events.entries()) {
      const before = states[index - 1] ?? UNPLAYED;
      if (isPossible(before, event)) continue;
      const harm = match.events[index - 1]?.kind === event.kind ? 'doubled' : 'wrong';
      yield [harm, `match ${match.id} was ${event.kind} while ${before.status}`];
    }
    if (!isDeepStrictEqual(states.at(-1) ?? UNPLAYED, stateOf(match)))
      yield ['wrong', `match ${match.id} is not as its history leaves it`];
  }
}

/** A voided match is unplayed again, so it goes when the draw no longer needs it. */
function mayHaveGone(ledger: Ledger, matchId: string): boolean {
  return ledger.sent(api.voidResult).some(({ input }) => input.id === matchId);
}

function matchesAsTold(ledger: Ledger): Match[] {
  return [...ENTRIES, ...VERDICTS].flatMap(ledger.acknowledged).map(({ reply }) => reply);
}

function stateOf({ status, result }: Pick<Match, 'status' | 'result'>): MatchState {
  return { status, entryId: result?.entryId ?? null };
}

function isSameScore(kept: ResultEntry, sent: ResultEntry): boolean {
  return isDeepStrictEqual(
    [kept.games, kept.outcome, kept.concededBy],
    [sent.games, sent.outcome ?? 'played', sent.concededBy ?? null],
  );
}
