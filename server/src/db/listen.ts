import pg from 'pg';
import type { Logger } from 'pino';
import { KEEP_ALIVE } from './connect.ts';

const RECONNECT_MS = 1000;

export interface Listener {
  channel: string;
  onMessage: (payload: string) => void;
  /** Messages may have been missed while the connection was down. */
  onReconnect: () => void;
}

/** Holds a `LISTEN` open through lost connections. Returns what stops it. */
export async function listen(
  connectionString: string,
  log: Logger,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function open(): Promise<void> {
    client = new pg.Client({ connectionString, ...KEEP_ALIVE });
    client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    client.on('error', report);
    client.once('end', () => {
      if (!isStopped) retry = setTimeout(reopen, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(listener.channel)}`);
  }

  function reopen(): void {
    open().then(listener.onReconnect, report);
  }

  function report(error: unknown): void {
    log.warn({ reason: String(error) }, 'not listening for changes');
  }

  await open();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
