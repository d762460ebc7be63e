import { Refusal, type Slot } from '@league/contract';
import { dayIn, daysBetween } from '@league/rules';
import { Temporal } from 'temporal-polyfill';
import type { ClubContext } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';

const MOST_DAYS_AHEAD = 365;

/** The instants that times on the club's clock stand for: each once, soonest first. */
export function readSlots(ctx: ClubContext, competition: CompetitionRow, slots: Slot[]): string[] {
  const instants = slots.map((slot, index) => readSlot(ctx, competition, slot, `slots[${index}]`));
  return [...new Set(instants)].sort();
}

function readSlot(
  { club, now }: ClubContext,
  { endDate }: CompetitionRow,
  { day, time }: Slot,
  field: string,
): string {
  const onTheClock = Temporal.PlainDateTime.from(`${day}T${time}`);
  const zoned = onTheClock.toZonedDateTime(club.timeZone);
  const instant = new Date(zoned.epochMilliseconds);

  if (!onTheClock.equals(zoned.toPlainDateTime()))
    throw Refusal.ofField(field, `The clocks go forward that day, and skip ${time}`);
  if (instant <= now) throw Refusal.ofField(field, 'Choose a time that is still to come');
  if (endDate && day > endDate) throw Refusal.ofField(field, 'That is after the competition ends');
  if (daysBetween(dayIn(club.timeZone, now), day) > MOST_DAYS_AHEAD)
    throw Refusal.ofField(field, `Choose a time within ${MOST_DAYS_AHEAD} days`);
  return instant.toISOString();
}
