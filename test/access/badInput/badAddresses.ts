import { paramNames } from '@league/contract';
import { fieldsOf, nameOf, valueAt, withValueAt, type Field, type Place } from '../fields.ts';
import { spoilers, type BadRequest, type Original, type Spoiler } from './badRequest.ts';
import { BAD_IDS, badValues, PROTOTYPE_KEYS } from './badValues.ts';

const MARK = 'the-value-goes-here';
const BAD_ENCODINGS = ['%', '%z', '%zz', '%ff', '%c0%80', '%e0%a4%a', '%ed%a0%80', '%2500', '\xe9'];
// Node turns away a longer address before the server sees it.
const LONGEST_VALUE = 15_000;

const IN_PATH = [
  ...spoilers(
    'bad id',
    'harmless',
    [...BAD_IDS, '..', 'a/b', 'x'.repeat(5000)].map(encodeURIComponent),
  ),
  ...spoilers('NUL byte', 'harmless', ['%00', 'a%00b']),
  ...spoilers('prototype key', 'harmless', PROTOTYPE_KEYS),
  ...spoilers('bad percent-encoding', 'harmless', BAD_ENCODINGS),
];

/** Spoils the path and the query string. */
export function badAddresses(original: Original): BadRequest[] {
  const { endpoint, call, toRequest } = original;
  const putting = (place: Place, texts: Spoiler[], field?: string): BadRequest[] => {
    const marked = toRequest(withValueAt(call, place, MARK));
    return texts.map(({ text, ...spoiler }) => ({
      ...spoiler,
      field,
      request: { ...marked, path: marked.path.split(MARK).join(text) },
    }));
  };

  const fields = fieldsOf(endpoint).filter(
    ({ place }) => place[0] === 'query' && place.length === 2,
  );
  const strayValue = spoilers('stray query key', 'odd', ['1']);
  return [
    ...paramNames(endpoint).flatMap((name) => putting([name], IN_PATH)),
    ...fields.flatMap((field) =>
      putting(field.place, inQuery(original, field), nameOf(field.place)),
    ),
    ...[...PROTOTYPE_KEYS, 'a[b]', '\0'].flatMap((key) => putting(['query', key], strayValue)),
  ];
}

function inQuery({ call, seed }: Original, field: Field): Spoiler[] {
  const valid = valueAt(call, field.place);
  const value = encodeURIComponent(typeof valid === 'string' ? valid : '1');
  const repeats = [2, 50].map((times) =>
    Array(times)
      .fill(value)
      .join(`&${nameOf(field.place)}=`),
  );
  // A query has no types: all of it is text.
  const isStillBad = ({ kind, text }: Spoiler): boolean =>
    kind !== 'wrong type' && kind !== 'lone surrogate' && !/^[[{]/.test(text);
  return [
    ...badValues(field, valid, seed)
      .filter(isStillBad)
      .map((spoiler) => ({ ...spoiler, text: encodeURIComponent(unquoted(spoiler.text)) }))
      .filter(({ text }) => text.length < LONGEST_VALUE),
    ...spoilers('wrong type', field.schema.type === 'string' ? 'odd' : 'refused', [
      'abc',
      '[]',
      '{}',
    ]),
    ...spoilers('repeated query key', 'refused', repeats),
    ...spoilers('bad percent-encoding', 'odd', BAD_ENCODINGS),
  ];
}

function unquoted(json: string): string {
  return json.startsWith('"') ? (JSON.parse(json) as string) : json;
}
