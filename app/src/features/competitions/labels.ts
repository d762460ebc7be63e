import {
  nameSport,
  type CompetitionBrief,
  type CompetitionType,
  type Format,
} from '@league/contract';
import type { Scoring } from '@league/rules';
import { dotted } from '../../ui';

export const TYPE_LABELS: Record<CompetitionType, string> = {
  box: 'Box league',
  ladder: 'Ladder',
  fixtures: 'Fixtures',
};

export const FORMAT_LABELS: Record<Format, string> = {
  singles: 'Singles',
  doublesFixed: 'Fixed pairs',
  doublesRotating: 'Rotating pairs',
};

export const SCORING_LABELS: Record<Scoring, string> = {
  standard: 'Standard',
  par11: 'PAR 11',
  par15: 'PAR 15',
};

/** "Padel · Ladder · Fixed pairs". */
export function describeKind({ sport, type, format }: CompetitionBrief): string {
  return dotted(nameSport(sport), TYPE_LABELS[type], format !== 'singles' && FORMAT_LABELS[format]);
}
