import type { SchemaDescription, SchemaFieldDescription } from 'yup';

export type JsonSchema = Record<string, unknown>;

const BOUNDS: Record<string, Record<string, string> | undefined> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

const FORMATS: Record<string, string | undefined> = {
  email: 'email',
  day: 'date',
  datetime: 'date-time',
};

/** JSON Schema for the kinds of field that `fields.ts` makes. */
export function toJsonSchema(field: SchemaFieldDescription): JsonSchema {
  if (!('tests' in field) || field.type === 'mixed') return {};
  const type = field.tests.some(({ name }) => name === 'integer') ? 'integer' : field.type;
  return {
    type: field.nullable ? [type, 'null'] : type,
    ...(field.oneOf.length > 0 && { enum: field.nullable ? [...field.oneOf, null] : field.oneOf }),
    ...constraintsOf(field),
    ...childrenOf(field),
  };
}

export function isRequired(field: SchemaFieldDescription): boolean {
  return 'optional' in field && !field.optional;
}

function constraintsOf({ type, tests }: SchemaDescription): JsonSchema {
  const constraints: JsonSchema = {};
  for (const { name = '', params } of tests) {
    const bound = BOUNDS[type]?.[name];
    if (bound) constraints[bound] = params?.[name];
    if (FORMATS[name]) constraints.format = FORMATS[name];
    if (name === 'matches' && params?.regex instanceof RegExp)
      constraints.pattern = params.regex.source;
  }
  return constraints;
}

function childrenOf(field: SchemaFieldDescription): JsonSchema {
  if ('fields' in field) {
    const entries = Object.entries(field.fields);
    return {
      properties: Object.fromEntries(entries.map(([name, child]) => [name, toJsonSchema(child)])),
      required: entries.filter(([, child]) => isRequired(child)).map(([name]) => name),
      additionalProperties: false,
    };
  }
  const item = 'innerType' in field ? field.innerType : undefined;
  return item && !Array.isArray(item) ? { items: toJsonSchema(item) } : {};
}
