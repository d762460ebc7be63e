import { api } from '@league/contract';
import { apply } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const decide = (club, { id }, decision) =>
  club.admin.call(api.decideApplicants, { id: club.id, body: { memberIds: [id], decision } });

test('a code works however it is typed, and using it twice is one request', async () => {
  const club = await world.club();
  const sam = await world.person('Sam');
  const [head, tail] = [club.inviteCode.slice(0, 4), club.inviteCode.slice(4)];
  for (const code of [
    ` ${head.toLowerCase()} ${tail}\n`,
    `${head}–${tail}`,
    `${world.url}/join/${head}${tail}`,
  ]) {
    expect(await sam.call(api.joinClub, { body: { code } })).toMatchObject({
      status: 'pending',
      club: { id: club.id },
    });
  }
  expect((await club.admin.call(api.listInvites, { id: club.id })).items).toMatchObject([
    { uses: 1 },
  ]);
});

test('an applicant sees nothing of the club until approved', async () => {
  const club = await world.club();
  const sam = await apply(club, await world.person('Sam'));
  await expect(sam.call(api.getHome, { id: club.id })).rejects.toMatchObject({ code: 'notFound' });
  await decide(club, sam, 'approve');
  expect(await sam.call(api.getHome, { id: club.id })).toMatchObject({ fixtures: [], admin: null });
});

test('a declined applicant is told, and may ask again', async () => {
  const club = await world.club();
  const sam = await apply(club, await world.person('Sam'));
  await decide(club, sam, 'decline');
  expect((await sam.call(api.getAccount, {})).memberships).toMatchObject([{ status: 'declined' }]);
  await apply(club, sam);
  expect((await club.admin.call(api.listApplicants, { id: club.id })).items).toMatchObject([
    { id: sam.id },
  ]);
});

test("an admin cannot approve another club's applicant", async () => {
  const [ours, theirs] = await Promise.all([world.club(), world.club()]);
  const sam = await apply(theirs, await world.person('Sam'));
  await expect(decide(ours, sam, 'approve')).rejects.toMatchObject({ code: 'notFound' });
  expect((await sam.call(api.getAccount, {})).memberships).toMatchObject([{ status: 'pending' }]);
});

test('revoked, expired and unknown codes all read "Invalid or expired code"', async () => {
  const { id, admin, inviteCode } = await world.club();
  const revoked = await admin.call(api.createInvite, { id, body: {} });
  const expired = await admin.call(api.createInvite, { id, body: { validForDays: 1 } });
  await admin.call(api.revokeInvite, { id: revoked.id });
  world.clock.advance(DAY_MS);
  const sam = await world.person('Sam');
  const clubOf = async (code) => (await sam.call(api.getInvitation, { query: { code } })).clubName;
  expect(await clubOf(inviteCode)).toBe('Riverside Rackets');
  for (const code of [revoked.code, expired.code, 'AAAAAAAA']) {
    expect(await clubOf(code)).toBeNull();
    await expect(sam.call(api.joinClub, { body: { code } })).rejects.toThrow(
      'Invalid or expired code',
    );
  }
});
