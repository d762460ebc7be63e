import {
  nameSide,
  nameSport,
  type Night,
  type NightRow,
  type NightSettings,
} from '@league/contract';
import { courtsInUse, restingCount, type Pairing, type Turnout } from '@league/rules';
import { count, dotted, nameFullDay, ordinal } from '../../ui';

export const PAIRING_LABELS: Record<Pairing, string> = {
  americano: 'Americano',
  mexicano: 'Mexicano',
};

/** "Padel · Americano · 24 points". */
export function describeNight({
  sport,
  pairing,
  pointsTotal,
}: Pick<NightSettings, 'sport' | 'pairing' | 'pointsTotal'>): string {
  return dotted(nameSport(sport), PAIRING_LABELS[pairing], `${pointsTotal} points`);
}

/** "14 players · 3 courts · 2 resting". */
export function describeTurnout(turnout: Turnout): string {
  const { present, sideSize } = turnout;
  if (courtsInUse(turnout) === 0) return `Tick at least ${2 * sideSize} players`;
  const resting = restingCount(turnout);
  return dotted(
    count(present.length, 'player'),
    count(courtsInUse(turnout), 'court'),
    resting > 0 && `${resting} resting`,
  );
}

export function nameAverage({ average }: NightRow): string {
  return average.toFixed(1);
}

/** The top three, and anyone level with them. */
export function podiumOf({ table }: Night): NightRow[] {
  return table.filter(({ rank, played }) => rank <= 3 && played > 0);
}

export function podiumMessage(night: Night, clubName: string): string {
  const { name, startDate } = night.competition;
  const places = podiumOf(night).map(
    (row) => `${ordinal(row.rank)} ${nameSide(row.members)}, ${nameAverage(row)} points a match`,
  );
  return [`${name} at ${clubName}, ${nameFullDay(startDate)}`, ...places].join('\n');
}
