import { fileURLToPath } from 'node:url';
import { Refusal, validate } from '@league/contract';
import { number, object, string, type InferType, type Schema } from 'yup';
import { appLinkSettings } from './features/appLinks/settings.ts';
import { StartupFault } from './startupFault.ts';

const address = (schemes: string, example: string) =>
  string()
    .matches(new RegExp(`^(${schemes})://`), `must look like ${example}`)
    .required(`is missing. It looks like ${example}`);

const sentryDsn = string().matches(
  /^https?:\/\/.+@.+\/\d+$/,
  'must look like https://key@sentry.example.com/1',
);

const serverSettings = object({
  DATABASE_URL: address('postgres|postgresql', 'postgres://user:password@host/league'),
  PUBLIC_URL: address('http|https', 'https://league.example.com').transform((url: string) =>
    url.replace(/\/+$/, ''),
  ),
  HOST: string().default('0.0.0.0'),
  PORT: number().integer().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: number().integer().min(0).default(0),
  WEB_DIR: string().default(fileURLToPath(new URL('../../app/dist', import.meta.url))),
  PHOTO_DIR: string().default(fileURLToPath(new URL('../../.data/photos', import.meta.url))),
  OPERATOR_NAME: string(),
  OPERATOR_EMAIL: string().email('must look like privacy@example.com'),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SUPPORT_EMAIL: string().email('must look like help@example.com'),
  PLAN_PRICE_PENCE: number().integer().min(0).default(1900),
  TRIAL_DAYS: number().integer().min(1).default(30),
  EXPO_PUBLIC_SENTRY_DSN: sentryDsn,
  ...appLinkSettings,
});
export type Settings = InferType<typeof serverSettings>;

/** What the real adapters need as well. */
const productionSettings = serverSettings.shape({
  SMTP_URL: address('smtp|smtps', 'smtps://user:password@smtp.example.com'),
  MAIL_FROM: string().required('is missing. It looks like League <league@example.com>'),
  EXPO_ACCESS_TOKEN: string(),
  STRIPE_SECRET_KEY: string().matches(/^[sr]k_/, 'must start with sk_ or rk_'),
  STRIPE_WEBHOOK_SECRET: string().when('STRIPE_SECRET_KEY', {
    is: Boolean,
    then: (secret) => secret.required('is needed with STRIPE_SECRET_KEY. It starts with whsec_'),
  }),
  SENTRY_DSN: sentryDsn,
});
export type ProductionSettings = InferType<typeof productionSettings>;

export const SETTING_NAMES = Object.keys(productionSettings.fields);

type Environment = Record<string, string | undefined>;

export const readSettings = (environment: Environment): Settings =>
  read(serverSettings, environment);

export const readProductionSettings = (environment: Environment): ProductionSettings =>
  read(productionSettings, environment);

function read<Value>(schema: Schema<Value> & { fields: object }, environment: Environment): Value {
  // An empty variable, as a compose file passes for an unset one, counts as missing.
  const given = Object.entries(environment).filter(
    ([name, value]) => value && name in schema.fields,
  );
  try {
    return validate(schema, Object.fromEntries(given));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const faults = Object.entries(error.fields).map(([name, fault]) => `  ${name}: ${fault}`);
    throw new StartupFault(
      ['Set these in the environment, or in a .env file:', ...faults].join('\n'),
    );
  }
}
