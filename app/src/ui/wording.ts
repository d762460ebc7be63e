import {
  DAY_MS,
  dayIn,
  daysBetween,
  HOUR_MS,
  MINUTE_MS,
  nameWeekday,
  timeIn,
  type Day,
} from '@league/rules';

const NEARBY_DAYS: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

// A `Day` parses as midnight UTC, so it is formatted there too.
const ANY_YEAR = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

/** "1 player", "3 players". */
export function count(number: number, one: string, many = `${one}s`): string {
  return `${number} ${number === 1 ? one : many}`;
}

/** "1st", "12th", "23rd". Hermes has no `Intl.PluralRules`. */
export function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][number % 10]) ?? 'th'}`;
}

/** Joins what there is with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "9 Jan 2027". */
export function nameFullDay(day: Day): string {
  return ANY_YEAR.format(new Date(day));
}

/** "Yesterday" or "Sat 9 Jan". */
export function nameDay(day: Day, today: Day): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return NEARBY_DAYS[daysBetween(today, day)] ?? (isThisYear ? nameWeekday(day) : nameFullDay(day));
}

/** "Tonight 19:30" or "Sat 9 Jan 10:00". */
export function nameInstant(iso: string, timeZone: string, now: Date): string {
  const instant = new Date(iso);
  const time = timeIn(timeZone, instant);
  const day = nameDay(dayIn(timeZone, instant), dayIn(timeZone, now));
  return `${day === 'Today' && time >= '18:00' && instant > now ? 'Tonight' : day} ${time}`;
}

/** "3 days left", or "By Sun 28 Mar" while that is far off. */
export function nameDeadline(lastDay: Day, today: Day): string {
  const days = daysBetween(today, lastDay);
  if (days < 0) return 'Overdue';
  if (days === 0) return 'Last day';
  return days <= 14 ? `${count(days, 'day')} left` : `By ${nameDay(lastDay, today)}`;
}

/** "in 31 hours" or "within the hour". */
export function nameWait(iso: string, now: Date): string {
  const hours = Math.round((Date.parse(iso) - now.getTime()) / HOUR_MS);
  return hours < 1 ? 'within the hour' : `in ${count(hours, 'hour')}`;
}

/** "just now" or "3 hours ago". */
export function nameAge(ms: number): string {
  if (ms < MINUTE_MS) return 'just now';
  if (ms < HOUR_MS) return `${count(Math.floor(ms / MINUTE_MS), 'minute')} ago`;
  if (ms < DAY_MS) return `${count(Math.floor(ms / HOUR_MS), 'hour')} ago`;
  return `${count(Math.floor(ms / DAY_MS), 'day')} ago`;
}

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  detail: 'What you have entered will be lost.',
};
