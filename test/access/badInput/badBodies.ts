import { gzipSync } from 'node:zlib';
import { LIMITS } from '@league/contract';
import { fieldsOf, nameOf, valueAt, withValueAt, type Field } from '../fields.ts';
import type { BadRequest, Demand, Original } from './badRequest.ts';
import { badValues } from './badValues.ts';

const MARK = 'the value goes here';
const OVER_SIZE = Buffer.alloc(LIMITS.photoBytes + 1, ' ');

export function badBodies(original: Original): BadRequest[] {
  const { endpoint, call, toRequest } = original;
  if (!endpoint.body && !endpoint.upload) return [];
  const valid = toRequest(call);
  const sending = (kind: string, demand: Demand, bodies: Uint8Array[], more = {}): BadRequest[] =>
    bodies.map((body) => ({
      kind,
      demand,
      request: { ...valid, body, headers: { ...valid.headers, ...more } },
    }));

  const tooLarge = [OVER_SIZE.subarray(0, (endpoint.upload?.maxBytes ?? LIMITS.jsonBytes) + 1)];
  const fields = fieldsOf(endpoint).filter(({ place }) => place[0] === 'body');
  return [
    ...sending('over-size body', 'refused', tooLarge),
    ...sending('over-size body', 'refused', tooLarge, { 'Transfer-Encoding': 'chunked' }),
    ...(endpoint.upload
      ? sending('broken file', 'odd', [Buffer.alloc(0), ...damaged(valid.body)])
      : sending('broken JSON', 'refused', [...damaged(valid.body), ...almostJson(valid.body)])),
    ...fields.flatMap((field) => badField(original, field)),
  ];
}

function badField({ call, toRequest, seed }: Original, field: Field): BadRequest[] {
  const { place, schema } = field;
  const marked = toRequest(withValueAt(call, place, MARK));
  const around = Buffer.from(marked.body).toString().split(JSON.stringify(MARK));
  const name = place.length > 1 ? nameOf(place) : undefined;
  return [
    {
      kind: 'missing field',
      demand: name && !schema.optional && typeof place.at(-1) === 'string' ? 'refused' : 'odd',
      field: name,
      request: toRequest(withValueAt(call, place, undefined)),
    },
    ...badValues(field, valueAt(call, place), seed).map(({ text, ...spoiler }) => ({
      ...spoiler,
      field: name,
      request: { ...marked, body: Buffer.from(around.join(text)) },
    })),
  ];
}

function damaged(body: Uint8Array): Uint8Array[] {
  const half = Math.ceil(body.length / 2);
  return [
    ...[1, half, -1].map((end) => body.subarray(0, end)),
    body.subarray(1),
    Buffer.from(body).fill(0, half),
    Buffer.from(body).fill(0xff, half, half + 1),
    gzipSync(body),
  ];
}

function almostJson(body: Uint8Array): Uint8Array[] {
  const json = Buffer.from(body).toString();
  const texts = [json + json, `${json},`, `${json}\0`, "{'a':1}", '{"a":NaN}', 'a=1', '<a/>', ' '];
  return [...texts.map((text) => Buffer.from(text)), Buffer.from(json, 'utf16le')];
}
