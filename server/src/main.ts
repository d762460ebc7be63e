import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createAdapters } from './adapters/index.ts';
import { createServer } from './createServer.ts';
import { readEnvironment } from './environment.ts';
import { readProductionSettings } from './settings.ts';
import { runEntryPoint, StartupFault } from './startupFault.ts';

await runEntryPoint(async () => {
  const settings = readProductionSettings(readEnvironment());
  await mkdir(settings.PHOTO_DIR, { recursive: true }).catch(() => {
    throw new StartupFault(`Can't make ${settings.PHOTO_DIR}: set PHOTO_DIR to a writable folder.`);
  });
  const server = await createServer(settings, await createAdapters(settings));
  // Under npm one Ctrl-C arrives twice, and an unheard second would cut the drain short.
  const toldToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const { log } = server.context();
  if (!existsSync(join(settings.WEB_DIR, 'index.html')))
    log.warn('There is no browser app to serve: run "npm run build:web", or set WEB_DIR');
  log.info({ port: server.port }, 'listening');

  await toldToStop;
  log.info('draining');
  await server.close();
});
