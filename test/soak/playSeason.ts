import { Refusal } from '@league/contract';
import type { Check } from './checks/check.ts';
import { CHECKS, CLOSING_CHECKS } from './checks/index.ts';
import { CLUB_SIZE, stageClub, type Club } from './club/club.ts';
import { readStored } from './club/stored.ts';
import { FAULTS, type Fault } from './faults.ts';
import { OPERATIONS } from './operations/index.ts';
import type { Rig } from './rig/rig.ts';

// Many phones in few clubs, so that they meet on the same matches and tables.
const ROUND = { operations: 200, clubs: 2, phones: 24 };

const BY_WEIGHT = OPERATIONS.flatMap((each) => Array.from({ length: each.weight }, () => each));

/** Checks after every round, because the next result in a box would mend a wrong table unseen. */
export async function playSeason(
  rig: Rig,
  size: { operations: number; streams: number },
): Promise<void> {
  const clubs: Club[] = [];
  while (clubs.length * CLUB_SIZE < size.streams)
    clubs.push(await stageClub(rig, clubs.length + 1));
  const members = clubs.flatMap((club) => club.members);
  for (const club of clubs) await inspect(rig, club, CHECKS);

  for (let round = 0; round * ROUND.operations < size.operations; round += 1) {
    const busy = rig.chance.some(clubs, ROUND.clubs);
    const length = Math.min(ROUND.operations, size.operations - round * ROUND.operations);
    await playRound(rig, busy, length, FAULTS[round % FAULTS.length] as Fault);
    await Promise.all(busy.map((club) => inspect(rig, club, CHECKS)));
    const open = members.filter(({ stream }) => stream.open > 0).length;
    console.log(`Round ${round + 1}, ${open} streams open: ${rig.report.totals()}`);
  }
  for (const club of clubs) await inspect(rig, club, [...CHECKS, ...CLOSING_CHECKS]);
}

async function playRound(rig: Rig, clubs: Club[], length: number, fault: Fault): Promise<void> {
  const faultAt = rig.chance.below(length);
  let started = 0;
  rig.isOutageExpected = false;

  async function keepBusy(): Promise<void> {
    while (started < length) {
      if (started++ === faultAt) {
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

async function inspect(rig: Rig, club: Club, checks: readonly Check[]): Promise<void> {
  const stored = await readStored(rig.db, club.id);
  for (const check of checks) {
    for await (const [harm, what] of check(club, stored, rig))
      rig.report.found(harm, `${club.name}: ${what}`);
  }
  club.board.replace(stored.matches);
}
