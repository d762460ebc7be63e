import type { Check } from './checks/check.ts';
import { isReminder } from './checks/clock.ts';
import { CHECKS, CLOSING_CHECKS } from './checks/index.ts';
import type { Club } from './club/club.ts';
import { CLUB_SIZE, MOST_REMOVED, stageClub } from './club/stageClub.ts';
import { readStored } from './club/stored.ts';
import { playRound, ROUND } from './playRound.ts';
import { catchUp } from './rig/days.ts';
import type { Rig } from './rig/rig.ts';

const CLUBS_AT_ONCE = 4;

/** Checks after every round, because the next result in a box would mend a wrong table unseen. */
export async function playSeason(
  rig: Rig,
  size: { operations: number; streams: number },
): Promise<void> {
  const clubs: Club[] = [];
  const clubCount = Math.ceil(size.streams / (CLUB_SIZE - MOST_REMOVED));
  const numbers = Array.from({ length: clubCount }, (_, nth) => nth + 1);
  await severalAtOnce(numbers, async (number) => {
    const club = await stageClub(rig, number);
    await inspect(rig, club, []);
    clubs.push(club);
  });
  showProgress(rig, clubs, 'Set up');

  for (let round = 0; round * ROUND.operations < size.operations; round += 1) {
    // Each club plays rounds in a row, so that it is busy when its results' 48 hours run out.
    const busy = clubs.filter((_, index) => (index + round) % clubs.length < ROUND.clubs);
    const length = Math.min(ROUND.operations, size.operations - round * ROUND.operations);
    await playRound(rig, busy, length, round);
    await catchUp(rig);
    await severalAtOnce(busy, (club) => inspect(rig, club, CHECKS));
    showProgress(rig, clubs, `Round ${round + 1}`);
  }
  for (const checks of [CHECKS, CLOSING_CHECKS])
    await severalAtOnce(clubs, (club) => inspect(rig, club, checks));
  showProgress(rig, clubs, 'Checked');
  await showClockWork(rig);
}

/** The checks on these two prove nothing unless there were some. */
async function showClockWork({ db, delivered }: Rig): Promise<void> {
  const confirmations = db.selectFrom('matchEvents').select('id').where('kind', '=', 'confirmed');
  const swept = await confirmations.where('actorId', 'is', null).execute();
  const reminders = delivered.filter(isReminder);
  console.log(
    `${swept.length} results confirmed themselves, and ${reminders.length} reminders went`,
  );
}

async function inspect(rig: Rig, club: Club, checks: readonly Check[]): Promise<void> {
  const stored = await readStored(rig.db, club.id);
  for (const check of checks) {
    for await (const [harm, what] of check(club, stored, rig))
      rig.report.found(harm, `${club.name}: ${what}`);
  }
  club.board.replace(stored.matches);
  club.competitions = stored.competitions;
}

async function severalAtOnce<Item>(
  items: Item[],
  act: (item: Item) => Promise<void>,
): Promise<void> {
  const waiting = items.values();
  const lanes = Array.from({ length: CLUBS_AT_ONCE }, async () => {
    for (const item of waiting) await act(item);
  });
  await Promise.all(lanes);
}

function showProgress({ report }: Rig, clubs: Club[], stage: string): void {
  const open = clubs.flatMap(({ members }) => members).filter(({ stream }) => stream.open > 0);
  const seconds = Math.round(process.uptime());
  console.log(`${stage} at ${seconds} s, ${open.length} streams open: ${report.totals()}`);
}
