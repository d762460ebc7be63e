import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

// The first draws no window round a page, which saves a sixth of a journey's time.
const USUAL_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

const UNWANTED_FEATURES = [
  // Each context would render the address bar's pop-ups, which costs more than our app does.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI,InitialWebUI',
  // Chromium reads only the last list that it is given, so Playwright's own are named again.
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,PaintHolding',
  'DestroyProfileOnBrowserClose,ThirdPartyStoragePartitioning,HttpsUpgrades,LensOverlay',
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

export function chromiumLaunchOptions(...flags: string[]): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath)
    return {
      executablePath,
      args: [
        '--disable-quic',
        '--disable-gpu',
        `--disable-features=${UNWANTED_FEATURES.join()}`,
        ...flags,
      ],
    };
  console.error("Can't find Chromium: install it, or set CHROMIUM_PATH to where it is.");
  process.exit(1);
}
