import { createAdapters } from './adapters/index.ts';
import { createServer } from './createServer.ts';
import { readProductionSettings } from './settings.ts';
import { runEntryPoint } from './startupFault.ts';

await runEntryPoint(async () => {
  const settings = readProductionSettings(process.env);
  const server = await createServer(settings, await createAdapters(settings));
  server.context().log.info({ port: server.port }, 'listening');

  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
});
