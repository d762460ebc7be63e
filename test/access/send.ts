import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { pathTo, type Endpoint } from '@league/contract';

/** An endpoint's input, with its types let go so that it can be tampered with. */
export interface Call {
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
  [param: string]: unknown;
}

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface RawReply {
  status: number;
  text: string;
}

export function toRequest(endpoint: Endpoint, call: Call, token: string | undefined): RawRequest {
  const json = endpoint.body && call.body !== undefined ? JSON.stringify(call.body) : '';
  return {
    method: endpoint.method,
    path: pathTo(endpoint, call as never),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(endpoint.body && { 'Content-Type': 'application/json' }),
      ...call.headers,
    },
    body: endpoint.upload ? (call.body as Uint8Array) : Buffer.from(json),
  };
}

/** Not with `fetch`, which would tidy the path and the headers. A stream is left once it opens. */
export async function send(port: number, { body, ...head }: RawRequest): Promise<RawReply> {
  const length = head.headers['Transfer-Encoding'] ? {} : { 'Content-Length': body.length };
  const headers = { ...length, ...head.headers };
  const sending = request({ ...head, headers, host: '127.0.0.1', port }).end(body);
  const [reply] = (await once(sending, 'response')) as [IncomingMessage];
  // The server may answer and hang up before it has been sent everything.
  sending.on('error', () => undefined);

  const isStream = reply.headers['content-type']?.startsWith('text/event-stream');
  if (isStream) reply.destroy();
  return { status: reply.statusCode ?? 0, text: isStream ? '' : await text(reply) };
}
