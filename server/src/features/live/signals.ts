import type { Change } from '@league/contract';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';

export const CHANNEL = 'league_signals';

/** What one server process tells them all. Inside a transaction, it goes out on commit. */
export type Signal = { clubId: string; change: Change } | { endStreamsOf: string };

export function publishChange(ctx: Context, clubId: string, change: Change): Promise<void> {
  return send(ctx, { clubId, change });
}

/** Ends the open event streams of a membership, a session, a user or a wall link, by its id. */
export function endStreamsOf(ctx: Context, id: string): Promise<void> {
  return send(ctx, { endStreamsOf: id });
}

const notify = prepare((_, payload: Slot<string>) => sql`select pg_notify(${CHANNEL}, ${payload})`);

async function send(ctx: Context, signal: Signal): Promise<void> {
  await notify(ctx, JSON.stringify(signal));
}
