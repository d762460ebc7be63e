/** A calendar day as YYYY-MM-DD, which sorts and compares as text. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Keeps a formatter for each zone, since making one costs far more than using it. */
function inAnyZone(
  options: Intl.DateTimeFormatOptions,
): (timeZone: string, instant: Date) => string {
  const formatters = new Map<string, Intl.DateTimeFormat>();
  return (timeZone, instant) => {
    const formatter =
      formatters.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
    formatters.set(timeZone, formatter);
    return formatter.format(instant);
  };
}

const dateIn = inAnyZone({ day: '2-digit', month: '2-digit', year: 'numeric' });
const weekdayIn = inAnyZone({ weekday: 'short', day: 'numeric', month: 'short' });

/** The time on the wall clock in a zone at an instant: "19:30". */
export const timeIn = inAnyZone({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** The day on the wall calendar in `timeZone` at `instant`. */
export function dayIn(timeZone: string, instant: Date): Day {
  return dateIn(timeZone, instant).split('/').reverse().join('-');
}

/** "Sat 9 Jan". */
export function nameWeekday(day: Day): string {
  return weekdayIn('UTC', new Date(day));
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
