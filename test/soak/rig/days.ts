import { DEFAULT_TIME_ZONE } from '@league/contract';
import { DAY_MS, dayIn, type Day } from '@league/rules';
import type { Rig } from './rig.ts';

const CHANGING_JOBS = ['confirm-overdue-results', 'finish-idle-nights'];

export function dayOf(instant: Date): Day {
  return dayIn(DEFAULT_TIME_ZONE, instant);
}

/** Both servers then run the clock's jobs at once, against each other and against the phones. */
export async function passADay(rig: Rig): Promise<void> {
  rig.clock.advance(DAY_MS);
  await Promise.all(
    rig.servers.map((server) => server.run([...CHANGING_JOBS, 'find-players-to-remind'])),
  );
  rig.dayBegan = rig.clock.now();
}

/** Finishes what a fault cut off, so that the schedule finds nothing to change during a check. */
export async function catchUp({ servers, chance }: Rig): Promise<void> {
  while (!(await chance.pick(servers).run(CHANGING_JOBS)));
}
