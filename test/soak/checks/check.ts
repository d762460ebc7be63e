import { setTimeout as wait } from 'node:timers/promises';
import type { Club } from '../club/club.ts';
import type { Stored } from '../club/stored.ts';
import type { Harm } from '../report.ts';
import type { Rig } from '../rig/rig.ts';

export type Finding = [Harm, string];
export type Findings = Iterable<Finding>;
export type LaterFindings = AsyncIterable<Finding>;

/** Looks at one club while no write is under way, and yields what is amiss. */
export type Check = (club: Club, stored: Stored, rig: Rig) => Findings | LaterFindings;

// Time for a dead server's job to be taken over, and then to fail and be tried again.
export const JOB_PATIENCE_SECONDS = 150;

/** Gives `items` time to come right, and resolves to those that didn't. */
export async function stragglers<Item>(
  items: readonly Item[],
  seconds: number,
  isRight: (item: Item) => boolean,
): Promise<Item[]> {
  const deadline = Date.now() + seconds * 1000;
  while (!items.every(isRight) && Date.now() < deadline) await wait(25);
  return items.filter((item) => !isRight(item));
}

/** Describes the first row that lacks the model's values, if there is one. */
export function firstDifference(shown: readonly object[], model: readonly object[]): string | null {
  if (shown.length !== model.length) return `${shown.length} rows, not ${model.length}`;
  for (const [index, row] of model.entries()) {
    const actual = new Map<string, unknown>(Object.entries(shown[index] ?? {}));
    for (const [field, value] of Object.entries(row)) {
      if (actual.get(field) !== value)
        return `${field} ${String(actual.get(field))} in row ${index + 1}, not ${String(value)}`;
    }
  }
  return null;
}
