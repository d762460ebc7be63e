import type { ReturnPlace } from '@league/contract';

export const RETURN_PLACE: ReturnPlace = 'browser';

/** Uses this tab, since a pop-up would be blocked. It resolves only if Back revives this page. */
export function visitHostedPage(url: string): Promise<void> {
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(), { once: true });
    window.location.assign(url);
  });
}
