import fc from 'fast-check';

import { MALFORMED_VALUES, UNKNOWN_ID } from './malformed-values.js';
import { resolveSchema } from './route-cases.js';

export interface GenerationOptions {
  /** Ids that exist, so that a request gets past the lookups. */
  knownIds: string[];
  /** The only value of a field that names an address, because the server may call it. */
  loopbackUrl: string;
  /** Whether about one value in five, at any depth, ignores its schema. */
  isMalformed: boolean;
}

const ADDRESS_FIELD_PATTERN = /url$/i;
const MAX_GENERATED_ITEM_COUNT = 4;

/** Texts that have a meaning to one of the server's parsers. */
const SIGNIFICANT_TEXTS = [
  'a\0b',
  '\uD800',
  `'"%_\\:*&|!(`,
  '__proto__',
  'constructor',
  '@all **a** `b` [c](d)',
  '{{message.text}} {{match.9}}',
  '(a+)+$',
  '0 9 * * 1',
  '0 0 30 2 *',
  'Europe/Berlin',
  'Done',
  '预算 ﷺ İ',
  '👍',
];

const timestampArbitrary = fc
  .date({ min: new Date('0000-01-01T00:00:00Z'), max: new Date('9999-12-31T23:59:59.999Z'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = 100 }, { knownIds }: GenerationOptions) {
  if (format === 'uuid') return fc.constantFrom(...knownIds, UNKNOWN_ID);
  if (format === 'date-time') return timestampArbitrary;
  if (format === 'date') return timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.constantFrom(...SIGNIFICANT_TEXTS),
    fc.constantFrom('😀', 'ß', '>').map((character) => character.repeat(maxLength)),
    fc.string({ unit: 'binary', minLength, maxLength }),
  );
}

function createIntegerArbitrary({ minimum = 0, exclusiveMaximum, maximum = exclusiveMaximum - 1 }) {
  return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum }));
}

export function createObjectArbitrary(schema, options: GenerationOptions): fc.Arbitrary<object> {
  const { properties = {}, required = [], propertyNames, additionalProperties } = schema;
  if (propertyNames) {
    return fc.dictionary(
      createStringArbitrary(propertyNames, options),
      createArbitrary(additionalProperties, options),
      {
        maxKeys: MAX_GENERATED_ITEM_COUNT,
      },
    );
  }
  const fields = Object.entries(properties).map(([name, fieldSchema]) => {
    const isAddress = ADDRESS_FIELD_PATTERN.test(name) || fieldSchema.format === 'uri';
    return [name, isAddress ? fc.constant(options.loopbackUrl) : createArbitrary(fieldSchema, options)];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

function createValidArbitrary(schema, options: GenerationOptions): fc.Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => createArbitrary(alternative, options)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema, options);
    case 'array':
      return fc.array(createArbitrary(schema.items, options), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? Infinity, MAX_GENERATED_ITEM_COUNT),
      });
    case 'string':
      return createStringArbitrary(schema, options);
    case 'integer':
      return createIntegerArbitrary(schema);
    case 'number':
      return fc.oneof(fc.nat({ max: 2 }), fc.double());
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`Cannot generate a value for the schema ${JSON.stringify(schema)}`);
  }
}

function createArbitrary(schema, options: GenerationOptions): fc.Arbitrary<unknown> {
  const validArbitrary = createValidArbitrary(resolveSchema(schema), options);
  if (!options.isMalformed) return validArbitrary;
  return fc.oneof({ arbitrary: validArbitrary, weight: 4 }, fc.constantFrom(...MALFORMED_VALUES));
}
