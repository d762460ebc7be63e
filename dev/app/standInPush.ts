import type { Push, PushPermission } from '@league/app/ports/push.ts';

const permission = (): Promise<PushPermission> =>
  Promise.resolve((localStorage.getItem('push.permission') ?? 'unavailable') as PushPermission);

/**
 * A phone's notifications, played by a browser. Local storage holds `push.permission`,
 * `push.token` and the data of a tap, `push.tap`, which a `push.tap` event or a launch delivers.
 */
export const standInPush: Push = {
  getPermission: permission,
  askPermission() {
    localStorage.setItem('push.permission', 'granted');
    return permission();
  },
  getToken() {
    const token = localStorage.getItem('push.token') ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    localStorage.setItem('push.token', token);
    return Promise.resolve(token);
  },
  dropToken() {
    localStorage.removeItem('push.token');
    return Promise.resolve();
  },
  holdBackBanners: () => () => undefined,
  onTap(listener) {
    function report(): void {
      const data = localStorage.getItem('push.tap');
      localStorage.removeItem('push.tap');
      if (data) listener(JSON.parse(data));
    }

    report();
    window.addEventListener('push.tap', report);
    return () => window.removeEventListener('push.tap', report);
  },
};
