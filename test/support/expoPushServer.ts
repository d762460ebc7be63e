import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

type Message = Record<string, unknown> & { to: string };

/** Expo's push service, as its documentation describes it. */
export interface LoopbackExpo {
  url: string;
  /** Every message that was given a ticket. */
  taken: Message[];
  /** How the next requests go: a status, or taken with the answer lost. After these, all is well. */
  script: (number | 'hangUp')[];
  /** The error of a token's ticket. */
  ticketErrors: Map<string, string>;
  /** The error of a token's receipt, or `notReady`. */
  receiptErrors: Map<string, string>;
  /** The token behind each receipt that was asked for. */
  askedAbout: string[];
  stop: () => Promise<unknown>;
  restart: () => Promise<unknown>;
}

export async function startExpoPushServer(accessToken: string): Promise<LoopbackExpo> {
  const tokensByTicket = new Map<string, string>();
  const failure = (token: string, error: string): object => ({
    status: 'error',
    message: `"${token}" could not be sent to`,
    details: { error, expoPushToken: token },
  });

  function ticketFor(message: Message): object {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > 4096;
    const error = isTooBig ? 'MessageTooBig' : expo.ticketErrors.get(message.to);
    if (error) return failure(message.to, error);
    const id = randomUUID();
    tokensByTicket.set(id, message.to);
    expo.taken.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(id: string): object | undefined {
    const token = tokensByTicket.get(id) ?? '';
    expo.askedAbout.push(token);
    const error = expo.receiptErrors.get(token);
    if (error === 'notReady') return undefined;
    return error ? failure(token, error) : { status: 'ok' };
  }

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    const body = (await json(isZipped ? request.pipe(createGunzip()) : request)) as
      Message[] | { ids: string[] };
    const refuse = (status: number, code: string): unknown =>
      response
        .writeHead(status)
        .end(JSON.stringify({ errors: [{ code, message: JSON.stringify(body) }] }));

    const step = expo.script.shift() ?? 200;
    if (request.headers.authorization !== `Bearer ${accessToken}`)
      return refuse(401, 'UNAUTHORIZED');
    if (step !== 200 && step !== 'hangUp')
      return refuse(step, step === 429 ? 'TOO_MANY_REQUESTS' : 'INTERNAL_SERVER_ERROR');
    if (Array.isArray(body) && body.length > 100) return refuse(400, 'PUSH_TOO_MANY_NOTIFICATIONS');

    const data = Array.isArray(body)
      ? body.map(ticketFor)
      : Object.fromEntries(body.ids.toReversed().map((id) => [id, receiptFor(id)]));
    return step === 'hangUp' ? response.destroy() : response.end(JSON.stringify({ data }));
  }

  const server = createServer(
    (request, response) => void answer(request, response.setHeader('Connection', 'close')),
  );
  const listen = (port: number): Promise<unknown> =>
    once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address() as AddressInfo;

  const expo: LoopbackExpo = {
    url: `http://127.0.0.1:${port}`,
    taken: [],
    script: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
    askedAbout: [],
    stop: () => once(server.close(), 'close'),
    restart: () => listen(port),
  };
  return expo;
}
