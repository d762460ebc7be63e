import { INVITE_CODE_LENGTH, type api, type Body, type Invite } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { idForDraft } from '../../db/idForDraft.ts';
import { newCode } from '../accounts/secrets.ts';
import { publishChange } from '../live/signals.ts';
import { presentInvite } from './queries.ts';

// No 0 or O, and no 1, I or L: a code is read off a poster.
const UNAMBIGUOUS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export async function createInvite(
  ctx: ClubContext,
  { draftId, validForDays }: Body<typeof api.createInvite>,
): Promise<Invite> {
  const { db, club, member, now } = ctx;
  const id = idForDraft(draftId, member.id, validForDays);
  const row = await db
    .insertInto('invites')
    .values({
      id,
      clubId: club.id,
      code: newCode(UNAMBIGUOUS, INVITE_CODE_LENGTH),
      createdBy: member.id,
      createdAt: now,
      expiresAt: validForDays ? later(now, validForDays * DAY_MS) : null,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishChange(ctx, club.id, { topic: 'invites' });
  return presentInvite(ctx, row);
}

export async function revokeInvite(ctx: ClubContext, id: string): Promise<void> {
  await ctx.db
    .updateTable('invites')
    .set({ revoked: true })
    .where('clubId', '=', ctx.club.id)
    .where('id', '=', id)
    .execute();
  await publishChange(ctx, ctx.club.id, { topic: 'invites' });
}
