import type { Club } from '@league/contract';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import type { Email } from '../../ports/mailer.ts';
import { peopleIn } from '../members/people.ts';
import { hasPush } from '../notifications/devices.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { dueReminders } from './due.ts';
import { writeEmail, writePush, type Chore } from './wording.ts';

/** Sends a player one message about all that is due. */
export async function remind(ctx: Context, club: Club, memberId: string): Promise<void> {
  const email = await inTransaction(ctx, (atomic) => pushOrWriteEmail(atomic, club, memberId));
  if (!email) return;
  // Recorded first: a crash here loses a nudge, and never repeats one.
  await ctx.ports.mailer.send(email).catch(async (error: unknown) => {
    await ctx.db
      .deleteFrom('reminders')
      .where('memberId', '=', memberId)
      .where('sentAt', '=', ctx.now.toISOString())
      .execute();
    throw error;
  });
}

async function pushOrWriteEmail(ctx: Context, club: Club, memberId: string): Promise<Email | null> {
  // The lock makes a second server wait, and then find nothing left to send.
  const account = await ctx.db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['u.id as userId', 'u.email'])
    .where('m.id', '=', memberId)
    .forNoKeyUpdate('m')
    .executeTakeFirst();
  const chores = account ? await takeDue(ctx, club, memberId, account.userId) : [];
  if (!account || chores.length === 0) return null;

  if (!(await hasPush(ctx, account.userId)))
    return { to: account.email, ...writeEmail(club, chores, ctx.settings.PUBLIC_URL) };
  await notifyMembers(ctx, { memberIds: [memberId] }, writePush(club, chores));
  return null;
}

/** What is due for a player, which from now on counts as sent. */
async function takeDue(
  ctx: Context,
  club: Club,
  memberId: string,
  userId: string,
): Promise<Chore[]> {
  const due = await dueReminders(ctx, club)
    .select(['m.id as matchId', 'm.dueOn', 'due.kind', 'due.occasion', 'c.name as competitionName'])
    .select(peopleIn('seat.opponents').as('opponents'))
    .where(sql<boolean>`m.players @> array[${memberId}::uuid]`)
    .where('player.id', '=', memberId)
    .orderBy('m.dueOn')
    .orderBy('m.round')
    // A match that is being redrawn or deleted is left for the next hour's look.
    .forKeyShare('m')
    .skipLocked()
    .execute();
  const sent = due.map(({ matchId, kind, occasion }) => ({
    memberId,
    userId,
    matchId,
    kind,
    occasion,
    sentAt: ctx.now,
  }));
  if (sent.length > 0) await ctx.db.insertInto('reminders').values(sent).execute();
  return due;
}
