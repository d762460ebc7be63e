/** A calendar day as YYYY-MM-DD, which sorts and compares as text. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The day on the wall calendar in `timeZone` at `instant`. */
export function dayIn(timeZone: string, instant: Date): Day {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter.format(instant).split('/').reverse().join('-');
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** A real day of this century. */
export function isDay(text: string): boolean {
  return (
    /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
  );
}

/** The instant `ms` after another, as ISO text. */
export function later(instant: Date, ms: number): string {
  return new Date(instant.getTime() + ms).toISOString();
}
