import type { Notification } from '@league/contract';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf, recordSet } from '../../db/expressions.ts';
import { PUSH_BATCH_SIZE } from '../../ports/notifier.ts';
import { selectAudience, type Audience } from './audience.ts';
import { noteFailure } from './devices.ts';

export interface Dispatch {
  notificationId: string;
  audience: Audience;
  notification: Notification;
}

interface Device {
  token: string;
  sessionId: string;
}

/** Run again after a failure, it carries on with the phones that it had not reached. */
export async function deliver(ctx: Context, dispatch: Dispatch): Promise<void> {
  let devices: Device[];
  do {
    devices = await nextDevices(ctx, dispatch);
    await sendBatch(ctx, dispatch, devices);
  } while (devices.length === PUSH_BATCH_SIZE);
}

/** Looked up on sending, so someone who has left or signed out since gets nothing. */
function nextDevices(
  ctx: Context,
  { notificationId, audience, notification }: Dispatch,
): Promise<Device[]> {
  return selectAudience(ctx, notification.data.clubId, audience)
    .innerJoin('sessions as s', 's.userId', 'm.userId')
    .innerJoin('pushDevices as d', 'd.sessionId', 's.id')
    .select(['d.token', 'd.sessionId'])
    .where('s.expiresAt', '>', ctx.now.toISOString())
    .where(
      sql<boolean>`not exists (
        select from push_deliveries where notification_id = ${notificationId} and session_id = s.id
      )`,
    )
    .limit(sql.lit(PUSH_BATCH_SIZE))
    .execute();
}

async function sendBatch(
  ctx: Context,
  { notificationId, notification }: Dispatch,
  devices: Device[],
): Promise<void> {
  const { db, ports } = ctx;
  const sentAt = ctx.now.toISOString();
  const sessionIds = devices.map(({ sessionId }) => sessionId);
  const tokens = devices.map(({ token }) => token);

  // Recorded first: a crash loses a nudge about something that is in the app, and never repeats one.
  await sql`
    insert into push_deliveries (notification_id, session_id, sent_at)
    select ${notificationId}, unnest(${sessionIds}::uuid[]), ${sentAt}
  `.execute(db);
  const tickets = await ports.notifier.send(tokens, notification).catch(async (error: unknown) => {
    await db
      .deleteFrom('pushDeliveries')
      .where('notificationId', '=', notificationId)
      .where('sessionId', '=', anyOf(sessionIds))
      .execute();
    throw error;
  });

  const taken: { sessionId: string; ticketId: string }[] = [];
  for (const [index, sessionId] of sessionIds.entries()) {
    const ticket = tickets[index];
    if (ticket?.ok) taken.push({ sessionId, ticketId: ticket.id });
    else if (ticket) await noteFailure(ctx, { notificationId, sessionId, sentAt }, ticket);
  }
  await sql`
    update push_deliveries set ticket_id = taken."ticketId"
    from ${recordSet(taken)} as taken ("sessionId" uuid, "ticketId" text)
    where notification_id = ${notificationId} and session_id = taken."sessionId"
  `.execute(db);
}
