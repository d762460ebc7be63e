import type { Actor } from '@league/dev/actors/index.ts';
import { dropDatabase } from '@league/dev/databases.ts';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { WEB_DIR } from './buildWebApp.ts';
import { Phone } from './phone.ts';
import { createThrowawayDatabase } from './throwawayDatabase.ts';
import { startWorld, type World } from './world.ts';

interface Fixtures {
  /** For a journey's server, beyond the usual. */
  settings: Record<string, string>;
  /** A server of this journey's own, on an empty database. */
  world: World;
  /** Opens the app in a browser context of its own: signed in as `actor`, or signed out. */
  phoneOf: (
    actor: Actor | null,
    options?: BrowserContextOptions & { path?: string },
  ) => Promise<Phone>;
  /**
   * Any console error fails a journey. Chromium logs one for each refused or failed request, so a
   * journey that means to cause one says so, by its status code or network error.
   */
  allowFailedRequests: (...causes: (number | string)[]) => void;
  /** For a journey that means to crash the app. */
  allowCrash: (message: RegExp) => void;
}

export const test = base.extend<
  Fixtures & { allowedErrors: RegExp[] },
  { borrowedDatabase: string }
>({
  borrowedDatabase: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const url = await createThrowawayDatabase();
      await provide(url);
      await dropDatabase(url);
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here
  settings: ({}, provide) => provide({}),

  // Installing the worker costs as much as starting the app, and only matters with no signal.
  // eslint-disable-next-line no-empty-pattern
  serviceWorkers: ({}, provide, { tags }) => provide(tags.includes('@offline') ? 'allow' : 'block'),

  async world({ settings, borrowedDatabase }, provide) {
    const world = await startWorld({ settings: { WEB_DIR, ...settings }, borrowedDatabase });
    await provide(world);
    await world.close();
  },

  // eslint-disable-next-line no-empty-pattern
  allowedErrors: ({}, provide) => provide([]),

  allowFailedRequests: ({ allowedErrors }, provide) =>
    provide((...causes) =>
      allowedErrors.push(new RegExp(`^Failed to load resource.*(${causes.join('|')})`)),
    ),

  allowCrash: ({ allowedErrors }, provide) => provide((message) => allowedErrors.push(message)),

  async phoneOf({ browser, world, allowedErrors }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (actor, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        storageState: signedInAs(actor, world.url),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const page = await context.newPage();
      await page.goto(path);
      return new Phone(page);
    });

    const isAllowed = (error: string): boolean =>
      allowedErrors.some((allowed) => allowed.test(error));
    const unexpected = errors.filter((error) => !isAllowed(error));
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpected, 'console errors').toEqual([]);
  },
});

export { expect };

/** A browser that holds this person's real session, as it would after they signed in. */
export function signedInAs(
  actor: Pick<Actor, 'token' | 'userId'> | null,
  origin: string,
): BrowserContextOptions['storageState'] {
  if (!actor) return undefined;
  const value = JSON.stringify({ version: 0, state: { token: actor.token, userId: actor.userId } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'session', value }] }] };
}
