/** How many pairs at one distance round the circle a base round may have. */
interface Quota {
  least: number;
  most: number;
}

export interface Quotas {
  partners: (distance: number) => Quota;
  opponents: (distance: number) => Quota;
}

/** The chance of keeping a swap, for each fault that it adds. It gets the search out of dead ends. */
const TOLERANCE = 0.02;

/**
 * Orders seats 0 to `count - 1`, four to a court, so that the distances between partners and between
 * opponents meet their quotas. Seats below `circle` form a circle, and one beyond it is at its centre.
 * It swaps seats until nothing is amiss, and always finds the same answer.
 */
export function findBaseRound(count: number, circle: number, quotas: Quotas): number[] {
  const order = Array.from({ length: count }, (_, seat) => seat);
  const partners = tallyOf(circle, quotas.partners);
  const opponents = tallyOf(circle, quotas.opponents);
  const faults = (): number => partners.faults + opponents.faults;
  const seatAt = (place: number): number => order[place] as number;

  function countCourt(court: number, change: 1 | -1): void {
    const first = court * 4;
    if (first + 4 > count) return;
    for (let one = first; one < first + 3; one += 1) {
      for (let other = one + 1; other < first + 4; other += 1) {
        const tally = one % 2 === 0 && other === one + 1 ? partners : opponents;
        tally.count(seatAt(one), seatAt(other), change);
      }
    }
  }

  function swap(one: number, other: number): void {
    const [court, otherCourt] = [Math.floor(one / 4), Math.floor(other / 4)];
    countCourt(court, -1);
    if (otherCourt !== court) countCourt(otherCourt, -1);
    [order[one], order[other]] = [seatAt(other), seatAt(one)];
    countCourt(court, 1);
    if (otherCourt !== court) countCourt(otherCourt, 1);
  }

  for (let court = 0; court < count / 4; court += 1) countCourt(court, 1);
  const random = repeatableRandom();
  while (faults() > 0) {
    const before = faults();
    const [one, other] = [Math.floor(random() * count), Math.floor(random() * count)];
    swap(one, other);
    if (random() > TOLERANCE ** (faults() - before)) swap(one, other);
  }
  return order;
}

interface Tally {
  /** How far the counts are from their quotas, in all. */
  faults: number;
  count: (seat: number, otherSeat: number, change: 1 | -1) => void;
}

function tallyOf(circle: number, quotaAt: (distance: number) => Quota): Tally {
  const distances = Array.from({ length: (circle - 1) / 2 }, (_, index) => {
    const { least, most } = quotaAt(index + 1);
    return { least, most, pairs: 0, faults: least };
  });
  const tally: Tally = {
    faults: distances.reduce((sum, { faults }) => sum + faults, 0),
    count(seat, otherSeat, change) {
      if (seat === circle || otherSeat === circle) return;
      const gap = Math.abs(seat - otherSeat);
      const at = distances[Math.min(gap, circle - gap) - 1] as (typeof distances)[number];
      at.pairs += change;
      const faults = Math.max(at.least - at.pairs, at.pairs - at.most, 0);
      tally.faults += faults - at.faults;
      at.faults = faults;
    },
  };
  return tally;
}

/** The Park–Miller generator. */
export function repeatableRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}
