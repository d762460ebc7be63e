import { BOX_SIZE, mayHaveReturnLeg, nameSport, Refusal } from '@league/contract';
import type { CompetitionSettings } from '@league/contract';
import { usualScoring } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import type { CompetitionRow } from './tables.ts';

export type StoredSettings = Pick<CompetitionRow, keyof CompetitionSettings>;

export function withDefaults(settings: CompetitionSettings): StoredSettings {
  return {
    ...settings,
    scoring: settings.scoring === 'standard' ? usualScoring(settings.sport) : settings.scoring,
    endDate: settings.endDate ?? null,
    boxSize: settings.type === 'box' ? (settings.boxSize ?? BOX_SIZE.usual) : null,
    returnLeg: mayHaveReturnLeg(settings) && Boolean(settings.returnLeg),
  };
}

export function refuseUnplayedSport({ club }: ClubContext, { sport }: CompetitionSettings): void {
  if (!club.sports.includes(sport)) {
    throw Refusal.ofField('sport', `${nameSport(sport)} isn't one of your club's sports`);
  }
}
