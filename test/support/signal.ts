import { expect } from '@playwright/test';
import type { Phone } from './phone.ts';

const NO_SIGNAL = 'no-signal';

/** Runs in the page. Chromium's offline mode lets a request out as a page loads or unloads. */
function failCallsWhile(cookie: string): void {
  const send = window.fetch.bind(window);
  window.fetch = (address, options) =>
    options?.method && document.cookie.includes(cookie)
      ? Promise.reject(new TypeError('Failed to fetch'))
      : send(address, options);
}

export async function setSignal({ page }: Phone, signal: 'on' | 'off'): Promise<void> {
  const context = page.context();
  if (signal === 'off') {
    await context.addCookies([{ name: NO_SIGNAL, value: '1', url: new URL(page.url()).origin }]);
    await context.addInitScript(failCallsWhile, NO_SIGNAL);
    await page.evaluate(failCallsWhile, NO_SIGNAL);
  } else {
    await context.clearCookies({ name: NO_SIGNAL });
  }
  await context.setOffline(signal === 'off');
}

/** Everything that the app has in the browser's storage. */
export function storedOn(phone: Phone): Promise<Record<string, string>> {
  return phone.page.evaluate(() => Object.fromEntries<string>(Object.entries(localStorage)));
}

/** Waits until the phone holds the app's files, and the reads with these words in their address. */
export async function waitUntilSaved(phone: Phone, ...addresses: string[]): Promise<void> {
  await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  for (const address of addresses) {
    await expect.poll(async () => (await storedOn(phone)).cache?.includes(address)).toBe(true);
  }
}

/** Kills the app, and starts it again. */
export async function relaunch({ page }: Phone): Promise<void> {
  await page.goto('about:blank');
  await page.goto('/');
}
