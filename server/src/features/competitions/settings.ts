import {
  BOX_SIZE,
  isChallengeLadder,
  mayHaveReturnLeg,
  nameSport,
  Refusal,
} from '@league/contract';
import type { CompetitionSettings } from '@league/contract';
import { gamesToWin, scoringRules, USUAL_CHALLENGE, usualScoring } from '@league/rules';
import type { ChallengeRules } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import type { CompetitionRow } from './tables.ts';

export type StoredSettings = Pick<CompetitionRow, keyof CompetitionSettings>;

export function withDefaults(settings: CompetitionSettings): StoredSettings {
  return {
    ...settings,
    ...matchRulesOf(settings),
    ...(isChallengeLadder(settings) ? challengeRulesOf(settings) : USUAL_CHALLENGE),
    scoring: settings.scoring === 'standard' ? usualScoring(settings.sport) : settings.scoring,
    endDate: settings.endDate ?? null,
    boxSize: settings.type === 'box' ? (settings.boxSize ?? BOX_SIZE.usual) : null,
    returnLeg: mayHaveReturnLeg(settings) && Boolean(settings.returnLeg),
  };
}

/** The usual length is stored as null however it was sent, so that naming it is no change. */
function matchRulesOf(
  settings: CompetitionSettings,
): Pick<StoredSettings, 'bestOf' | 'pointsTable'> {
  const { sport, scoring, pointsTable = null } = settings;
  const rules = scoringRules(settings);
  if (pointsTable && pointsTable.played.length !== gamesToWin(rules)) {
    throw Refusal.ofField(
      'pointsTable',
      `Give one row for each score in a best of ${rules.bestOf}`,
    );
  }
  const isUsualLength = rules.bestOf === scoringRules({ sport, scoring }).bestOf;
  return { bestOf: isUsualLength ? null : rules.bestOf, pointsTable };
}

function challengeRulesOf({
  reach = USUAL_CHALLENGE.reach,
  daysToPlay = USUAL_CHALLENGE.daysToPlay,
  rematchDays = USUAL_CHALLENGE.rematchDays,
}: CompetitionSettings): ChallengeRules {
  return { reach, daysToPlay, rematchDays };
}

export function refuseUnplayedSport(
  { club }: ClubContext,
  { sport }: Pick<CompetitionSettings, 'sport'>,
): void {
  if (!club.sports.includes(sport)) {
    throw Refusal.ofField('sport', `${nameSport(sport)} isn't one of your club's sports`);
  }
}
