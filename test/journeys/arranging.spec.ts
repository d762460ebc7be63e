import { api, DEFAULT_TIME_ZONE } from '@league/contract';
import { arrange } from '@league/dev/actors/index.ts';
import { addDays, dayIn } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { smallBox } from '../support/smallBox.ts';

const day = (offset) => addDays(dayIn(DEFAULT_TIME_ZONE, new Date()), offset);

test('times proposed from abroad are accepted on Home, moved and called off @arranging', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  const asha = await phoneOf(box.asha, { timezoneId: 'America/New_York' });
  const ben = await phoneOf(box.ben);
  await asha.tap(/^v Ben/);
  await asha.tap('Propose times');
  await asha.tap('18:00', 'checkbox');
  await asha.tap('19:30', 'checkbox');
  await asha.tap('5 minutes after Tomorrow 19:30');
  await asha.tap('Propose 2 times');
  await expect(asha.text('Proposed, and waiting for an answer')).toBeVisible();

  await ben.tap('Accept Tomorrow 19:35');
  await expect(ben.find('button', /^v Asha.*Tomorrow 19:35/)).toBeVisible();

  await asha.tap('Rearrange');
  await asha.tap('Morning', 'tab');
  await asha.tap('10:00', 'checkbox');
  await asha.tap('Propose 1 time');
  await expect(ben.text(/Instead of Tomorrow 19:35/)).toBeVisible();
  await ben.tap('Accept Tomorrow 10:00');
  await expect(ben.find('button', /^v Asha.*Tomorrow 10:00/)).toBeVisible();

  await asha.tap('Call off');
  await asha.tap('Call it off');
  await expect(ben.find('button', 'v Asha, Winter Boxes')).toBeVisible();
});

test('an opponent reaches a player in the ways that they chose @arranging', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(400);
  const box = await smallBox(world);
  const ben = await phoneOf(box.ben);
  await ben.tap(/^v Asha/);
  await ben.tap(/^Share your number/);
  await ben.fill('Your number', '900123');
  await ben.tap('Back');
  await ben.tap('Cancel');
  await ben.tap('Call', 'checkbox');
  await ben.tap('Share number');
  await expect(ben.text(/^Enter one whole phone number/)).toBeVisible();
  await ben.fill('Your number', '(07700) 900-123');
  await ben.tap('Share number');
  await expect(ben.text('Sharing +44 7700 900123')).toBeVisible();

  const asha = await phoneOf(box.asha);
  await asha.page.evaluate('void (window.open = (url) => { window.opened = url; })');
  await asha.tap(/^v Ben/);
  await asha.tap('WhatsApp Ben');
  expect(await asha.page.evaluate('window.opened')).toBe('https://wa.me/447700900123');
  await expect(asha.find('button', /^(Call|Text) Ben$/)).toHaveAccessibleName('Text Ben');
});

test('a calendar link serves arranged matches until it is turned off @arranging', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  await arrange(box.asha, box.ben, box.match, `${day(2)} 19:00`);
  const asha = await phoneOf(box.asha);
  await asha.tap('Profile', 'tab');
  await asha.tap('Calendar');
  await asha.tap('Make my link');
  const url = await asha.text(/matches\.ics$/).innerText();
  expect(await (await fetch(url)).text()).toContain(`UID:${box.match.id}`);

  await asha.tap('Turn off link');
  await asha.tap('Turn it off');
  await expect(asha.find('button', 'Make my link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test("a reminder's link turns its kind off, and the admin sees who is behind @arranging", async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world, { endDate: day(6) });
  world.clock.set(new Date(`${day(2)}T12:00Z`));
  await world.passTime(0);
  const { text } = await world.mailer.take(box.ben.email);

  const ben = await phoneOf(box.ben, { path: text.split(' ').at(-1) });
  await ben.tap('Unplayed matches', 'switch');
  await expect(ben.find('switch', 'Unplayed matches')).toBeEnabled();
  await expect
    .poll(() => box.ben.call(api.getReminders, {}))
    .toMatchObject({ muted: ['unplayed'] });
  await expect(ben.find('switch', 'Unplayed matches')).not.toBeChecked();

  const admin = await phoneOf(box.admin);
  await admin.tap('Admin', 'tab');
  await admin.tap('Who is behind, 2 players');
  await expect(
    admin.find('button', /^Ben, Winter Boxes 1 of 1 to arrange.*Reminded/),
  ).toBeVisible();
});
