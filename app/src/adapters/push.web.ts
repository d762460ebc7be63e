import type { Push } from '../ports/push';

/** Expo's push service doesn't reach browsers, so the app offers no notifications there. */
export const push: Push = {
  getPermission: () => Promise.resolve('unavailable'),
  askPermission: () => Promise.resolve('unavailable'),
  getToken: () => Promise.reject(new Error('A browser has no push token')),
  dropToken: () => Promise.resolve(),
  holdBackBanners: () => () => undefined,
  onTap: () => () => undefined,
};
