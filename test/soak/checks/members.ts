import { api, isNight } from '@league/contract';
import type { Club, Member } from '../club/club.ts';
import { byId, within, type Stored } from '../club/stored.ts';
import { stragglers, type Findings, type LaterFindings } from './check.ts';

const PATIENCE_SECONDS = 30;

export function* membershipsAreAsAcknowledged({ members }: Club, stored: Stored): Findings {
  const open = stored.competitions.filter(({ status }) => status !== 'finished');
  const entrants = open.flatMap((competition) => within(competition, stored.entrants));
  // A night's rounds stay as they were drawn.
  const fixtures = open.flatMap((each) => (isNight(each) ? [] : within(each, stored.matches)));
  const playable = fixtures.filter(
    ({ status, isChallenge, box }) =>
      status === 'scheduled' || (status === 'void' && !isChallenge && box > 0),
  );
  const stillPlaying = [
    ...entrants.flatMap(({ withdrawn, memberIds }) => (withdrawn ? [] : memberIds)),
    ...playable.flatMap(({ players }) => players),
  ];
  for (const { id, name, status } of members) {
    if (byId(stored.memberships, id).status !== status) yield ['lost', `${name} is not ${status}`];
    if (status === 'removed' && stillPlaying.includes(id))
      yield ['wrong', `${name} was removed, and is still down to play`];
  }
}

/** A removed member's streams end, and everyone else's still carry news. */
export async function* streamsFollowMembership({ id, admin, members }: Club): LaterFindings {
  const isActive = ({ status }: Member): boolean => status === 'active';
  const isSettled = (member: Member): boolean => isActive(member) === member.stream.open > 0;
  for (const { name, status, stream } of await stragglers(members, PATIENCE_SECONDS, isSettled))
    yield ['wrong', `${name} is ${status}, with ${stream.open} streams open`];

  const roll = members.filter(isActive).map((each) => ({ ...each, before: each.stream.refreshes }));
  await admin.call(api.createInvite, { id, body: {} });
  const deaf = await stragglers(
    roll,
    PATIENCE_SECONDS,
    (each) => each.stream.refreshes > each.before,
  );
  for (const { name } of deaf) yield ['wrong', `${name}'s stream is dead`];
}
