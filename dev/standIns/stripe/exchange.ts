import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

const ID = /\b(cus|cs|sub)_\w+/;

export interface Call {
  /** Such as `POST /v1/checkout/sessions/:id/expire`. */
  route: string;
  id: string;
  params: Record<string, string>;
  origin: string;
}

export type Routes = Record<string, (call: Call) => Response | Promise<Response>>;

export async function readCall(request: IncomingMessage, origin: string): Promise<Call> {
  const { pathname, searchParams } = new URL(request.url ?? '/', origin);
  return {
    route: `${request.method ?? ''} ${pathname.replace(ID, ':id')}`,
    id: ID.exec(pathname)?.[0] ?? '',
    params: Object.fromEntries([...searchParams, ...new URLSearchParams(await text(request))]),
    origin,
  };
}

/** An error in the shape of Stripe's. */
export function refuse(status: number, message: string, code?: string): Response {
  const type = status < 500 ? 'invalid_request_error' : 'api_error';
  return Response.json(
    { error: { type, message, code } },
    { status, headers: { 'Stripe-Should-Retry': 'false' } },
  );
}
