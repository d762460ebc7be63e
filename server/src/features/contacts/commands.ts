import type { SharedNumber } from '@league/contract';
import type { ClubContext, Context } from '../../context.ts';
import { publishChange } from '../live/signals.ts';
import { readNumber } from './readNumber.ts';

export async function shareNumber(ctx: ClubContext, typed: SharedNumber): Promise<SharedNumber> {
  const shared = { ways: typed.ways, number: readNumber(typed.number, ctx.club.timeZone) };
  await ctx.db
    .insertInto('sharedNumbers')
    .values({ ...shared, memberId: ctx.member.id, userId: ctx.userId })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(shared))
    .execute();
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
  return shared;
}

export async function stopSharingNumber(ctx: ClubContext): Promise<void> {
  await forgetNumber(ctx, ctx.member.id);
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
}

export async function forgetNumber({ db }: Context, memberId: string): Promise<void> {
  await db.deleteFrom('sharedNumbers').where('memberId', '=', memberId).execute();
}
