import { Platform } from 'react-native';

/** Set at build time. The browser build needs none, because the server that it calls serves it. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

// Otherwise the app would start, and seem to be offline for ever.
if (!API_URL && Platform.OS !== 'web') {
  throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
}
