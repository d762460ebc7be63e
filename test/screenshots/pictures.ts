import { putOnWall, type Actor } from '@league/dev/actors/index.ts';
import { api } from '@league/contract';
import type { Demo } from '@league/dev/demo/cast.ts';
import { expect, type BrowserContextOptions } from '@playwright/test';
import type { Phone } from '../support/phone.ts';

export type Open = (
  actor: Actor | null,
  options?: BrowserContextOptions & { path?: string },
) => Promise<Phone>;

const TV = { viewport: { width: 1280, height: 720 }, isMobile: false, deviceScaleFactor: 1 };

const SPREADSHEET = `Name, Email, Box
Sam Lee, sam@example.com, 1
Tom Reid, , 1
Jo Park, , 1
Nadia Haddad, nadia@example.com, 2
Will Carter, , 2
Ruth Evans, ruth@example.com, 2`;

/** Each picture's screens, from left to right. */
export const PICTURES: Record<string, (demo: Demo, open: Open) => AsyncIterable<Buffer>> = {
  async *overview({ player }, open) {
    const phone = await open(player('Asha Patel'));
    yield shoot(phone, 'Results to confirm');
    for (const button of ['Enter score: v Ben Okafor', 'You won 11–7', 'Ben Okafor won 12–10'])
      await phone.tap(button);
    yield shoot(phone, 'Game 3');

    const dark = await open(player('Asha Patel'), { colorScheme: 'dark' });
    await dark.openCompetition('Squash Boxes');
    yield shoot(dark, 'Asha Patel (you)');
  },

  async *players({ player }, open) {
    const phone = await open(player('Asha Patel'));
    await phone.openCompetition('Tennis Ladder');
    yield shoot(phone, 'Asha Patel (you)');
    await phone.tap('Back');
    await phone.tap('Home', 'tab');
    await phone.tap(/^v Ben Okafor.*Squash Boxes/);
    yield shoot(phone, 'Chance of winning');
    await phone.tap('Back');
    await phone.tap('Profile', 'tab');
    yield shoot(phone, 'Recent form');
  },

  async *organisers({ club }, open) {
    const admin = await open(club.admin);
    await admin.tap(/^Admin/, 'tab');
    yield shoot(admin, 'To deal with');
    await admin.tap('Import members');
    await admin.fill('Or paste rows', SPREADSHEET);
    await admin.tap('Check these rows');
    yield shoot(admin, 'Import as a box league');

    const host = await open(club.admin);
    await host.openCompetition('Padel Americano');
    yield shoot(host, 'Next round');
  },

  async *wall({ club }, open) {
    const { items } = await club.admin.call(api.listCompetitions, { id: club.id });
    const league = items.find(({ name }) => name === 'Squash Boxes');
    if (!league) throw new Error('The demo club has no Squash Boxes');
    const { path } = await putOnWall(club, league);
    yield shoot(await open(null, { ...TV, path }), 'Squash Boxes');
  },
};

/** Takes the screen once it shows `text`, has loaded and has stopped moving. */
async function shoot(phone: Phone, text: string): Promise<Buffer> {
  await phone.text(text).first().waitFor();
  await phone.find('progressbar').first().waitFor({ state: 'hidden' });
  let shot: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const before = shot;
    shot = await phone.page.screenshot();
    expect(shot.equals(before)).toBe(true);
  }).toPass({ intervals: [500], timeout: 60_000 });
  return shot;
}
