import { nameSide, type Match, type MatchResult, type Person } from '@league/contract';
import { describeMargin, otherSide, summarise, type Score, type Side } from '@league/rules';

/** Who is playing what: all that it takes to show a score. */
export type Meeting = Pick<Match, 'competition' | 'sideA' | 'sideB' | 'mySide'>;

export const CELL_OF = { A: 'a', B: 'b' } as const;

export function peopleOn(meeting: Meeting, side: Side): Person[] {
  return side === 'A' ? meeting.sideA : meeting.sideB;
}

export function opponentsIn(meeting: Meeting): Person[] | null {
  return meeting.mySide && peopleOn(meeting, otherSide(meeting.mySide));
}

/** The viewer's side first. */
export function sidesInOrder({ mySide }: Meeting): [Side, Side] {
  return mySide === 'B' ? ['B', 'A'] : ['A', 'B'];
}

/** "You", or the side's names. */
export function addressSide(meeting: Meeting, side: Side): string {
  return side === meeting.mySide ? 'You' : nameSide(peopleOn(meeting, side));
}

export function nameMatch({ sideA, sideB }: Meeting): string {
  return `${nameSide(sideA)} v ${nameSide(sideB)}`;
}

/** "you won 3–1", or for an onlooker "Asha Patel won 3–1". */
export function describeVerdict(meeting: Meeting, score: Score): string {
  const { winner } = summarise(meeting.competition, score);
  const margin = describeMargin(meeting.competition, score);
  if (!winner) return `${meeting.mySide ? 'you' : 'they'} drew ${margin}`;
  if (!meeting.mySide) return `${nameSide(peopleOn(meeting, winner))} won ${margin}`;
  return `you ${winner === meeting.mySide ? 'won' : 'lost'} ${margin}`;
}

/** Nobody, if an admin who didn't play entered it. */
export function reporterOf(
  { sideA, sideB }: Meeting,
  { enteredBy }: MatchResult,
): Person | undefined {
  return [...sideA, ...sideB].find(({ id }) => id === enteredBy);
}
