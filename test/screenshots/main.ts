// Makes the manual's pictures from the demo club.
import { fileURLToPath } from 'node:url';
import { seedDemoClub } from '@league/dev/demo/seedDemoClub.ts';
import { runEntryPoint } from '@league/server/startupFault.ts';
import { chromium } from '@playwright/test';
import buildWebApp, { WEB_DIR } from '../support/buildWebApp.ts';
import { chromiumLaunchOptions, PHONE } from '../support/chromium.ts';
import { signedInAs } from '../support/journey.ts';
import { Phone } from '../support/phone.ts';
import { startWorld } from '../support/world.ts';
import { PICTURES, type Open } from './pictures.ts';
import { sideBySide } from './sideBySide.ts';

await runEntryPoint(async () => {
  await buildWebApp();
  await using cleanUp = new AsyncDisposableStack();
  const world = cleanUp.adopt(await startWorld({ settings: { WEB_DIR } }), ({ close }) => close());
  const browser = cleanUp.use(await chromium.launch(chromiumLaunchOptions()));
  const demo = await seedDemoClub(world);
  await world.finishJobs();

  const open: Open = async (actor, { path = '/', ...options } = {}) => {
    const storageState = signedInAs(actor, world.url);
    const page = await browser.newPage({
      ...PHONE,
      deviceScaleFactor: 1.5,
      storageState,
      ...options,
    });
    await page.goto(world.url + path);
    return new Phone(page);
  };

  for (const [name, shoot] of Object.entries(PICTURES)) {
    const file = fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url));
    await sideBySide(await Array.fromAsync(shoot(demo, open)), file);
    console.log(`Wrote ${file}`);
  }
});
