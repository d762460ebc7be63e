import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { inspect, parseArgs } from 'node:util';
import { runEntryPoint, StartupFault } from '@league/server/startupFault.ts';
import { playSeason } from './playSeason.ts';
import { createReport } from './report.ts';
import { openRig } from './rig/rig.ts';

const OPTIONS = {
  seed: { type: 'string', default: String(randomInt(1, 1_000_000)) },
  operations: { type: 'string', default: '10000' },
  streams: { type: 'string', default: '1000' },
  minutes: { type: 'string', default: '20' },
} as const;

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  function read(name: keyof typeof OPTIONS): number {
    if (/^[1-9]\d{0,5}$/.test(values[name])) return Number(values[name]);
    throw new StartupFault(`--${name} takes a whole number from 1 to 999999.`);
  }
  const [seed, minutes] = [read('seed'), read('minutes')];
  const size = { operations: read('operations'), streams: read('streams') };
  console.log(`Seed ${seed}`);

  const report = createReport();
  const cleanUp = new AsyncDisposableStack();
  const cutShort = Promise.race([
    wait(minutes * 60_000, `It was still running after ${minutes} minutes`),
    // Under npm one Ctrl-C arrives twice, and an unheard second would stop the cleaning up.
    new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve)),
    once(process, 'uncaughtException'),
  ]);
  try {
    const rig = await openRig(seed, report, cleanUp);
    const reason = await Promise.race([playSeason(rig, size), cutShort]);
    if (reason) report.found('wrong', `The run was cut short: ${inspect(reason)}`);
  } catch (error) {
    report.found('wrong', `The run could not go on: ${inspect(error)}`);
  }
  const { summary, isClean } = report.close();
  await cleanUp.disposeAsync();
  console.log(summary);
  process.exit(isClean ? 0 : 1);
});
