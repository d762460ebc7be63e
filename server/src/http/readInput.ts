import {
  describeBytes,
  ID_PATTERN,
  isIdParam,
  LIMITS,
  Refusal,
  validate,
  type Endpoint,
} from '@league/contract';
import type Koa from 'koa';
import getRawBody, { type RawBodyError } from 'raw-body';
import type { AnyObjectSchema } from 'yup';
import { checkOutline } from './checkOutline.ts';

const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';

/** A malformed id goes on as one that nothing has, and so gets the same answer. */
export function readParams(params: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const isWellFormed = (isIdParam(name) ? ID_PATTERN : /^[\w.-]{1,100}$/).test(value);
      return [name, isWellFormed ? value : NO_SUCH_ID];
    }),
  );
}

const checkedWhenEmpty = new WeakMap<AnyObjectSchema, unknown>();

export function readQuery({ query }: Endpoint, http: Koa.Context): unknown {
  if (!query) return undefined;
  if (http.querystring) return checked(query, { ...http.query });
  // Every first page is asked for with none, and yup would say the same of it each time.
  if (!checkedWhenEmpty.has(query)) checkedWhenEmpty.set(query, Object.freeze(checked(query, {})));
  return checkedWhenEmpty.get(query);
}

export async function readBody({ body, upload }: Endpoint, http: Koa.Context): Promise<unknown> {
  if (upload) return readBytes(http, upload.maxBytes);
  return body && checked(body, parseJson(await readBytes(http, LIMITS.jsonBytes)));
}

function checked(schema: AnyObjectSchema, sent: unknown): unknown {
  checkOutline(schema, sent);
  return validate<unknown>(schema, sent);
}

async function readBytes(http: Koa.Context, limit: number): Promise<Buffer> {
  try {
    return await getRawBody(http.req, { limit, length: http.request.length });
  } catch (error) {
    // Left unread, the rest would stop the sender from ever seeing our answer.
    http.req.resume();
    throw (error as RawBodyError).type === 'entity.too.large'
      ? new Refusal('tooLarge', `That is too large. The limit is ${describeBytes(limit)}`)
      : Refusal.ofField('body', 'The request did not arrive whole');
  }
}

function parseJson(bytes: Buffer): unknown {
  try {
    return bytes.length === 0
      ? {}
      : JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw Refusal.ofField('body', 'The body is not JSON in UTF-8');
  }
}
