import { nameSport, type CompetitionBrief, type Format, type LeagueType } from '@league/contract';
import { scoringRules, scoringsOf, usualScoring, type Scoring, type Sport } from '@league/rules';
import { dotted, type Option } from '../../ui';

export const TYPE_LABELS: Record<LeagueType, string> = {
  box: 'Box league',
  ladder: 'Ladder',
  fixtures: 'Fixtures',
};

export const FORMAT_LABELS: Record<Format, string> = {
  singles: 'Singles',
  doublesFixed: 'Fixed pairs',
  doublesRotating: 'Rotating pairs',
};

/** Squash and racketball, whose clubs all have to choose, and call the choices "PAR". */
export function isScoredByPar(sport: Sport): boolean {
  return usualScoring(sport) !== 'standard';
}

export function scoringOptions(sport: Sport): Option<Scoring>[] {
  return scoringsOf(sport).map((scoring) => ({
    value: scoring,
    label: `${isScoredByPar(sport) ? 'PAR' : 'To'} ${scoringRules({ sport, scoring }).game.target}`,
  }));
}

/** "Padel · Ladder · Fixed pairs". */
export function describeKind({ sport, type, format }: CompetitionBrief): string {
  if (type === 'night') return dotted(nameSport(sport), 'Club night');
  return dotted(nameSport(sport), TYPE_LABELS[type], format !== 'singles' && FORMAT_LABELS[format]);
}
