import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
  console.error("Can't find Chromium: install it, or set CHROMIUM_PATH to where it is.");
  process.exit(1);
}
