import { isNight, Refusal } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { isNightCompetition, type NightCompetition } from './tables.ts';

export async function lockLiveNight(ctx: ClubContext, id: string): Promise<NightCompetition> {
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  if (!isNightCompetition(competition)) throw Refusal.notFound();
  refuseIfFinished(competition);
  return competition;
}

/** For what only makes sense of a competition that runs over weeks. */
export function refuseIfNight(competition: Pick<CompetitionRow, 'type'>): void {
  if (isNight(competition)) throw new Refusal('conflict', "This can't be done to a club night");
}
