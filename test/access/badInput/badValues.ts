import { isId, ruleOf, type Field } from '../fields.ts';
import { spoilers, type Demand, type Spoiler } from './badRequest.ts';
import { ANY_JSON, ANY_TEXT, pickSome } from './randomValues.ts';

const ID = '3f2b8c1e-7a4d-4e6b-9c0f-5d8e2a1b7c3d';
const DEPTH = 20_000;

export const BAD_IDS = ['1', 'null', "o'neill", ID.slice(1), `${ID}0`, `${ID}\n`, `{${ID}}`];
const BAD_DATES = ['', 'today', '2027-02-30', '2027-13-01', '0000-01-01', '2027-1-7', '7/1/2027'];
const BAD_CURSORS = ['-1', '1.5', '1e9', '9'.repeat(30), 'NaN', '١', '0x10'];
const ODD_TEXT = ['', ' ', '%', '_\\', '"\'{},', '<b>', '${path}', '$1', '\u202e\u200b', '\ufdfa'];
const ODD_NUMBERS = [0, -1, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 2 ** 63, 1e21, 1e308];
const ONE_OF_EACH_TYPE = [
  true,
  false,
  0,
  1,
  '',
  '1',
  'true',
  '[]',
  [],
  [null],
  ['a'],
  {},
  { a: 1 },
];
const NESTED = [
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
];

export const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'toString', 'valueOf', 'hasOwnProperty'];

/** What to put in a field, each as JSON text. */
export function badValues(field: Field, valid: unknown, seed: number): Spoiler[] {
  const { type, nullable } = field.schema;
  const anyJson = pickSome(40, ANY_JSON, seed);
  const isWrong = (value: unknown): boolean =>
    value === null ? !nullable : (Array.isArray(value) ? 'array' : typeof value) !== type;
  return [
    ...json('wrong type', 'refused', [null, ...ONE_OF_EACH_TYPE, ...anyJson].filter(isWrong)),
    ...json(
      'prototype key',
      'refused',
      PROTOTYPE_KEYS.map((key) => ({ [key]: 1 })),
    ),
    ...spoilers('deep nesting', 'refused', NESTED),
    ...(type === 'string' ? badText(field, typeof valid === 'string' ? valid : 'abc', seed) : []),
    ...(type === 'number' ? badNumbers(field) : []),
    ...(type === 'array' ? badLists(Array.isArray(valid) ? valid : []) : []),
    ...(type === 'object' ? badRecords({ ...(valid as object) }) : []),
  ];
}

function badText(field: Field, valid: string, seed: number): Spoiler[] {
  const most = Number(ruleOf(field, 'max')?.max ?? 3000);
  const anyText = pickSome(10, ANY_TEXT, seed);
  const isInstant = ruleOf(field, 'datetime');
  const asDates = (days: string[]): string[] =>
    isInstant ? days.map((day) => `${day}T19:30:00Z`) : ruleOf(field, 'day') ? days : [];
  return [
    ...json('NUL byte', 'refused', ['\0', `${valid}\0`, `\0${valid}`]),
    ...json('lone surrogate', 'refused', ['\ud800', `${valid}\ud83c`, `\udfbe${valid}`]),
    ...json('over a limit', 'refused', [
      'x'.repeat(most + 1),
      `a${'\u0301\u0316'.repeat(most * 5)}`,
    ]),
    ...json('bad id', 'refused', isId(field) ? BAD_IDS : []),
    ...json('bad date', 'refused', asDates(BAD_DATES)),
    ...json('far date', 'odd', asDates(['0001-01-01', '2000-01-01', '2099-12-31', '9999-12-31'])),
    ...json('bad cursor', 'refused', field.place.at(-1) === 'cursor' ? BAD_CURSORS : []),
    ...json('prototype key', field.schema.oneOf.length > 0 ? 'refused' : 'odd', PROTOTYPE_KEYS),
    ...json('odd text', 'odd', [...ODD_TEXT, ...anyText, '9999999', '🎾'.repeat(most / 2)]),
    ...json('other choice', 'odd', field.schema.oneOf),
  ];
}

function badNumbers(field: Field): Spoiler[] {
  const beyond = [Number(ruleOf(field, 'min')?.min) - 1, Number(ruleOf(field, 'max')?.max) + 1];
  return [
    ...spoilers('huge number', 'refused', ['1e999', '-1e999', '9'.repeat(400)]),
    ...json('fraction', ruleOf(field, 'integer') ? 'refused' : 'odd', [0.5, 1.5, -0.1, 1e-300]),
    ...json('over a limit', 'refused', beyond.filter(Number.isFinite)),
    ...json('odd number', 'odd', ODD_NUMBERS),
  ];
}

function badLists(valid: unknown[]): Spoiler[] {
  return [
    ...json('over a limit', 'refused', [Array(100_000).fill(0)]),
    ...json('odd list', 'odd', [[], [...valid, ...valid]]),
  ];
}

function badRecords(valid: Record<string, unknown>): Spoiler[] {
  // yup copies an object only when it has tidied something in it.
  const untidy = Object.entries(valid).flatMap(([key, value]) =>
    typeof value === 'string' ? [{ ...valid, [key]: `${value} ` }] : [],
  );
  const withKeys = [valid, ...untidy].flatMap((record) =>
    PROTOTYPE_KEYS.map((key) => ({ ...record, [key]: { role: 'admin' } })),
  );
  return [
    ...json('prototype key', 'refused', withKeys),
    ...json(
      'unknown key',
      'refused',
      ['extra', '', '\0'].map((key) => ({ ...valid, [key]: 1 })),
    ),
  ];
}

function json(kind: string, demand: Demand, values: readonly unknown[]): Spoiler[] {
  return spoilers(
    kind,
    demand,
    values.map((value) => JSON.stringify(value)),
  );
}
