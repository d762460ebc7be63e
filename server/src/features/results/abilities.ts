import type { Match } from '@league/contract';
import type { Side } from '@league/rules';
import type { Viewer } from '../../context.ts';
import { isPlayable, type Playability } from '../matches/playable.ts';
import type { MatchRow } from '../matches/tables.ts';

type MatchState = Playability & Pick<MatchRow, 'sideA' | 'sideB' | 'result'>;

/**
 * What someone is to a match. An admin who played in it is a player like any other, and the
 * partner of whoever entered the result is a reporter too.
 */
export type Part = 'reporter' | 'opponent' | 'referee' | 'onlooker';

export function sideOf(
  { sideA, sideB }: Pick<MatchState, 'sideA' | 'sideB'>,
  memberId: string,
): Side | null {
  if (sideA.includes(memberId)) return 'A';
  return sideB.includes(memberId) ? 'B' : null;
}

export function partOf(match: MatchState, viewer: Viewer): Part {
  const side = sideOf(match, viewer.id);
  if (!side) return viewer.role === 'admin' ? 'referee' : 'onlooker';
  return !match.result || sideOf(match, match.result.enteredBy) === side ? 'reporter' : 'opponent';
}

/** What the viewer may do next. Commands enforce it, and replies carry it to the app. */
export function abilities(match: MatchState, viewer: Viewer): Match['can'] {
  const part = partOf(match, viewer);
  const isAwaiting = match.status === 'awaitingConfirmation';
  return {
    enter: part !== 'onlooker' && (isPlayable(match) || isAwaiting),
    confirm: isAwaiting && (part === 'opponent' || part === 'referee'),
    dispute: isAwaiting && part === 'opponent',
    correct: viewer.role === 'admin' && match.result !== null,
  };
}
