import { createAdapters } from './adapters/index.ts';
import { newContext } from './context.ts';
import { readEnvironment } from './environment.ts';
import { extendClub } from './features/subscription/extendClub.ts';
import { closeServices, openServices } from './services.ts';
import { readProductionSettings } from './settings.ts';
import { runEntryPoint } from './startupFault.ts';

await runEntryPoint(async () => {
  const settings = readProductionSettings(readEnvironment());
  const services = await openServices(settings, await createAdapters(settings));
  console.log(await extendClub(newContext(services), process.argv.slice(2)));
  await closeServices(services);
});
