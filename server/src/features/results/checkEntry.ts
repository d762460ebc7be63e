import { isChallengeLadder, Refusal, type MatchResult, type ResultEntry } from '@league/contract';
import {
  checkOutcome,
  dayIn,
  describeFault,
  HOUR_MS,
  later,
  withoutEmptyRows,
  type Day,
} from '@league/rules';
import type { ClubContext } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';

/** Checks an entry with the same rules as the phone did, and fills in what it left out. */
export function checkEntry(
  ctx: ClubContext,
  competition: CompetitionRow,
  entry: ResultEntry,
): MatchResult {
  const { entryId, outcome = 'played', playedOn = dayIn(ctx.club.timeZone, ctx.now) } = entry;
  const concededBy = outcome === 'played' ? null : (entry.concededBy ?? null);
  if (outcome !== 'played' && !concededBy)
    throw Refusal.ofField('concededBy', 'Say which side conceded');

  const score = { outcome, concededBy, games: [...withoutEmptyRows(entry.games)] };
  const check = checkOutcome(competition, score);
  if (!check.ok) throw Refusal.ofField('games', describeFault(competition, check));
  refuseImpossibleDay(ctx, competition, playedOn);
  return { ...score, entryId, playedOn, winner: check.winner, enteredBy: ctx.member.id };
}

function refuseImpossibleDay(
  { club, member, now }: ClubContext,
  competition: CompetitionRow,
  playedOn: Day,
): void {
  // The hour allows for a phone whose clock runs a little fast at midnight.
  if (playedOn > dayIn(club.timeZone, new Date(later(now, HOUR_MS)))) {
    throw Refusal.ofField('playedOn', "The day played can't be in the future");
  }
  // Elsewhere an earlier day is fair: a club may move in with half of its fixtures played.
  if (isChallengeLadder(competition) && playedOn < competition.startDate)
    throw Refusal.ofField('playedOn', 'This was played before the ladder opened');
  const finishedOn =
    competition.finishedAt && dayIn(club.timeZone, new Date(competition.finishedAt));
  const isLate = [competition.endDate, finishedOn].some((lastDay) => lastDay && playedOn > lastDay);
  if (isLate) {
    const remedy = member.role === 'admin' ? '. Extend it to count this match' : '';
    throw Refusal.ofField('playedOn', `This was played after the competition ended${remedy}`);
  }
}
