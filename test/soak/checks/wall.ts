import { api, isChallengeLadder } from '@league/contract';
import type { Club } from '../club/club.ts';
import { periodsOf, within, type Stored } from '../club/stored.ts';
import type { Rig } from '../rig/rig.ts';
import type { LaterFindings } from './check.ts';

/** A link shows the latest period's points until it is revoked, and nothing ever after. */
export async function* wallsShowTheTable(
  { ledger }: Club,
  stored: Stored,
  rig: Rig,
): LaterFindings {
  const links = Map.groupBy(ledger.acknowledged(api.createWallLink), ({ reply }) => reply.path);
  for (const [path, [link]] of links) {
    const periods = link ? periodsOf(link.input, stored) : [];
    const shown = periods.findLast(({ status }) => status !== 'draft');
    if (!path || !link || !shown) throw new Error('A wall link leads to no competition');

    const revokings = ledger
      .acknowledged(api.revokeWallLink)
      .filter(({ input }) => periods.some(({ id }) => id === input.id));
    const response = await fetch(new URL(path, rig.chance.pick(rig.servers).url ?? undefined));
    const points = (await response.text()).match(/(?<=<td class="points">)\d+/g) ?? [];
    const table = within(shown, stored.entrants)
      .filter(({ rung }) => rung !== null || !isChallengeLadder(shown))
      .sort((a, b) => a.box - b.box || (a.rung ?? a.rank) - (b.rung ?? b.rank));

    if (!response.ok) {
      if (!revokings.some(({ answeredAt }) => answeredAt >= link.sentAt))
        yield ['lost', `the wall link of ${shown.name} answers ${response.status}`];
    } else if (revokings.some(({ sentAt }) => sentAt > link.answeredAt)) {
      yield ['wrong', `a revoked wall link still shows ${shown.name}`];
    } else if (String(points) !== String(table.map((row) => row.points))) {
      yield ['wrong', `the wall shows ${shown.name} with the points ${String(points)}`];
    }
  }
}
