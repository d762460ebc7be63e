import type { Ports } from '../ports/index.ts';
import type { ProductionSettings } from '../settings.ts';
import { createExpoNotifier } from './expoNotifier.ts';
import { createSmtpMailer } from './smtpMailer.ts';
import { createStripePayments } from './stripe/stripePayments.ts';
import { systemClock } from './systemClock.ts';

export async function createAdapters(settings: ProductionSettings): Promise<Ports> {
  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret } = settings;
  const ports: Ports = {
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    notifier: createExpoNotifier(settings.EXPO_ACCESS_TOKEN),
  };
  if (secretKey && webhookSecret)
    ports.payments = createStripePayments({ secretKey, webhookSecret }, systemClock);
  if (settings.SENTRY_DSN) {
    // The SDK is large, so a server that reports nothing doesn't load it.
    const { createSentryReporter } = await import('./sentryReporter.ts');
    ports.crashReporter = createSentryReporter(settings.SENTRY_DSN);
  }
  return ports;
}
