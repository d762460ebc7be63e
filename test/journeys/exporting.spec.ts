import { readFile } from 'node:fs/promises';
import { play } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { smallBox } from '../support/smallBox.ts';

async function download(phone, button) {
  const [saved] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: saved.suggestedFilename(), text: await readFile(await saved.path(), 'utf8') };
}

test('the admin of an expired club takes its data, and their own, from the Subscribe screen @export', async ({
  world,
  phoneOf,
}) => {
  const { admin, competition, asha, ben } = await smallBox(world);
  await play(competition, asha, ben, '11-5 9-11 11-7 11-3');
  await world.passTime(70 * DAY_MS);
  const phone = await phoneOf(admin);
  await expect(phone.find('heading', 'Subscribe')).toBeVisible();

  const own = await download(phone, 'Download my data');
  expect(JSON.parse(own.text).account.email).toBe(admin.email);

  await phone.tap('Export club data');
  const workbook = await download(phone, /^Tables/);
  expect(workbook.name).toMatch(/^tables-.*\.xlsx$/);
  expect(workbook.text).toContain('xl/workbook.xml');
  await phone.tap('CSV', 'radio');
  expect((await download(phone, /^Results/)).text).toContain('Asha,Ben,3–1');
});
