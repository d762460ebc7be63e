import { PATH_PARAM, type Endpoint, type Input, type Reply } from './endpoint.ts';
import { SERVER_MARK } from './offline.ts';
import { Refusal, refusalReply, Unreachable } from './refusal.ts';

export interface ClientOptions {
  baseUrl: string;
  getToken: () => string | null;
}

export interface CallOptions {
  signal?: AbortSignal;
}

/** Calls an endpoint. It throws only `Refusal` or `Unreachable`. */
export type Client = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions,
) => Promise<Reply<E>>;

interface Parts {
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  [param: string]: unknown;
}

export function createClient({ baseUrl, getToken }: ClientOptions): Client {
  return async <E extends Endpoint>(endpoint: E, input: Input<E>, options?: CallOptions) => {
    const token = getToken();
    const { body } = input as Parts;
    const response = await fetch(baseUrl + pathTo(endpoint, input), {
      method: endpoint.method,
      signal: options?.signal,
      // A captive portal may send the request on to us as a GET, whose 404 would read as a refusal.
      redirect: 'error',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(endpoint.body && { 'Content-Type': 'application/json' }),
        ...(endpoint.upload && { 'Content-Type': 'application/octet-stream' }),
      },
      body: endpoint.upload ? (body as Blob) : JSON.stringify(body),
    }).catch(throwUnreachable);

    if (response.ok && !response.headers.has(SERVER_MARK)) throw new Unreachable(response.status);
    if (response.ok && endpoint.produces) return response as Reply<E>;
    // A captive portal or a proxy answers in HTML, which is no word from our server.
    const reply: unknown = await response.json().catch(throwUnreachable);
    if (response.ok) return reply as Reply<E>;
    if (!refusalReply.isValidSync(reply)) throw new Unreachable(response.status);
    throw new Refusal(reply.error.code, reply.error.message, reply.error.fields);
  };
}

/** The path and query string of a call. */
export function pathTo<E extends Endpoint>(endpoint: E, input: Omit<Input<E>, 'body'>): string {
  const parts = input as Parts;
  const path = endpoint.path.replace(PATH_PARAM, (_, name: string) =>
    encodeURIComponent(String(parts[name])),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(parts.query ?? {})) {
    if (value !== undefined) search.set(name, String(value));
  }
  return [path, search.toString()].filter(Boolean).join('?');
}

function throwUnreachable(cause: unknown): never {
  throw new Unreachable(cause);
}
