import { randomUUID } from 'node:crypto';
import type { Notification } from '@league/contract';
import type { Context } from '../../context.ts';
import { listAudience, type Audience } from './audience.ts';
import { hasPush } from './devices.ts';
import { emailMember, sendNotification } from './jobs.ts';

/** Queues a notification to members of its club, to go out if the transaction commits. */
export function notifyMembers(
  ctx: Context,
  audience: Audience,
  notification: Notification,
): Promise<void> {
  return ctx.jobs.enqueue(ctx.db, sendNotification, {
    notificationId: randomUUID(),
    audience,
    notification,
  });
}

/** For news that a player can't afford to miss: anyone without push gets it by email. */
export async function notifyOrEmail(
  ctx: Context,
  memberIds: readonly string[],
  notification: Notification,
): Promise<void> {
  const audience = { memberIds };
  await notifyMembers(ctx, audience, notification);

  const {
    title: subject,
    body,
    data: { clubId },
  } = notification;
  const message = { subject, text: `${body}\n\nOpen the app, or go to ${ctx.settings.PUBLIC_URL}` };
  for (const { memberId, userId } of await listAudience(ctx, clubId, audience)) {
    if (!(await hasPush(ctx, userId)))
      await ctx.jobs.enqueue(ctx.db, emailMember, { clubId, audience, memberId, message });
  }
}
