import type { Competition, Entrant, PastPeriod } from '@league/contract';
import type { PlacingReason } from '@league/rules';
import { nameFullDay } from '../../ui';

const REASONS: Record<PlacingReason, (lastBox: string) => string> = {
  promoted: (lastBox) => `Promoted from ${lastBox}`,
  relegated: (lastBox) => `Relegated from ${lastBox}`,
  stayed: () => 'Stays',
  returning: () => 'Back from sitting out',
  new: () => 'New',
  filledGap: (lastBox) => `Fills a gap (was in ${lastBox})`,
  madeRoom: (lastBox) => `No room above (was in ${lastBox})`,
};

/** Why an entrant is where they are in a proposed period. */
export function describePlacing({ box, proposal }: Entrant): string | undefined {
  if (!proposal) return undefined;
  if (proposal.box !== box) return `Proposed for box ${proposal.box}`;
  return REASONS[proposal.reason](`box ${proposal.lastBox ?? box}`);
}

/** Nothing for a league that has only ever had one. */
export function namePeriod({ period, nextPeriodId }: Competition): string | null {
  return period > 1 || nextPeriodId ? `Period ${period}` : null;
}

export function describeDates({
  startDate,
  endDate,
}: Pick<PastPeriod, 'startDate' | 'endDate'>): string {
  const start = nameFullDay(startDate);
  return endDate ? `${start} to ${nameFullDay(endDate)}` : `From ${start}`;
}
