import { Refusal } from '@league/contract';
import type { Schema, SchemaDescription, SchemaFieldDescription } from 'yup';

// Text is measured once it is tidied, which can join accents and drop pasted spaces.
const ROOM_FOR_TIDYING = 2000;
const LONGEST_NAME = 100;

const descriptions = new WeakMap<Schema, SchemaDescription>();

/**
 * Refuses what is far too big, or of the wrong shape, before yup sees it. yup works through every
 * item of a list that is over its limit, and tidying a long run of accents takes seconds.
 */
export function checkOutline(schema: Schema, sent: unknown): void {
  if (!descriptions.has(schema)) descriptions.set(schema, schema.describe());
  check(descriptions.get(schema), sent, '');
}

function check(field: SchemaFieldDescription | undefined, sent: unknown, path: string): void {
  if (!field || !('tests' in field) || field.type === 'mixed') return;
  if (typeof sent === 'string') checkText(field, sent, path);
  if (typeof sent !== 'object' || sent === null) return;
  if (field.type !== (Array.isArray(sent) ? 'array' : 'object')) throw wrongType(field, path);

  if (Array.isArray(sent)) checkList(field, sent, path);
  else if ('fields' in field) checkRecord(field.fields, sent, path);
}

function checkText(field: SchemaDescription, { length }: string, path: string): void {
  if (length <= ROOM_FOR_TIDYING) return;
  if (field.type !== 'string') throw wrongType(field, path);
  const most = limitOf(field);
  if (length > 2 * (most ?? 0) + ROOM_FOR_TIDYING)
    throw fault(path, `Use at most ${most ?? ROOM_FOR_TIDYING} characters`);
}

function checkList(
  field: SchemaDescription & { innerType?: SchemaFieldDescription | SchemaFieldDescription[] },
  items: unknown[],
  path: string,
): void {
  const most = limitOf(field) ?? Infinity;
  if (items.length > most) throw fault(path, `The limit is ${most}`);
  const [itemField] = [field.innerType].flat();
  for (const [at, item] of items.entries()) check(itemField, item, `${path}[${at}]`);
}

function checkRecord(
  fields: Record<string, SchemaFieldDescription>,
  sent: object,
  path: string,
): void {
  for (const [key, value] of Object.entries(sent)) {
    const name = path ? `${path}.${key}` : key;
    // Left to yup, `__proto__` would become the prototype of its tidied copy, and so go unseen.
    if (!Object.hasOwn(fields, key)) throw fault(name.slice(0, LONGEST_NAME), 'Unknown field');
    check(fields[key], value, name);
  }
}

function limitOf({ tests }: SchemaDescription): number | undefined {
  return tests.find(({ name }) => name === 'max')?.params?.max as number | undefined;
}

function wrongType({ type }: SchemaDescription, path: string): Refusal {
  return fault(path, `Must be of type ${type}`);
}

function fault(path: string, message: string): Refusal {
  return Refusal.ofField(path || 'body', message);
}
