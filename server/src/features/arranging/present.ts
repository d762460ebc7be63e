import type { CompetitionStatus, Match, Person } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { isPlayable, type Playability } from '../matches/playable.ts';
import type { MatchRow } from '../matches/tables.ts';
import { sideOf } from '../results/abilities.ts';

type Arrangeable = Playability & Pick<MatchRow, 'sideA' | 'sideB' | 'proposal'>;

/** Null unless the viewer is to play this match, and so can arrange it. */
export function presentArrangement(
  { member, now }: ClubContext,
  match: Arrangeable & { competitionStatus: CompetitionStatus },
  players: Person[],
): Match['arrangement'] {
  const mySide = sideOf(match, member.id);
  if (!mySide || !isPlayable(match) || match.competitionStatus !== 'live') return null;

  const proposer = players.find(({ id }) => id === match.proposal?.by);
  const times = match.proposal?.times.filter((time) => time > now.toISOString()) ?? [];
  if (!proposer || times.length === 0) return { proposal: null };
  const canAccept = sideOf(match, proposer.id) !== mySide;
  return { proposal: { proposerName: proposer.name, times, canAccept } };
}
