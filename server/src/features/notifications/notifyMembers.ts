import { randomUUID } from 'node:crypto';
import type { Notification } from '@league/contract';
import type { Context } from '../../context.ts';
import type { Audience } from './audience.ts';
import { sendNotification } from './jobs.ts';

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
