import { randomUUID } from 'node:crypto';
import { api, DEFAULT_TIME_ZONE, type Competition, type Match } from '@league/contract';
import { fixturesOf, games, type StagedClub } from '@league/dev/actors/index.ts';
import { addDays, dayIn, type Day } from '@league/rules';
import { extendClub } from '@league/server/features/subscription/extendClub.ts';
import type { World } from './world.ts';

/** A period of this many days, from today on the world's clock. */
export function lasting({ clock }: World, days: number): { startDate: Day; endDate: Day } {
  const startDate = dayIn(DEFAULT_TIME_ZONE, clock.now());
  return { startDate, endDate: addDays(startDate, days - 1) };
}

export function passTimeUntil(world: World, day: Day, timeInUtc: string): Promise<void> {
  return world.passTime(Date.parse(`${day}T${timeInUtc}Z`) - world.clock.now().getTime());
}

export async function subscribeForAYear(world: World, { id }: StagedClub): Promise<void> {
  await extendClub(world.server.context(), [id, lasting(world, 365).endDate]);
}

/** The admin enters a 3–0 for each chosen squash match. The name first in the alphabet wins. */
export async function playInNameOrder(
  { admin }: StagedClub,
  competition: Competition,
  isPlayed: (match: Match) => boolean = () => true,
): Promise<void> {
  for (let box = 1; box <= competition.boxCount; box += 1) {
    for (const { id, sideA, sideB } of (await fixturesOf(admin, competition, box)).filter(
      isPlayed,
    )) {
      const [first] = [...sideA, ...sideB].map(({ name }) => name).sort();
      const score = sideA.some(({ name }) => name === first) ? '11-5 11-5 11-5' : '5-11 5-11 5-11';
      await admin.call(api.enterResult, {
        id,
        body: { entryId: randomUUID(), games: games(score) },
      });
    }
  }
}
