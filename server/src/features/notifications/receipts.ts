import { DAY_MS, later, MINUTE_MS } from '@league/rules';
import type { NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { PUSH_BATCH_SIZE } from '../../ports/notifier.ts';
import { noteFailure } from './devices.ts';
import type { Delivery } from './tables.ts';

const READY_AFTER_MS = 15 * MINUTE_MS;
const KEPT_FOR_MS = DAY_MS;

type Ticketed = Delivery & { ticketId: string };

/** Asks what became of each message. One with no receipt yet is asked about again next time. */
export async function checkReceipts(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('pushDeliveries')
    .where('sentAt', '<', later(ctx.now, -KEPT_FOR_MS))
    .execute();

  let lastTicketId: string | undefined = '';
  while (lastTicketId !== undefined) {
    const deliveries = await awaitingReceipt(ctx, lastTicketId);
    if (deliveries.length > 0) await settle(ctx, deliveries);
    lastTicketId = deliveries.at(-1)?.ticketId;
  }
}

function awaitingReceipt({ db, now }: Context, afterTicketId: string): Promise<Ticketed[]> {
  return db
    .selectFrom('pushDeliveries')
    .selectAll()
    .where('ticketId', '>', afterTicketId)
    .where('sentAt', '<=', later(now, -READY_AFTER_MS))
    .orderBy('ticketId')
    .limit(PUSH_BATCH_SIZE)
    .$narrowType<{ ticketId: NotNull }>()
    .execute();
}

async function settle(ctx: Context, deliveries: Ticketed[]): Promise<void> {
  const receipts = await ctx.ports.notifier.getReceipts(deliveries.map(({ ticketId }) => ticketId));
  for (const delivery of deliveries) {
    const receipt = receipts.get(delivery.ticketId);
    if (receipt?.ok === false) await noteFailure(ctx, delivery, receipt);
  }
  await ctx.db
    .updateTable('pushDeliveries')
    .set({ ticketId: null })
    .where('ticketId', '=', anyOf([...receipts.keys()]))
    .execute();
}
