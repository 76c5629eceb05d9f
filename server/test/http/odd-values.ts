import fc from 'fast-check';

const NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308];

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀', '%', '..', "';--", '__proto__', 'constructor'],
  ...['Infinity', '-Infinity', 'NaN', '1e400'],
  ...['2027-02-31', '0000-01-01', '9999-12-31', '2027-13-01', '2027-02-31T10:00:00Z'],
  ...['9999-12-31T23:59:59Z', '9999-12-31T23:45:00-12:00', '0000-01-01T00:00:00+14:00'],
];

const typesOf = schema => [schema.type].flat();

/** The values at and past a schema's edges, and those that have broken parsers and databases. */
export function oddValuesFor(schema) {
  const {minimum, maximum, maxLength, maxItems} = schema;
  const isWord = schema.enum || schema.pattern?.includes('{12}');
  return [
    null,
    ...typesOf(schema).flatMap(type => {
      switch (type) {
        case 'integer':
        case 'number':
          return [...NUMBERS, 'Infinity', '-Infinity', minimum ?? 1, maximum ?? 1];
        case 'string':
          return isWord
            ? ['', '\0']
            : [...TEXTS, ...['9', '😀'].map(sign => sign.repeat(Math.min(maxLength ?? 90, 4000)))];
        case 'array':
          return [[], [null], Array(Math.min(maxItems ?? 9, 99)).fill('')];
        default:
          return [{}, 'true'];
      }
    }),
  ];
}

/** Mostly values that the schema allows. `known` has real ones by field name, so that requests get past their look-ups. */
export function valuesFor(schema, name, known) {
  const {properties, required = [], items, anyOf, pattern} = schema;
  const within = (limit, most) => Math.min(limit ?? most, most);
  const ofType = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () =>
      fc.integer({min: schema.minimum ?? -9, max: within(schema.maximum, 2 ** 53 - 1)}),
    number: () => fc.double({min: schema.minimum, max: schema.maximum, noNaN: true}),
    array: () =>
      fc.array(valuesFor(items, name, known), {
        minLength: schema.minItems,
        maxLength: Math.max(within(schema.maxItems, 3), schema.minItems ?? 0),
      }),
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(properties ?? {}).map(([field, part]) => [
            field,
            valuesFor(part, field, known),
          ]),
        ),
        {requiredKeys: required, noNullPrototype: true},
      ),
    string() {
      const made = pattern
        ? fc.stringMatching(new RegExp(pattern))
        : fc.string({unit: 'binary', maxLength: within(schema.maxLength, 30)});
      return known[name]
        ? fc.oneof(made, {weight: 6, arbitrary: fc.constantFrom(...known[name])})
        : made;
    },
  };
  if (schema.enum || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  return anyOf
    ? fc.oneof(...anyOf.map(part => valuesFor(part, name, known)))
    : fc.oneof(...typesOf(schema).map(type => (ofType[type] ?? fc.jsonValue)()));
}

/** Copies of a valid `value`, each with one part at any depth replaced by an odd one. */
export function* spoiled(schema, value) {
  yield* oddValuesFor(schema);
  for (const [field, part] of Object.entries(schema.properties ?? {})) {
    const sound = value?.[field] ?? fc.sample(valuesFor(part, field, {}), {seed: 1, numRuns: 1})[0];
    for (const odd of spoiled(part, sound)) {
      yield {...value, [field]: odd};
    }
  }
  if (schema.items) {
    const [first = fc.sample(valuesFor(schema.items, '', {}), {seed: 1, numRuns: 1})[0]] =
      value ?? [];
    yield [first, first];
    for (const odd of spoiled(schema.items, first)) {
      yield [odd];
    }
  }
}
