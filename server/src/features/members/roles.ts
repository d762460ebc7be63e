import { Refusal, type Role } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { publishChange } from '../live/signals.ts';
import { lockAsAdmin, lockPlace, refuseIfLastAdmin } from './lastAdmin.ts';

export async function setRole(ctx: ClubContext, memberId: string, role: Role): Promise<void> {
  await lockAsAdmin(ctx);
  const place = await lockPlace(ctx, ctx.club.id, memberId);
  if (place.status !== 'active') throw Refusal.notFound();
  if (role === 'member') refuseIfLastAdmin(place);
  else if (!place.userId) throw new Refusal('conflict', 'An admin needs an account');

  await ctx.db.updateTable('memberships').set({ role }).where('id', '=', memberId).execute();
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
}
