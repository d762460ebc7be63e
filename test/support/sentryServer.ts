import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

export interface LoopbackSentry {
  dsn: string;
  /** Each envelope, exactly as it was sent. */
  received: string[];
  /** The event in each envelope, which follows its two header lines. */
  events: () => unknown[];
  isFailing: boolean;
  close: () => Promise<void>;
}

export async function startSentryServer(): Promise<LoopbackSentry> {
  const server = createServer((request, response) => {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    void text(isZipped ? request.pipe(createGunzip()) : request).then((envelope) => {
      if (!sentry.isFailing) sentry.received.push(envelope);
      response
        .writeHead(sentry.isFailing ? 500 : 200, { 'Access-Control-Allow-Origin': '*' })
        .end('{}');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const sentry: LoopbackSentry = {
    dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
    received: [],
    events: () =>
      sentry.received.map((envelope): unknown => JSON.parse(envelope.split('\n')[2] ?? '')),
    isFailing: false,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return sentry;
}
