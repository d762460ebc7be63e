import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { createServer } from '@league/server/createServer.ts';
import { readSettings } from '@league/server/settings.ts';
import { runEntryPoint, StartupFault } from '@league/server/startupFault.ts';
import { emailOf, PASSWORD } from './actors/index.ts';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.ts';
import { DEMO_ADMIN, DEMO_PLAYERS } from './demo/cast.ts';
import { seedDemoClub } from './demo/seedDemoClub.ts';
import { runExpo } from './expo.ts';
import { createStandIns } from './standIns/index.ts';
import { createMailbox } from './standIns/mailbox.ts';
import { startStripe } from './standIns/stripe/startStripe.ts';

const { PORT = '3000', APP_PORT = '8081' } = process.env;
const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

await runEntryPoint(async () => {
  const host = lan ? lanAddress() : 'localhost';
  const appUrl = `http://${host}:${APP_PORT}`;
  const apiUrl = `http://${lan ? host : '127.0.0.1'}:${PORT}`;

  let isSeeded = false;
  const mailer = createMailbox(({ to, subject, text }) => {
    if (isSeeded) console.log(`\nEmail to ${to}: ${subject}\n${text}\n`);
  });
  const standIns = { ...createStandIns(), mailer };

  await createDatabaseIfMissing(DATABASE_URL);
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
    PORT,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    PUBLIC_URL: appUrl,
  });
  const stripe = await startStripe(standIns.clock, new URL(apiUrl).hostname);
  stripe.serverUrl = apiUrl;
  const server = await createServer(settings, { ...standIns, payments: stripe.payments });

  const anyone = await server
    .context()
    .db.selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!anyone) await seedDemoClub({ ...standIns, url: `http://127.0.0.1:${PORT}` });
  isSeeded = true;

  console.log(`
  App       ${appUrl}
  API       ${apiUrl}
  Admin     ${emailOf(DEMO_ADMIN)}
  Players   ${DEMO_PLAYERS.slice(0, 2).map(emailOf).join(', ')}
  Password  ${PASSWORD}
`);

  const bundler = runExpo(['start', '--port', APP_PORT, lan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_API_URL: apiUrl,
    // Expo Go on an iPhone wants the CLI signed in to its account, which offline it never is.
    ...(lan && { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0' }),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => bundler.kill());
  await once(bundler, 'exit');
  await server.close();
  await stripe.close();
  process.exitCode = bundler.exitCode ?? 0;
});

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new StartupFault('Join the same network as the phone, then try again.');
  return found.address;
}
