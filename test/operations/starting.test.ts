import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { api } from '@league/contract';
import { clientFor } from '@league/dev/actors/index.ts';
import { createStandIns } from '@league/dev/standIns/index.ts';
import { createServer } from '@league/server/createServer.ts';
import { readSettings, SETTING_NAMES } from '@league/server/settings.ts';
import { afterAll, expect, test } from 'vitest';
import { createInstallation } from '../support/installation.ts';
import { loopbackSettings } from '../support/productionServer.ts';
import { sectionOfManual } from './manual.ts';

const installation = await createInstallation();
afterAll(installation.remove);
const { databaseUrl, folder, smtp } = installation;

// In one process, since separate ones would reach the database too far apart to collide.
test('servers that start at the same moment on an empty database all come up', async () => {
  const settings = readSettings(
    loopbackSettings({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' }),
  );
  const servers = await Promise.all([1, 2, 3].map(() => createServer(settings, createStandIns())));
  for (const { port, close } of servers) {
    expect((await fetch(`http://127.0.0.1:${port}/health`)).status).toBe(200);
    await close();
  }
});

test('a first start reads .env, makes the photo folder, and says how to get a web build', async () => {
  await writeFile(join(folder, '.env'), 'OPERATOR_NAME="In File"\nOPERATOR_EMAIL=file@example.com');
  const server = await installation.start(
    { OPERATOR_NAME: undefined, OPERATOR_EMAIL: 'shell@example.com', WEB_DIR: join(folder, 'web') },
    { cwd: folder },
  );
  expect(await clientFor(server)(api.getOperator, {})).toMatchObject({
    name: 'In File',
    email: 'shell@example.com',
  });
  expect(await readdir(folder)).toContain('photos');
  expect(server.output()).toContain('npm run build');
});

test('a port that is taken stops the server with one sentence', async () => {
  const { port } = new URL(smtp.url);
  await expect(installation.start({ PORT: port })).rejects.toMatchObject({
    message: `Port ${port} is taken: stop what is using it, or set PORT to another.\n`,
  });
});

test("the operator's page lists every setting, and no other", () => {
  const firstColumn = sectionOfManual('Settings')
    .match(/^\|[^|]+/gm)
    .join();
  expect(firstColumn.match(/(?<=`)\w+(?=`)/g).sort()).toEqual(SETTING_NAMES.toSorted());
});
