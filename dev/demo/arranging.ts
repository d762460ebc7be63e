import { api } from '@league/contract';
import { arrange, proposeTimes, type Player } from '../actors/index.ts';
import type { Demo } from './cast.ts';

/** Asha has a time agreed with Mei, and Ben's times to answer. Most players share a number. */
export async function seedArranging({ club, players, player, day }: Demo): Promise<void> {
  const [asha, ben, mei] = [player('Asha Patel'), player('Ben Okafor'), player('Mei Lin')];
  const { fixtures } = await asha.call(api.getHome, { id: club.id });
  function boxMatchWith({ id, name }: Player): { id: string } {
    const match = fixtures.find(
      ({ competition, sideA, sideB }) =>
        competition.name === 'Squash Boxes' && [...sideA, ...sideB].some((one) => one.id === id),
    );
    if (!match) throw new Error(`Asha has no box match with ${name}`);
    return match;
  }

  await arrange(asha, mei, boxMatchWith(mei), `${day(1)} 19:20`);
  await proposeTimes(ben, boxMatchWith(ben), `${day(3)} 18:40`, `${day(4)} 10:00`);

  // Ofcom keeps this range for drama, so no real phone has one of these numbers.
  await Promise.all(
    players.slice(1, 10).map((sharer, index) =>
      sharer.call(api.shareNumber, {
        id: club.id,
        body: { number: `07700 90010${index}`, ways: ['call', 'text', 'whatsApp'] },
      }),
    ),
  );
}
