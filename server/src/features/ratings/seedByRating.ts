import { nameSport, Refusal } from '@league/contract';
import { strongestFirst } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { lockCompetition } from '../competitions/lock.ts';
import { arrangeDraft, refuseIfStarted } from '../entrants/arrange.ts';
import { loadEntrants } from '../entrants/queries.ts';
import { loadSkills } from './skills.ts';

export async function seedByRating(ctx: ClubContext, id: string): Promise<void> {
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  refuseIfStarted(competition);
  const { clubId, sport } = competition;
  const memberIds = (await loadEntrants(ctx, id)).flatMap((entrant) => entrant.memberIds);
  const skills = await loadSkills(ctx, { clubId, sport, memberIds });
  if (skills.size === 0)
    throw new Refusal('conflict', `Nobody here has a ${nameSport(sport).toLowerCase()} rating yet`);
  await arrangeDraft(ctx, competition, (seeded) => strongestFirst(seeded, skills));
}
