import { expect, test } from '../support/journey.ts';

async function joinWith(phone, code) {
  await phone.tap(/^Join with code/);
  await phone.fill('Invite code', code);
  await phone.tap('Join club');
}

test('Join Pending turns into Home when the admin approves @acceptance-2', async ({
  world,
  phoneOf,
}) => {
  const admin = await phoneOf((await world.club()).admin, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await admin.tap('Invite players');
  await admin.tap('Create invite');
  await expect(admin.find('img', /^QR code for invite/)).toBeVisible();
  await admin.tap('Share invite');
  await expect(admin.text('Copied, ready to paste')).toBeVisible();
  const [, code] = (await admin.page.evaluate(() => navigator.clipboard.readText())).match(
    /code (\w{8})/,
  );
  await admin.tap('Close');
  await admin.tap('Back');

  const sam = await phoneOf(await world.person('Sam Lee'));
  await joinWith(sam, code.toLowerCase());
  await expect(sam.text('Waiting for admin approval')).toBeVisible();

  await admin.tap('1 person waiting to join');
  await admin.tap('Approve Sam Lee');
  await expect(sam.text('No announcements yet')).toBeVisible();
  await expect(sam.find('tab')).toHaveText(['Home', 'Competitions', 'Profile']);
});

test('a revoked code is refused @acceptance-3', async ({ world, phoneOf, allowFailedRequests }) => {
  allowFailedRequests(400);
  const club = await world.club();
  const admin = await phoneOf(club.admin);
  await admin.tap('Admin', 'tab');
  await admin.tap('Invites');
  await admin.tap(new RegExp(club.inviteCode));
  await admin.tap('Revoke');
  await admin.tap('Revoke invite');
  await expect(admin.text(/^Revoked/)).toBeVisible();

  const sam = await phoneOf(await world.person('Sam Lee'));
  await joinWith(sam, club.inviteCode);
  await expect(sam.text('Invalid or expired code')).toBeVisible();
});
