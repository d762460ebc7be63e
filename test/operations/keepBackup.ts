// Keeps a backup of the demo club under this version's number, for every later version to open.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import app from '@league/app/package.json' with { type: 'json' };
import { seedDemoClub } from '@league/dev/demo/seedDemoClub.ts';
import { startWorld } from '../support/world.ts';
import { followManual } from './manual.ts';
import { surveyClub } from './surveyClub.ts';

const folder = join(import.meta.dirname, '../stored/backups', app.version);
const world = await startWorld();
try {
  const { id, admin } = (await seedDemoClub(world)).club;
  await world.passTime(0);
  const club = await surveyClub(admin, id);
  const contents = { madeAt: world.clock.now(), clubId: id, adminEmail: admin.email, club };
  await mkdir(folder, { recursive: true });
  await followManual('Back up', folder, world.server.context().settings);
  await writeFile(join(folder, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
  console.log(`Wrote ${folder}`);
} finally {
  await world.close();
}
