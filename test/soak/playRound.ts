import { Refusal } from '@league/contract';
import type { Club } from './club/club.ts';
import { FAULTS, type Fault } from './faults.ts';
import { OPERATIONS } from './operations/index.ts';
import { passADay } from './rig/days.ts';
import type { Rig } from './rig/rig.ts';

// Many phones in few clubs, so that they meet on the same matches and tables.
export const ROUND = { operations: 200, clubs: 2, phones: 24 };
// A day passes in each of the first rounds. Many more would outlast the sessions.
const DAYS = 40;

const BY_WEIGHT = OPERATIONS.flatMap((each) => Array.from({ length: each.weight }, () => each));

export async function playRound(
  rig: Rig,
  clubs: Club[],
  length: number,
  round: number,
): Promise<void> {
  const fault = FAULTS[round % FAULTS.length] as Fault;
  const [faultAt, dayAt] = [rig.chance.below(length), rig.chance.below(length)];
  let started = 0;
  rig.isOutageExpected = false;

  async function keepBusy(): Promise<void> {
    while (started < length) {
      const turn = started++;
      if (turn === dayAt && round < DAYS) await passADay(rig);
      if (turn === faultAt) {
        rig.report.injected(fault.name);
        await fault.strike(rig);
      }
      await operate(rig, rig.chance.pick(clubs));
    }
  }
  rig.isSignalPoor = true;
  await Promise.all(Array.from({ length: ROUND.phones }, keepBusy));
  rig.isSignalPoor = false;
}

async function operate(rig: Rig, club: Club): Promise<void> {
  const { name, refusals, start } = rig.chance.pick(BY_WEIGHT);
  const underWay = start(club, rig.chance);
  if (!underWay) return operate(rig, club);
  try {
    await underWay;
    rig.report.operated(name, 'accepted');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    rig.report.operated(name, 'refused');
    if (!refusals.includes(error.code))
      rig.report.found('wrong', `"${name}" was refused: ${error.message}`);
  }
}
