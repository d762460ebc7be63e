import { api } from '@league/contract';
import {
  addByName,
  apply,
  enter,
  fixtureBetween,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';

const BOX_SIZES = [4, 8, 5, 7, 6, 6, 5, 8, 4, 7, 6, 8, 6];
const EIGHTY = BOX_SIZES.flatMap((size, box) => Array(size).fill(box + 1)).map((box, index) =>
  index === 0 ? 'Zoë;Müller;zoe@example.com;Box 1' : `Sam;Lee${index};;Box ${box}`,
);

test('a volunteer goes from a spreadsheet of 80 to fixtures in the same boxes @import', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club([], { sports: ['squash'] });
  const admin = await phoneOf(club.admin);
  const text = ['Riverside boxes;;;', 'First name;Surname;E-mail;Box', ...EIGHTY].join('\r\n');

  await admin.tap('Import a spreadsheet');
  const choosing = admin.page.waitForEvent('filechooser');
  await admin.tap('Choose a file');
  const file = { name: 'boxes.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
  await (await choosing).setFiles(file);
  await expect(admin.text('80 new members · 13 boxes')).toBeVisible();
  await expect(admin.text('Row 3 · Box 1 zoe@example.com')).toBeVisible();
  await admin.tap('Import as a box league');
  await admin.tap('Import and create draft');
  await expect(admin.find('button', 'Zoë Müller')).toBeVisible();
  await admin.tap('Generate fixtures');
  await expect(admin.text('Started. Players can see it now')).toBeVisible();

  const [{ id, endDate }] = (await club.admin.call(api.listCompetitions, { id: club.id })).items;
  expect(endDate).not.toBeNull();
  const tables = await Promise.all(
    BOX_SIZES.map((_, box) => club.admin.call(api.getTable, { id, query: { box: box + 1 } })),
  );
  expect(tables.map(({ rows }) => rows.length)).toEqual(BOX_SIZES);
});

test('an admin mends a pasted list, imports it, and adds and renames one more player @import', async ({
  world,
  phoneOf,
}) => {
  const admin = await phoneOf((await world.club(['Asha Patel'])).admin);
  await admin.tap('Admin', 'tab');
  await admin.tap('Import members');
  await admin.fill('Or paste rows', 'Name\tEmail\nAsha Patel\t\nSam Lee\tsam at home');
  await admin.tap('Check these rows');
  await expect(admin.text(`"sam at home" isn't an email address`)).toBeVisible();
  await admin.tap('Back');
  await expect(admin.find('textbox', 'Or paste rows')).toHaveValue(/sam at home/);
  await admin.fill('Or paste rows', 'Asha Patel\nSam Lee');
  await admin.tap('Check these rows');
  await expect(admin.text('1 new member · 1 already here')).toBeVisible();
  await admin.tap('Import these members');

  await admin.tap('Add a player');
  await admin.fill('Name', 'Jo Prak');
  for (const button of ['Close', 'Keep editing']) await admin.tap(button);
  await admin.tap('Add player');
  await admin.tap('Jo Prak, No account');
  await admin.tap('Edit name or email');
  await admin.fill('Name', 'Jo Park');
  await admin.tap('Save');
  await expect(admin.find('button', /No account$/)).toHaveCount(2);
  await expect(admin.find('button', 'Jo Park, No account')).toBeVisible();
});

test('someone plays under their name, and approval gives them that history @import', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Asha Patel']);
  const [player] = club.players;
  const bob = await addByName(club, 'Bob Hale');
  await addByName(club, 'Robert Hale');
  const box = await startCompetition(club, [player, bob]);
  await enter(player, await fixtureBetween(box, player, bob), '11-5 11-6 11-7');
  const applicant = await apply(club, await world.person('Robert Hale'));
  const [admin, asha, robert] = await Promise.all(
    [club.admin, player, applicant].map((actor) => phoneOf(actor)),
  );

  await asha.tap(/Bob Hale/);
  await expect(asha.text(/^Bob Hale has no account, so can't confirm/)).toBeVisible();

  await admin.tap('1 person waiting to join');
  await expect(admin.text('Gets the matches of Robert Hale (same name)')).toBeVisible();
  await admin.tap('Change who Robert Hale is');
  await admin.tap('Bob Hale');
  await admin.tap('Approve Robert Hale');
  await expect(robert.text('Results to confirm')).toBeVisible();
  await expect(asha.text(/unless disputed/)).toBeVisible();
});
