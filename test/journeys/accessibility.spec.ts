import { AxeBuilder } from '@axe-core/playwright';
import { seedDemoClub } from '@league/dev/demo/seedDemoClub.ts';
import { expect, test } from '../support/journey.ts';
import { everyScreenPath } from '../support/screenPaths.ts';
import { smallBox } from '../support/smallBox.ts';
import { planTour, visit } from '../support/tour.ts';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const ZOOMED_PHONE = { viewport: { width: 188, height: 334 } };
const GROUNDS = { light: 'rgb(245, 246, 242)', dark: 'rgb(12, 17, 14)' };

async function seriousFaults(page, runOnly) {
  // Left alone, the builder loads axe afresh and opens a page for every check, to reach into frames.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ runOnly, reporter: 'no-passes', selectors: false, preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ help, nodes: [{ html, any }] }) => `${help}: ${html} ${any[0]?.message ?? ''}`);
}

/** Runs in the page. Words or controls that pass its edge, outside a strip that is made to slide. */
function findOverflow() {
  const slides = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || slides(element.parentElement));
  const { clientWidth, scrollWidth } = document.documentElement;
  return [...document.querySelectorAll('[dir=auto], [role], input')]
    .filter((element) => element.getBoundingClientRect().right > clientWidth + 1)
    .filter((element) => !slides(element))
    .map((element) => element.ariaLabel ?? element.textContent)
    .concat(scrollWidth > clientWidth ? ['the page'] : []);
}

async function switchTo(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.locator(`[style*="background-color: ${GROUNDS[colorScheme]}"]`).first().waitFor();
}

/** Leaves the page in the second of the two colour schemes. */
async function inspect(page, place, [first, second]) {
  expect.soft(await page.evaluate(findOverflow), `${place}, too wide`).toEqual([]);
  expect.soft(await seriousFaults(page), `${place}, ${first}`).toEqual([]);
  await switchTo(page, second);
  // Only the colours differ.
  expect.soft(await seriousFaults(page, ['color-contrast']), `${place}, ${second}`).toEqual([]);
}

test('every screen passes axe in light and dark, and fits 320 points @a11y', async ({
  world,
  phoneOf,
}) => {
  test.slow();
  const visited = new Set();

  async function walk({ visitor, stops }) {
    const phone = await phoneOf(visitor, SMALL_PHONE);
    const schemes = ['light', 'dark'];
    for (const stop of stops) {
      await visit(phone, stop, async () => {
        await inspect(phone.page, stop.join(' > '), schemes);
        schemes.reverse();
        visited.add(new URL(phone.page.url()).pathname);
      });
    }
  }
  await Promise.all((await planTour(await seedDemoClub(world))).map(walk));

  expect(visited, 'every screen has a stop in support/tour.ts').toEqual(new Set(everyScreenPath()));
});

test('a sheet takes the focus, keeps it from the screen and gives it back @a11y', async ({
  world,
  phoneOf,
}) => {
  const { club } = await smallBox(world);
  const phone = await phoneOf(club.players[0]);
  const opener = phone.page.getByLabel('Switch club', { exact: true }).first();

  await opener.press('Enter');
  const heading = phone.find('dialog').getByRole('heading').first();
  await expect(heading).toBeFocused();
  await opener.focus();
  await expect(heading).toBeFocused();

  await phone.page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('the return key leads to the password, which can be shown @a11y', async ({ phoneOf }) => {
  const phone = await phoneOf(null, { path: '/sign-in' });
  const password = phone.find('textbox', 'Password');

  await phone.find('textbox', 'Email').press('Enter');
  await expect(password).toBeFocused();
  await expect(password).toHaveJSProperty('type', 'password');
  await phone.tap('Show password');
  await expect(password).toHaveJSProperty('type', 'text');
});

test("zoomed to 200%, a half-entered score is read back, and isn't lost without a question", async ({
  world,
  phoneOf,
}) => {
  const { club, match } = await smallBox(world);
  const player = club.players.find(({ id }) => id === match.sideA[0].id);
  const phone = await phoneOf(player, { ...ZOOMED_PHONE, path: `/score-entry?id=${match.id}` });

  await phone.tap('You won 11–7');
  await expect(phone.find('button', '1–0 so far')).toBeInViewport();
  await expect(phone.find('heading', 'Game 2: You won')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Cancel');
  await expect(phone.find('textbox', `Game 1, ${player.name}`)).toHaveValue('11');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.find('heading', 'Upcoming fixtures')).toBeVisible();
});

test("an admin's screen is still there after a reload", async ({ world, phoneOf }) => {
  const { club } = await smallBox(world);
  const phone = await phoneOf(club.admin);

  await phone.tap('Admin', 'tab');
  await phone.page.reload();
  await phone.tap('Members');
  await phone.page.reload();
  await expect(phone.find('heading', 'Members')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.find('tab', 'Admin')).toBeVisible();
});
