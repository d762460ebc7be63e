import { api } from '@league/contract';
import { addByName, challenge, confirm, startCompetition } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { enterWin } from '../support/scoring.ts';

const LADDER = { name: 'Club Ladder', type: 'ladder' } as const;

async function expectRungs(phone, names) {
  await expect(phone.find('button', /^Rung \d/)).toHaveCount(names.length);
  for (const [index, name] of names.entries())
    await expect(phone.find('button', new RegExp(`^Rung ${index + 1} · ${name} `))).toBeVisible();
}

test('rung 4 challenges rung 2 in three taps, wins, and takes the rung @acceptance-6', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Tom', 'Ben', 'Cara', 'Asha']);
  await startCompetition(club, club.players, LADDER);
  const asha = await phoneOf(club.players[3]);
  await asha.tap('Challenge: Club Ladder');
  await asha.tap('Challenge Ben');
  await asha.tap('Send challenge');
  await enterWin(asha, 'Ben');
  await expect(asha.text('Awaiting confirmation')).toBeVisible();
  await asha.openCompetition('Club Ladder');
  await expectRungs(asha, ['Tom', 'Ben', 'Cara', 'Asha']);
  await expect(asha.text('Finish your open challenge first')).toHaveCount(2);

  await (await phoneOf(club.players[1])).tap('Confirm');
  await expectRungs(asha, ['Tom', 'Asha', 'Ben', 'Cara']);
  await expect(asha.find('button', /^Challenge /)).toHaveAccessibleName('Challenge Tom');
  await asha.tap('Rung 2 · Asha (you) · 5 points · Won 1 of 1 · Up 2');
  await expect(asha.find('button', /you won 3–0/)).toBeVisible();
});

const FORMATS = [
  { format: 'Singles', add: 'Add 4 players', after: ['Di', 'Al', 'Bo', 'Cy'] },
  { format: 'Fixed pairs', add: 'Add 2 pairs', after: ['Cy & Di', 'Al & Bo'] },
];

for (const { format, add, after } of FORMATS) {
  test(`a ladder of ${format.toLowerCase()} runs from creation to a finished table @competitions`, async ({
    world,
    phoneOf,
  }) => {
    const club = await world.club(['Al', 'Bo', 'Cy', 'Di'], { sports: ['squash'] });
    const [al, , , di] = club.players;
    const admin = await phoneOf(club.admin);
    await admin.tap('Start a competition');
    await admin.fill('Name', 'Club Ladder');
    await admin.tap('Ladder', 'radio');
    await admin.tap(format, 'radio');
    await admin.tap('Create competition');
    for (const { name } of club.players) await admin.tap(name, 'checkbox');
    await admin.tap(add);
    await admin.tap('Start ladder');
    await expect(admin.text('Started. Players can see it now')).toBeVisible();

    const phone = await phoneOf(di);
    await phone.openCompetition('Club Ladder');
    await phone.tap(`Challenge ${after[1]}`);
    await phone.tap('Send challenge');
    await phone.tap('Fixtures', 'tab');
    await enterWin(phone, after[1]);
    await expect(phone.text('Awaiting confirmation')).toBeVisible();
    await confirm(al, (await al.call(api.getHome, { id: club.id })).unsettled[0]);

    for (const button of ['Manage', 'Finish competition', 'Finish it']) await admin.tap(button);
    await expectRungs(admin, after);
    await phone.tap('Back');
    await expect(phone.text('You finished on rung 1')).toBeVisible();
  });
}

test('one challenger withdraws, and another claims a walkover after 14 days', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
  const [al, bo, cy, di] = club.players;
  const ladder = await startCompetition(club, club.players, LADDER);
  const unanswered = await challenge(ladder, bo, al);
  await world.passTime(16 * DAY_MS);
  await challenge(ladder, di, cy);

  const early = await phoneOf(di);
  await early.tap(/^v Cy/);
  await early.tap('Withdraw challenge');
  await expect(early.find('button', 'Claim walkover')).toHaveCount(0);
  await early.tap('Withdraw it');
  await expect(early.text('Di withdrew the challenge')).toBeVisible();

  const waiting = await phoneOf(bo);
  await waiting.tap(/^v Al/);
  await waiting.tap('Claim walkover');
  await waiting.tap('Claim it');
  await expect(waiting.text('Awaiting confirmation')).toBeVisible();
  await confirm(al, unanswered);
  await waiting.openCompetition('Club Ladder');
  await expectRungs(waiting, ['Bo', 'Al', 'Cy', 'Di']);
});

test('an admin moves one player and withdraws another', async ({ world, phoneOf }) => {
  const club = await world.club(['Al', 'Bo', 'Cy']);
  await startCompetition(club, club.players, LADDER);
  const phone = await phoneOf(club.admin);
  await phone.openCompetition('Club Ladder');
  await phone.tap(/^Rung 3 · Cy/);
  await phone.tap('Move to another rung');
  await phone.fill('New rung', '1');
  await phone.tap('Move to this rung');
  await phone.tap('Back');

  for (const button of ['Manage', 'Withdraw players', 'Withdraw Al', 'Withdraw', 'Back'])
    await phone.tap(button);
  await expectRungs(phone, ['Cy', 'Bo']);
});

test('an admin sends a challenge for a player with no account', async ({ world, phoneOf }) => {
  const club = await world.club(['Asha']);
  await startCompetition(club, [...club.players, await addByName(club, 'Ned Hill')], LADDER);
  const admin = await phoneOf(club.admin);
  await admin.openCompetition('Club Ladder');
  await admin.tap(/^Rung 2 · Ned Hill/);
  await admin.tap('Challenge for them');
  await admin.tap('Challenge Asha');
  await admin.tap('Send challenge');

  const asha = await phoneOf(club.players[0]);
  await expect(asha.find('button', 'Enter score: v Ned Hill')).toBeVisible();
});
