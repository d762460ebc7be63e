import { api } from '@league/contract';
import { PASSWORD, takeCode } from '@league/dev/actors/index.ts';
import decodeQR from 'qr/decode.js';
import sharp from 'sharp';
import { expect, test } from '../support/journey.ts';

async function holdUp(phone, text) {
  await phone.fill("QR code's text", text);
  await phone.page.keyboard.press('Enter');
}

test('joining a second club is one tap and a scan @taps', async ({ world, phoneOf }) => {
  const [asha] = (await world.club(['Asha'])).players;
  const { inviteCode } = await world.club([], { name: 'Hilltop Padel' });
  const phone = await phoneOf(asha);
  const requests = [];
  phone.page.on('request', (request) => requests.push(new URL(request.url()).pathname));

  await phone.tap('Scan an invite');
  // The phone's own question, which it asks once.
  await phone.find('button', 'Allow').click();
  await holdUp(phone, 'WIFI:S:Clubhouse;T:WPA;P:secret;;');
  await expect(phone.text("That QR code isn't a club invite")).toBeVisible();
  await holdUp(phone, `${world.url}/join/${inviteCode}`);

  await expect(phone.text('Waiting for admin approval')).toBeVisible();
  await expect(phone.find('heading', 'Hilltop Padel')).toBeVisible();
  expect(phone.taps).toBe(1);
  expect(requests.filter((path) => path === api.joinClub.path)).toHaveLength(1);
});

test('denying the camera hides scanning and keeps code entry', async ({ world, phoneOf }) => {
  const { inviteCode } = await world.club();
  const phone = await phoneOf(await world.person('Sam Lee'));
  await phone.tap(/^Join with code/);
  await phone.tap('Scan QR code');
  await phone.tap("Don't allow");
  await expect(phone.text("The camera isn't available")).toBeVisible();
  await expect(phone.find('button', 'Scan QR code')).toBeHidden();

  await phone.fill('Invite code', inviteCode);
  await phone.tap('Join club');
  await expect(phone.text('Waiting for admin approval')).toBeVisible();
});

test("an invite link's code survives a restart and signing up", async ({ world, phoneOf }) => {
  const { inviteCode } = await world.club();
  const phone = await phoneOf(null, { path: `/join/${inviteCode}` });
  await expect(phone.find('heading', 'Join Riverside Rackets')).toBeVisible();
  await phone.page.goto('/');

  await phone.tap('Create account');
  await phone.fill('Name', 'Sam Lee');
  await phone.fill('Email', 'sam@example.com');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Continue');
  await expect(phone.page).toHaveURL('/enter-code');
  await phone.page.reload();
  await phone.fill('Code', await takeCode(world, 'sam@example.com'));
  await expect(phone.find('heading', 'Your invite')).toBeVisible();
  await phone.page.reload();
  await phone.tap('Join club');
  await expect(phone.text('Waiting for admin approval')).toBeVisible();
});

test("the poster is one A4 page, its QR is the link, and the club's name stays text", async ({
  world,
  phoneOf,
}) => {
  const name = '<img src=x onerror=alert(1)> & WWWWWWWWWWWWWW WWWWWWWWWWWWWW';
  const club = await world.club([], { name });
  const phone = await phoneOf(club.admin);
  const printed = Promise.withResolvers();
  await phone.page.exposeFunction('sendToPrinter', printed.resolve);
  await phone.page.addInitScript(() => {
    window.print = () => window.sendToPrinter(window.frameElement.srcdoc);
  });
  await phone.tap('Admin', 'tab');
  await phone.tap('Invites');
  await phone.tap(new RegExp(club.inviteCode));
  await phone.tap('Print poster');

  const paper = await phone.page.context().newPage();
  await paper.setContent(await printed.promise);
  await expect(paper.getByRole('heading')).toHaveText(name);
  const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/MediaBox \[[^\]]*/g)).toEqual([expect.stringMatching(/0 0 59[45]\S* 84[12]/)]);
  const picture = sharp(await paper.screenshot()).raw();
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  expect(decodeQR({ data, ...info })).toBe(`${world.url}/join/${club.inviteCode}`);
});
