const KB = 1024;

export const LIMITS = {
  jsonBytes: 256 * KB,
  photoBytes: 5 * KB * KB,
  photoMegapixels: 50,
  importBytes: 2 * KB * KB,
  importUnpackedBytes: 20 * KB * KB,
  importRows: 5_000,
  hiddenMembers: 200,
  sponsors: 30,
  entrants: 5_000,
  entrantsInOneDraw: 64,
  pageSize: 30,
} as const;

/** "256 KB" or "5 MB". */
export function describeBytes(bytes: number): string {
  return bytes < KB * KB ? `${bytes / KB} KB` : `${bytes / KB / KB} MB`;
}
