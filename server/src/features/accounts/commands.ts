import { Refusal, type api, type Body, type NewSession } from '@league/contract';
import type { Context } from '../../context.ts';
import { redeemCode, requestCode, spentCode, type TypedCode } from './codes.ts';
import { hashNewPassword, isRightPassword } from './passwords.ts';
import { findUser } from './queries.ts';
import { endEverySession, startSession } from './sessions.ts';
import { PASSWORD_TRIES } from './throttles.ts';

export async function signUp(
  ctx: Context,
  { password, ...details }: Body<typeof api.signUp>,
): Promise<{ codeId: string }> {
  return requestCode(ctx, {
    ...details,
    purpose: 'signUp',
    passwordHash: await hashNewPassword(password),
  });
}

/** Signing up with an email that has an account signs in to it, and changes nothing. */
export function enterCode(ctx: Context, typed: TypedCode): Promise<NewSession> {
  return redeemCode(
    ctx,
    typed,
    ['signUp', 'signIn'],
    async (atomic, { email, displayName, passwordHash }) => {
      if (displayName && passwordHash) {
        await atomic.db
          .insertInto('users')
          .values({ email, displayName, passwordHash, createdAt: atomic.now })
          .onConflict((conflict) => conflict.column('email').doNothing())
          .execute();
      }
      const user = await findUser(atomic, email);
      if (!user) throw spentCode();
      return startSession(atomic, user.id);
    },
  );
}

export async function signIn(
  ctx: Context,
  { email, password }: Body<typeof api.signIn>,
): Promise<NewSession> {
  await ctx.throttles.count(PASSWORD_TRIES, email);
  const user = await findUser(ctx, email);
  if (!(await isRightPassword(user?.passwordHash, password)) || !user) {
    throw Refusal.ofField('password', 'Wrong email or password');
  }
  await ctx.throttles.forget(PASSWORD_TRIES, email);
  return startSession(ctx, user.id);
}

export async function resetPassword(
  ctx: Context,
  { password, ...typed }: Body<typeof api.resetPassword>,
): Promise<NewSession> {
  const passwordHash = await hashNewPassword(password);
  const session = await redeemCode(ctx, typed, ['resetPassword'], async (atomic, { email }) => {
    const user = await atomic.db
      .updateTable('users')
      .set({ passwordHash })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(spentCode);
    await endEverySession(atomic, user.id);
    return startSession(atomic, user.id);
  });
  await ctx.throttles.forget(PASSWORD_TRIES, session.account.user.email);
  return session;
}
