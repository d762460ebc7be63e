import { ID_PATTERN, isIdParam, paramNames, type Endpoint } from '@league/contract';
import type { SchemaDescription, SchemaFieldDescription } from 'yup';
import type { Call } from './send.ts';

/** The way to a value within a call, such as `['body', 'games', 0, 'a']`. */
export type Place = (string | number)[];

export interface Field {
  place: Place;
  schema: SchemaDescription;
}

/** All that a query and a body can hold, themselves included. A list's first item stands for all. */
export function fieldsOf({ query, body }: Endpoint): Field[] {
  return [...within(['query'], query?.describe()), ...within(['body'], body?.describe())];
}

function within(place: Place, schema: SchemaFieldDescription | undefined): Field[] {
  if (!schema || !('tests' in schema)) return [];
  const keyed = 'fields' in schema ? Object.entries(schema.fields) : [];
  const items = 'innerType' in schema ? [schema.innerType].flat().entries() : [];
  const inside = [...keyed, ...items].flatMap(([key, child]) => within([...place, key], child));
  return [{ place, schema }, ...inside];
}

export function ruleOf({ schema }: Field, name: string): Record<string, unknown> | undefined {
  const rule = schema.tests.find((test) => test.name === name);
  return rule && { ...rule.params };
}

export function isId(field: Field): boolean {
  return ruleOf(field, 'matches')?.regex === ID_PATTERN;
}

export function placesOfIds(endpoint: Endpoint): Place[] {
  const inPath = paramNames(endpoint).filter(isIdParam);
  const elsewhere = fieldsOf(endpoint).filter(isId);
  return [...inPath.map((name) => [name]), ...elsewhere.map(({ place }) => place)];
}

/** As a refusal names it: `games[0].a`. */
export function nameOf([, ...steps]: Place): string {
  const path = steps.map((step) => (typeof step === 'number' ? `[${step}]` : `.${step}`));
  return path.join('').slice(1) || 'body';
}

export function valueAt(call: Call, place: Place): unknown {
  return place.reduce<unknown>((holder, step) => (holder as Call | undefined)?.[step], call);
}

export function withValueAt(call: Call, place: Place, value: unknown): Call {
  return replace(call, place, value) as Call;
}

function replace(holder: unknown, [step, ...rest]: Place, value: unknown): unknown {
  if (step === undefined) return value;
  const inner = replace((holder as Call | undefined)?.[step], rest, value);
  const copy = { ...(holder as object), [step]: inner };
  return typeof step === 'number' ? Object.values(copy) : copy;
}
