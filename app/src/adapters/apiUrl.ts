/** Set at build time. The browser build needs none, because the server that it calls serves it. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';
