import { setTimeout as wait } from 'node:timers/promises';
import { rateHistory, SPORTS } from '@league/rules';
import type { Club } from '../club/club.ts';
import { byId, type Stored } from '../club/stored.ts';
import type { Rig } from '../rig/rig.ts';
import { JOB_PATIENCE_SECONDS, type LaterFindings } from './check.ts';

/** However the jobs that kept them were interleaved or cut off, ratings end as a fresh pass gives. */
export async function* ratingsAreAsIfFresh(club: Club, stored: Stored, rig: Rig): LaterFindings {
  const fresh = new Set(freshSteps(stored));
  async function findDifferences(): Promise<Set<string>> {
    const steps = await rig.db
      .selectFrom('ratingSteps')
      .selectAll()
      .where('clubId', '=', club.id)
      .execute();
    return fresh.symmetricDifference(
      new Set(steps.map(({ matchId, memberId, level }) => nameStep(matchId, memberId, level))),
    );
  }

  const deadline = Date.now() + JOB_PATIENCE_SECONDS * 1000;
  while ((await findDifferences()).size > 0 && Date.now() < deadline) await wait(250);
  const [first] = await findDifferences();
  if (first) yield ['wrong', `the ratings and a fresh pass disagree that ${first}`];
}

function freshSteps({ matches, competitions }: Stored): string[] {
  const results = matches
    .flatMap(({ id, status, result, sideA, sideB, competitionId, events }) => {
      if (status !== 'confirmed' || !result) return [];
      const format = byId(competitions, competitionId);
      return { ...result, id, sideA, sideB, format, entered: events[0]?.position ?? 0 };
    })
    .sort(
      (one, other) => one.playedOn.localeCompare(other.playedOn) || one.entered - other.entered,
    );
  return SPORTS.flatMap((sport) => {
    const inSport = results.filter(({ format }) => format.sport === sport);
    const { steps } = rateHistory({ sport, scoring: 'standard' }, inSport);
    return inSport.flatMap((match, at) =>
      (steps[at] ?? []).map(({ id, level }) => nameStep(match.id, id, level)),
    );
  });
}

function nameStep(matchId: string, memberId: string, level: number): string {
  return `match ${matchId} leaves ${memberId} at level ${level}`;
}
