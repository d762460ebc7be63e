/** TanStack Query follows a browser's connection and visibility by itself. */
export function watchDevice(): void {}
