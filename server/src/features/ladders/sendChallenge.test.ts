import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { rungOf, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

test('a challenge that arrives again after it has closed opens no second one', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben, cara] = club.players;
  const ladder = await startCompetition(club, club.players, { type: 'ladder' });
  const body = { opponentId: (await rungOf(ladder, asha)).id, draftId: randomUUID() };
  const send = (player) => player.call(api.sendChallenge, { id: ladder.id, body });

  const { id } = await send(ben);
  await club.admin.call(api.withdrawChallenge, { id });

  expect(await send(ben)).toMatchObject({ id, status: 'void' });
  expect(await send(cara)).toMatchObject({ status: 'scheduled', sideA: [{ id: cara.id }] });
});
