import type { Context } from '../../context.ts';
import { publishChange } from '../live/signals.ts';
import type { PhotoRow } from './tables.ts';

/** Sets the picture that the club sees beside the uploader's name. */
export async function setAvatar(
  ctx: Context,
  { clubId, uploaderId }: PhotoRow,
  photoUrl: string | null,
): Promise<void> {
  await ctx.db.updateTable('memberships').set({ photoUrl }).where('id', '=', uploaderId).execute();
  await publishChange(ctx, clubId, { topic: 'members' });
}
