import { isDay } from '@league/rules';
import { array, boolean, number, object, setLocale, string } from 'yup';
import type { ISchema, ObjectShape } from 'yup';

// Each message is shown beside its field, so none repeats the field's name or the typed value.
setLocale({
  mixed: {
    required: 'Fill this in',
    defined: 'Fill this in',
    notNull: 'Fill this in',
    oneOf: 'Choose one of: ${values}',
    notType: 'Must be of type ${type}',
  },
  string: { min: 'Use at least ${min} characters', max: 'Use at most ${max} characters' },
  number: { min: 'Use ${min} or more', max: 'Use ${max} or less', integer: 'Use a whole number' },
  array: { min: 'Choose at least ${min}', max: 'The limit is ${max}' },
  object: { exact: 'Unknown field: ${properties}' },
});

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/u;

/** Undoes yup's casting, so that "3" is never taken for a number nor 3 for text. */
const asSent = (_cast: unknown, sent: unknown): unknown => sent;

/** A schema never changes, so one serves every field. Building hundreds slows the app's launch. */
function shared<Schema>(schema: Schema): () => Schema {
  return () => schema;
}

/** Text that `tidy` brings to the one form in which it is checked and stored. */
export function typed(tidy: (text: string) => string) {
  return string()
    .transform((_cast: unknown, sent: unknown) => (typeof sent === 'string' ? tidy(sent) : sent))
    .test(
      'printable',
      "Remove the characters that can't be shown",
      (text) => !UNPRINTABLE.test(text ?? ''),
    );
}

export const line = (max: number) =>
  typed((text) =>
    text
      .normalize()
      .replace(/[\s\u200b]+/g, ' ')
      .trim(),
  ).max(max);

export const paragraphs = (max: number) =>
  typed((text) => text.normalize().replace(/\r\n?/g, '\n').trim()).max(max);

export const email = () =>
  typed((text) => text.trim().toLowerCase())
    .max(254)
    .email('Enter an email address, like sam@example.com')
    .required('Enter an email address');

export const id = shared(
  string().transform(asSent).matches(ID_PATTERN, 'Must be an id').required(),
);

export const day = shared(
  string()
    .transform(asSent)
    .test('day', 'Choose a real date', (text) => text == null || isDay(text))
    .required('Choose a date'),
);

export const instant = shared(string().transform(asSent).datetime('Must be a UTC time').required());

export const flag = shared(boolean().transform(asSent).required());

export const whole = shared(number().transform(asSent).integer().required());

export const choice = <const Value extends string>(values: readonly Value[]) =>
  string().transform(asSent).oneOf(values).required('Choose one');

export const list = <Item>(item: ISchema<Item>) => array(item).required();

/** Of 100 at most, unless it is given another `max`. */
export const distinctList = <Item>(item: ISchema<Item>) =>
  list(item)
    .max(100)
    .test(
      'distinct',
      'Choose each only once',
      (items?: Item[]) => !items || new Set(items).size === items.length,
    );

/** Text that the server wrote or has already checked. */
export const words = shared(string().defined());

/** An object with these keys and no others. */
export const record = <Shape extends ObjectShape>(shape: Shape) =>
  // In place, where each step would otherwise copy the schema.
  object(shape).withMutation((fresh) => fresh.exact().default(undefined).required());

export const nothing = record({});

/** The query of a paged list takes the `next` of the page before. */
export const paging = { cursor: string().matches(/^\d{1,7}$/, 'Must be the "next" of a page') };

export const pageOf = <Item>(item: ISchema<Item>) =>
  record({ items: list(item), next: words().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** Made on the phone, so that a request that is sent twice creates one thing. */
export const sentOnce = { draftId: id().optional() };
