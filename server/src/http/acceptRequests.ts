import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type Koa from 'koa';
import type { Settings } from '../settings.ts';
import { StartupFault } from '../startupFault.ts';

const LONGEST_DRAIN_MS = 20_000;

export interface OpenPort {
  port: number;
  /** Takes no more connections, and resolves when those that it has are answered and closed. */
  drain: () => Promise<void>;
}

export async function acceptRequests(app: Koa, { HOST, PORT }: Settings): Promise<OpenPort> {
  const handle = app.callback();
  const underWay = new Set<ServerResponse>();
  const server = createServer((request, response) => {
    if (!server.listening) closeAfter(response);
    underWay.add(response);
    void handle(request, response).then(() => underWay.delete(response));
  });

  await once(server.listen(PORT, HOST), 'listening').catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupFault(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is taken: stop what is using it, or set PORT to another.`
        : `Can't open the port (${message}): check HOST and PORT.`,
    );
  });

  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      underWay.forEach(closeAfter);
      const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS);
      await once(server.close(), 'close');
      clearTimeout(deadline);
    },
  };
}

/** Node closes only idle connections, and a proxy could keep a busy one alive for ever. */
function closeAfter(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}
