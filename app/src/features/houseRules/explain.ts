import { AUTO_CONFIRM_HOURS, isChallengeLadder, type Competition } from '@league/contract';
import { describeReach, scoringRules, type ScoreFormat } from '@league/rules';
import { count, nameFullDay } from '../../ui/wording';

export function explainPlay(competition: Competition): string[] {
  const { type, format, returnLeg, endDate } = competition;
  const everyone = type === 'box' ? 'everyone in your box' : 'everyone';
  const deadline = endDate ? [`Matches played after ${nameFullDay(endDate)} don't count.`] : [];
  if (format === 'doublesRotating') {
    return [
      `You have a new partner each round, until you have partnered ${everyone}. You each take your side's points.`,
      ...deadline,
    ];
  }
  return [
    ...(format === 'doublesFixed'
      ? ['You keep one partner, and the two of you count as one.']
      : []),
    ...(isChallengeLadder(competition)
      ? explainChallenges(competition)
      : [`You play ${everyone} ${returnLeg ? 'twice' : 'once'}.`]),
    ...deadline,
  ];
}

function explainChallenges({ reach, daysToPlay, rematchDays }: Competition): string[] {
  return [
    `Challenge someone ${describeReach(reach)}. Win, and you take their rung while everyone between moves down one. Lose, and nothing moves.`,
    `You have one challenge at a time, and ${count(daysToPlay, 'day')} to play it. After that, the challenger may claim a walkover.`,
    rematchDays > 0
      ? `You wait ${count(rematchDays, 'day')} after a match before a rematch.`
      : 'You can ask for a rematch straight away.',
  ];
}

export function explainScoring(format: ScoreFormat): string[] {
  const { unit, bestOf, game, matchTieBreak } = scoringRules(format);
  const atCap = game.cap ? ` At ${game.cap - 1}–all, the next point wins.` : '';
  return [
    bestOf === 1 ? `A match is one ${unit}.` : `A match is the best of ${bestOf} ${unit}s.`,
    unit === 'set'
      ? `A set is to ${game.target} games, won by two, with a tie-break at ${game.target}–all.`
      : `A game is to ${game.target}, won by two, and every rally scores.${atCap}`,
    ...(matchTieBreak && bestOf > 1
      ? [`You may play a match tie-break to ${matchTieBreak.target} in place of the deciding set.`]
      : []),
    `If someone retires, the other side wins. Whoever retired keeps the ${unit}s that they had won.`,
  ];
}

export function explainOrder(competition: Competition): string[] {
  return [
    isChallengeLadder(competition)
      ? "Challenges decide the order. Points are shown, but don't move anyone."
      : 'The table goes by points, then games difference, then head-to-head.',
    `A result counts once the other side confirms it, or after ${AUTO_CONFIRM_HOURS} hours without a dispute. An unplayed match earns nothing.`,
  ];
}

export function explainPromotion({ placesMoved, rollsOver, endDate }: Competition): string[] {
  const places = count(placesMoved, 'place');
  return [
    `When a period closes, each box has ${places} at the top for going up, and ${places} at the bottom for going down. The table marks them.`,
    'No more than half of a box moves each way, and nobody goes up without a point. Boxes are kept even, so someone joining or leaving can change a move.',
    rollsOver && endDate
      ? `The next period starts by itself after ${nameFullDay(endDate)}, once every result is settled.`
      : 'An admin closes the period and starts the next.',
  ];
}
