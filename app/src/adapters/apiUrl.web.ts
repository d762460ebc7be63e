/** The server that served this page, unless the build names another. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || location.origin;
