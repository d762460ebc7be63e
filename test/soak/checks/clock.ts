import { api } from '@league/contract';
import { HOUR_MS } from '@league/rules';
import type { KnownMatch } from '../club/board.ts';
import type { Club, Member } from '../club/club.ts';
import { byId, type Stored } from '../club/stored.ts';
import { SCORING_DEEDS } from '../model/match.ts';
import type { Rig } from '../rig/rig.ts';
import type { Delivery } from '../rig/serverProcess.ts';
import type { Findings } from './check.ts';

const WAIT_MS = 48 * HOUR_MS;

/** A result confirms itself after 48 hours, and no sooner. */
export function* resultsWaitTwoDays(_: Club, { matches }: Stored, { clock }: Rig): Findings {
  for (const { id, status, events } of matches) {
    let due = Infinity;
    for (const { kind, actorId, at } of events) {
      if (SCORING_DEEDS.includes(kind)) due = Date.parse(at) + WAIT_MS;
      if (kind === 'confirmed' && !actorId && Date.parse(at) < due)
        yield ['wrong', `match ${id} confirmed itself early`];
    }
    if (status === 'awaitingConfirmation' && due < clock.now().getTime())
      yield ['lost', `match ${id} has waited over 48 hours`];
  }
}

/** Each line of a reminder is one chore, and comes once for each occasion that gave rise to it. */
export function* nobodyIsRemindedTwice(club: Club, _: Stored, { delivered }: Rig): Findings {
  for (const member of club.members) {
    const lines = delivered
      .filter((each) => each.to === member.pushToken && isReminder(each))
      .flatMap(({ body = '' }) => body.split('\n'));
    for (const [line, { length }] of Map.groupBy(lines, String)) {
      const matches = club.board.everSeen().filter((match) => isAbout(line, match, member, club));
      if (length > matches.flatMap((match) => occasionsFor(line, match, club)).length)
        yield ['doubled', `${member.name} was told ${length} times: ${line}`];
    }
  }
}

export function isReminder({ about }: Delivery): boolean {
  return about?.type === 'reminder' || about?.type === 'reminders';
}

function isAbout(line: string, match: KnownMatch, { id }: Member, club: Club): boolean {
  const { sideA, sideB, competitionId } = match;
  const named = club.members.filter(({ name }) => line.includes(name));
  const [own, other] = sideA.includes(id) ? [sideA, sideB] : [sideB, sideA];
  return (
    own.includes(id) &&
    named.every((opponent) => other.includes(opponent.id)) &&
    line.includes(byId(club.competitions, competitionId).name)
  );
}

function occasionsFor(line: string, match: KnownMatch, { ledger }: Club): unknown[] {
  const isForMatch = ({ input }: { input: { id: string } }): boolean => input.id === match.id;
  if (line.startsWith('Confirm'))
    return [api.enterResult, api.correctResult].flatMap(ledger.sent).filter(isForMatch);
  return line.startsWith('Answer') ? ledger.sent(api.proposeTimes).filter(isForMatch) : [match];
}
