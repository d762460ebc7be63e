import { Refusal } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import type { PhotoRow } from './tables.ts';

// Changes to one member's photos go one at a time, behind their membership's row.
function membershipLock({ db }: ClubContext, memberId: string) {
  return db.selectFrom('memberships').select('id').where('id', '=', memberId).forNoKeyUpdate();
}

/** Also refuses someone who was removed, or deleted their account, while their upload arrived. */
export async function lockOwnPhotos(ctx: ClubContext): Promise<void> {
  await membershipLock(ctx, ctx.member.id)
    .where('userId', '=', ctx.userId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(Refusal.notFound);
}

export async function lockPhoto(ctx: ClubContext, id: string): Promise<PhotoRow> {
  const photo = ctx.db.selectFrom('photos').where('clubId', '=', ctx.club.id).where('id', '=', id);
  const { uploaderId } = await photo.select('uploaderId').executeTakeFirstOrThrow(Refusal.notFound);
  await membershipLock(ctx, uploaderId).execute();
  return photo.selectAll().executeTakeFirstOrThrow(Refusal.notFound);
}
