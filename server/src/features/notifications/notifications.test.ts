import { api } from '@league/contract';
import {
  announce,
  apply,
  enter,
  fixtureBetween,
  registerPhone,
  signIn,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

async function toldOf(type, { id }) {
  await world.finishJobs();
  return world.notifier.tokensToldOf(type, id);
}
const reachOf = async (club) => toldOf('announcement', await announce(club, 'AGM'));

test("each of a person's phones is told, until it signs out", async () => {
  const club = await world.club();
  const tablet = await signIn(world, club.admin.email);
  const tokens = [await registerPhone(club.admin), await registerPhone(tablet)];
  expect(await reachOf(club)).toEqual(tokens.toSorted());

  await tablet.call(api.signOut, {});
  expect(await reachOf(club)).toEqual([tokens[0]]);
});

test("a phone that another account signs in on gets only that account's notifications", async () => {
  const [first, second] = [await world.club(), await world.club()];
  const token = await registerPhone(first.admin);
  await registerPhone(second.admin);
  await Promise.all([registerPhone(second.admin, token), registerPhone(second.admin, token)]);
  expect(await reachOf(first)).toEqual([]);
  expect(await reachOf(second)).toEqual([token]);
});

test('what is not a push token is refused', async () => {
  await expect(registerPhone(await world.person('Sam'), 'hello')).rejects.toMatchObject({
    fields: { token: 'Must be an Expo push token' },
  });
});

test('an applicant hears the decision, and no news before they are in', async () => {
  const club = await world.club();
  const sam = await apply(club, await world.person('Sam'));
  const kim = await apply(club, await world.person('Kim'));
  const [sams, kims] = [await registerPhone(sam), await registerPhone(kim)];
  expect(await reachOf(club)).toEqual([]);

  for (const [{ id }, decision] of [
    [sam, 'approve'],
    [kim, 'decline'],
    [kim, 'decline'],
  ]) {
    await club.admin.call(api.decideApplicants, {
      id: club.id,
      body: { memberIds: [id], decision },
    });
  }
  expect(await toldOf('approval', club)).toEqual([sams]);
  expect(await toldOf('decline', club)).toEqual([kims]);
  expect(await reachOf(club)).toEqual([sams]);
});

test('a dispute tells the admins and the side that entered, once each, and not whoever raised it', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const everyone = [club.admin, ...club.players];
  const [admin, asha, ben] = everyone;
  const [admins, ashas, bens] = await Promise.all(everyone.map((who) => registerPhone(who)));
  const league = await startCompetition(club, everyone);
  async function dispute(reporter, opponent) {
    const match = await enter(
      reporter,
      await fixtureBetween(league, reporter, opponent),
      '11-5 11-5 11-5',
    );
    await opponent.call(api.disputeResult, { id: match.id, body: { reason: 'Wrong score' } });
    return toldOf('dispute', match);
  }

  expect(await dispute(asha, ben)).toEqual([admins, ashas].sort());
  expect(await dispute(admin, asha)).toEqual([admins]);
  expect(await dispute(ben, admin)).toEqual([bens]);
});
