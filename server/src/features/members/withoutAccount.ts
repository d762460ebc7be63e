import { Refusal, type MemberDetails } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { publishChange } from '../live/signals.ts';
import { lockAsAdmin, lockPlace } from './lastAdmin.ts';

export async function addMember(
  ctx: ClubContext,
  { name, email }: MemberDetails,
): Promise<{ id: string }> {
  const { db, club, now } = ctx;
  await lockAsAdmin(ctx);
  await refuseNamesake(ctx, name);
  await publishChange(ctx, club.id, { topic: 'members' });
  return db
    .insertInto('memberships')
    .values({
      clubId: club.id,
      name,
      listedName: name,
      listedEmail: email || null,
      status: 'active',
      joinedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function editMember(
  ctx: ClubContext,
  id: string,
  { name, email }: MemberDetails,
): Promise<void> {
  await lockAsAdmin(ctx);
  const { status, userId } = await lockPlace(ctx, ctx.club.id, id);
  if (status !== 'active') throw Refusal.notFound();
  if (userId) throw new Refusal('conflict', 'Someone with an account chooses their own name');
  await refuseNamesake(ctx, name, id);
  await ctx.db
    .updateTable('memberships')
    .set({ name, listedEmail: email || null })
    .where('id', '=', id)
    .execute();
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
}

/** With no photo and no account, a name is all that tells one such player from another. */
async function refuseNamesake(
  { db, club }: ClubContext,
  name: string,
  ownId?: string,
): Promise<void> {
  const holders = await db
    .selectFrom('memberships')
    .select('id')
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .where('searchName', '=', sql<string>`searchable(${name})`)
    .execute();
  if (holders.length > 0 && !holders.some(({ id }) => id === ownId))
    throw Refusal.ofField(
      'name',
      'A member has this name already. Add an initial to tell them apart',
    );
}
