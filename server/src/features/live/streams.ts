import type { ServerResponse } from 'node:http';
import { HEARTBEAT_MS, type Change } from '@league/contract';
import type { Logger } from 'pino';
import { listen } from '../../db/listen.ts';
import { CHANNEL, type Signal } from './signals.ts';

interface Stream {
  response: ServerResponse;
  /** The membership, session, user or wall link whose end is also the stream's. */
  ownerIds: readonly string[];
  /** For someone outside the club: they hear of these changes alone, and not what they were. */
  watches?: (change: Change) => boolean;
}

/** The event streams that are open to this process. */
export interface Streams {
  open: (clubId: string, stream: Stream) => void;
  close: () => Promise<void>;
}

export async function openStreams(databaseUrl: string, log: Logger): Promise<Streams> {
  const byClub = new Map<string, Set<Stream>>();
  let isClosed = false;
  const all = (): Stream[] => [...byClub.values()].flatMap((streams) => [...streams]);

  function deliver(signal: Signal): void {
    if ('change' in signal) tell([...(byClub.get(signal.clubId) ?? [])], signal.change);
    else end(all().filter(({ ownerIds }) => ownerIds.includes(signal.endStreamsOf)));
  }

  const stopListening = await listen(databaseUrl, log, {
    channel: CHANNEL,
    onMessage: (payload) => deliver(JSON.parse(payload) as Signal),
    // Each app then reconnects and fetches again, which covers whatever we missed.
    onReconnect: () => end(all()),
  });
  const heartbeat = setInterval(() => write(all(), ': heartbeat'), HEARTBEAT_MS);

  return {
    open(clubId, stream) {
      if (stream.response.destroyed) return;
      const streams = byClub.get(clubId) ?? new Set();
      byClub.set(clubId, streams.add(stream));
      stream.response.once('close', () => {
        streams.delete(stream);
        if (streams.size === 0) byClub.delete(clubId);
      });
      stream.response.writeHead(200, {
        'Content-Type': 'text/event-stream',
        'Cache-Control': 'no-store, no-transform',
        'X-Accel-Buffering': 'no',
        Connection: 'close',
      });
      write([stream], ': open');
      if (isClosed) end([stream]);
    },
    async close() {
      isClosed = true;
      clearInterval(heartbeat);
      end(all());
      await stopListening();
    },
  };
}

function tell(streams: readonly Stream[], change: Change): void {
  const members = streams.filter(({ watches }) => !watches);
  const onlookers = streams.filter(({ watches }) => watches?.(change));
  write(members, `data: ${JSON.stringify(change)}`);
  write(onlookers, 'data: changed');
}

function write(streams: Iterable<Stream>, line: string): void {
  const frame = Buffer.from(`${line}\n\n`);
  for (const { response } of streams) {
    if (!response.writableEnded) response.write(frame);
  }
}

function end(streams: readonly Stream[]): void {
  for (const { response } of streams) response.end();
}
