import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { addByName, rungOf, rungsOf, startCompetition } from '@league/dev/actors/index.ts';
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

test('an admin, and nobody else, challenges for someone who has no account', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const ned = await addByName(club, 'Ned');
  const ladder = await startCompetition(club, [asha, ben, ned], { type: 'ladder' });
  const [top, bens, neds] = await rungsOf(asha, ladder);
  const sendFor = (sender, { id }) =>
    sender.call(api.sendChallenge, {
      id: ladder.id,
      body: { opponentId: top.id, challengerId: id },
    });
  const offered = async (viewer, { id }) => (await viewer.call(api.getRung, { id })).foothold;

  expect((await offered(club.admin, neds)).inReach).toHaveLength(2);
  expect([await offered(ben, neds), await offered(club.admin, bens)]).toEqual([null, null]);
  await expect(sendFor(ben, neds)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(sendFor(club.admin, bens)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await sendFor(club.admin, neds)).toMatchObject({
    sideA: [{ id: ned.id }],
    sideB: [{ id: asha.id }],
  });
});
