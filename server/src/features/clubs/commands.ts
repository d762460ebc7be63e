import {
  DEFAULT_TIME_ZONE,
  nameSport,
  Refusal,
  type Club,
  type api,
  type Body,
  type ClubDetails,
  type Membership,
} from '@league/contract';
import type { ClubContext, UserContext } from '../../context.ts';
import { idForDraft } from '../../db/idForDraft.ts';
import { publishChange } from '../live/signals.ts';
import { displayNameOf } from '../members/people.ts';
import { getMembership } from './queries.ts';

export async function createClub(
  ctx: UserContext,
  { draftId, ...details }: Body<typeof api.createClub>,
): Promise<Membership> {
  const { db, now, userId } = ctx;
  const clubId = idForDraft(draftId, userId, details);
  const created = await db
    .insertInto('clubs')
    .values({
      ...details,
      id: clubId,
      timeZone: details.timeZone ?? DEFAULT_TIME_ZONE,
      ownerId: userId,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return getMembership(ctx, clubId);

  await db
    .insertInto('memberships')
    .values({
      clubId,
      userId,
      name: displayNameOf(userId),
      role: 'admin',
      status: 'active',
      joinedAt: now,
    })
    .execute();
  return getMembership(ctx, clubId);
}

export async function editClub(ctx: ClubContext, details: ClubDetails): Promise<Club> {
  const { db, club } = ctx;
  const stranded = await db
    .selectFrom('competitions')
    .select(['name', 'sport'])
    .where('clubId', '=', club.id)
    .where('status', '!=', 'finished')
    .where('sport', 'not in', details.sports)
    .limit(1)
    .executeTakeFirst();
  if (stranded) {
    throw Refusal.ofField(
      'sports',
      `${nameSport(stranded.sport)} is still needed for ${stranded.name}`,
    );
  }
  await db.updateTable('clubs').set(details).where('id', '=', club.id).execute();
  await publishChange(ctx, club.id, { topic: 'club' });
  return (await getMembership(ctx, club.id)).club;
}
