import { api, nameSide, type Competition, type EntryDecision } from '@league/contract';
import type { Player, StagedClub } from './clubs.ts';
import { everyPage } from './competitions.ts';
import { entrantsOf } from './entrants.ts';

type Identified = Pick<Competition, 'id'>;

export function closePeriod({ admin }: StagedClub, { id }: Identified): Promise<Competition> {
  return admin.call(api.closePeriod, { id });
}

/** Closes a period, and starts the next as it was proposed. */
export async function startNextPeriod(club: StagedClub, period: Identified): Promise<Competition> {
  const { id } = await closePeriod(club, period);
  return club.admin.call(api.generateFixtures, { id });
}

export async function sitOut(
  player: Player,
  { id }: Identified,
  sitsOutNext = true,
): Promise<void> {
  await player.call(api.setSittingOut, { id, body: { sitsOutNext } });
}

export async function askToEnter(
  player: Player,
  { id }: Identified,
  partner?: Pick<Player, 'id'>,
): Promise<void> {
  await player.call(api.askToEnter, { id, body: { partnerId: partner?.id } });
}

export async function decideEntry(
  { id, admin }: StagedClub,
  player: Player,
  decision: EntryDecision,
): Promise<void> {
  const requests = await everyPage((cursor) =>
    admin.call(api.listEntryRequests, { id, query: { cursor } }),
  );
  const request = requests.findLast(({ members }) => members[0]?.id === player.id);
  if (!request) throw new Error(`${player.name} has not asked to enter`);
  await admin.call(api.decideEntryRequest, { id, body: { requestId: request.id, decision } });
}

/** Each box as it would be read out: "Asha, Ben". */
export async function boxesOf(club: StagedClub, competition: Identified): Promise<string[]> {
  const boxes: string[][] = [];
  for (const { box, members } of await entrantsOf(club, competition))
    (boxes[box - 1] ??= []).push(nameSide(members));
  return boxes.map((names) => names.join(', '));
}
