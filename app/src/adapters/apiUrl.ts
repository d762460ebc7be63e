/** Set at build time. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

// Otherwise the app would start, and seem to be offline for ever.
if (!API_URL) {
  throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
}
