import { Refusal } from '@league/contract';
import type { Context } from '../../context.ts';
import { endStreamsOf, publishChange } from '../live/signals.ts';
import type { Place } from '../members/lastAdmin.ts';
import { discardClubFolder } from '../pictures/discardFiles.ts';

/** Deletes a club and all that it holds, for the one person who is left in it. */
export async function closeClub(ctx: Context, { id, clubId, departure }: Place): Promise<void> {
  if (departure !== 'close')
    throw new Refusal('conflict', "A club can't be closed while it has other members");
  await ctx.db.deleteFrom('clubs').where('id', '=', clubId).execute();
  await discardClubFolder(ctx, clubId);
  await publishChange(ctx, clubId, { topic: 'club' });
  await endStreamsOf(ctx, id);
}
