import { createExpoNotifier } from './adapters/expoNotifier.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { systemClock } from './adapters/systemClock.ts';
import { createServer } from './createServer.ts';
import { readProductionSettings } from './settings.ts';
import { runEntryPoint } from './startupFault.ts';

await runEntryPoint(async () => {
  const settings = readProductionSettings(process.env);
  const server = await createServer(settings, {
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    notifier: createExpoNotifier(settings.EXPO_ACCESS_TOKEN),
  });
  server.context().log.info({ port: server.port }, 'listening');

  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
});
