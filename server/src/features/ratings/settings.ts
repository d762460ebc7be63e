import type { RatingSettings } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { publishChange } from '../live/signals.ts';

export function getRatingSettings({ db, club }: ClubContext): Promise<RatingSettings> {
  return db
    .selectFrom('clubs')
    .select('showsRatings as areShown')
    .where('id', '=', club.id)
    .executeTakeFirstOrThrow();
}

/** Hidden ratings are still kept up, so they can seed a draft and are right when shown again. */
export async function setRatingSettings(
  ctx: ClubContext,
  { areShown }: RatingSettings,
): Promise<void> {
  const { db, club } = ctx;
  await db.updateTable('clubs').set({ showsRatings: areShown }).where('id', '=', club.id).execute();
  await publishChange(ctx, club.id, { topic: 'ratings' });
}
