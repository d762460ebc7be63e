import { api, type Night } from '@league/contract';
import { drawNextRound, enterPoints, startNight } from '../actors/index.ts';
import type { Demo } from './cast.ts';

/** A mexicano that has its podium, and an americano with two guests that is in its third round. */
export async function seedNights(demo: Demo): Promise<void> {
  const { club, players } = demo;

  const mexicano = await startNight(club, players.slice(6), {
    name: 'Badminton Mexicano',
    sport: 'badminton',
    pairing: 'mexicano',
    pointsTotal: 21,
  });
  await scoreRound(demo, await playTwoRounds(demo, mexicano));
  await club.admin.call(api.setCompetitionStatus, {
    id: mexicano.id,
    body: { status: 'finished' },
  });

  const guests = ['Marta Vidal', 'Joe Barnes'];
  const name = 'Padel Americano';
  await playTwoRounds(demo, await startNight(club, players.slice(0, 12), { name, guests }));
}

async function playTwoRounds(demo: Demo, first: Night): Promise<Night> {
  await scoreRound(demo, first);
  const second = await drawNextRound(demo.club, first);
  await scoreRound(demo, second);
  return drawNextRound(demo.club, second);
}

async function scoreRound({ club, random }: Demo, { round }: Night): Promise<void> {
  for (const match of round.matches)
    await enterPoints(club.admin, match, 6 + Math.floor(random() * 12));
}
