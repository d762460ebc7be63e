import type { UnknownRow } from 'kysely';
import type pg from 'pg';
import { runStatement } from './preparedStatements.ts';

/** Runs one short statement that waits for no lock, outside any transaction. */
export type Pipeline = (text: string, values: unknown[]) => Promise<{ rows: UnknownRow[] }>;

interface Waiting {
  text: string;
  values: unknown[];
  resolve: (outcome: { rows: UnknownRow[] }) => void;
  reject: (error: unknown) => void;
}

// One connection is one PostgreSQL process, so a longer queue is quicker when shared out.
const MOST_TOGETHER = 6;

/**
 * Statements that are asked for in one turn of the event loop go down one connection in one write,
 * since waking PostgreSQL costs more than a small read. Each still succeeds or fails alone.
 */
export function createPipeline(pool: pg.Pool): Pipeline {
  const waiting: Waiting[] = [];

  function sendWaiting(): void {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MOST_TOGETHER);
      sendTogether(pool, batch).catch((error: unknown) =>
        batch.forEach(({ reject }) => reject(error)),
      );
    }
  }

  return (text, values) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ text, values, resolve, reject }) === 1) setImmediate(sendWaiting);
    });
}

async function sendTogether(pool: pg.Pool, batch: Waiting[]): Promise<void> {
  const client = await pool.connect();
  const socket = client.connection.stream;
  socket.cork();
  const sent = batch.map(({ text, values, resolve, reject }) =>
    runStatement(client, text, values).then(resolve, reject),
  );
  socket.uncork();
  await Promise.all(sent);
  client.release();
}
