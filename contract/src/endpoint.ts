import type { AnyObjectSchema, InferType } from 'yup';
import type { Topic } from './changes.ts';

/**
 * Who may call an endpoint. `member` and `admin` are of the club that owns the path's first
 * resource: for `/matches/:id/confirm`, that match's club.
 */
export type Access = 'public' | 'user' | 'member' | 'admin';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id`, or ending in `Id`, must be a UUID. */
  path: `/${string}`;
  access: Access;
  summary: string;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** The body is bytes, not JSON. */
  upload?: { maxBytes: number };
  reply?: AnyObjectSchema;
  /** The reply's media type, when it is not JSON. */
  produces?: string;
  /** Changes that can alter this read's reply. */
  follows?: readonly Topic[];
  /** This write is allowed even when the club's subscription is inactive. */
  whileInactive?: true;
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

export type Query<E extends Endpoint> = E extends { query: infer S extends AnyObjectSchema }
  ? InferType<S>
  : undefined;

export type Body<E extends Endpoint> = E extends { body: infer S extends AnyObjectSchema }
  ? InferType<S>
  : undefined;

export type Reply<E extends Endpoint> = E extends { reply: infer S extends AnyObjectSchema }
  ? InferType<S>
  : Response;

/** What a caller gives: the path's parameters, beside `query` and `body` where there are any. */
export type Input<E extends Endpoint> = Params<E> & { query?: Query<E> } & (E extends {
    body: object;
  }
    ? { body: Body<E> }
    : E extends { upload: object }
      ? { body: Blob | Uint8Array<ArrayBuffer> }
      : unknown);

export const PATH_PARAM = /:(\w+)/g;

export function paramNames({ path }: Endpoint): string[] {
  return path.match(PATH_PARAM)?.map((param) => param.slice(1)) ?? [];
}

export function isIdParam(name: string): boolean {
  return name === 'id' || name.endsWith('Id');
}
