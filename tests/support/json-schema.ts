import fc from "fast-check";

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
}

/** Gives the values that a field of this name and format is likely to want. */
export type Hints = (field: string, format: string | undefined) => unknown[];

const AWKWARD_TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "\u200b\u200b",
    "\u202eabc",
    "🍮".repeat(1001),
    "x".repeat(3000),
  ],
  ...["%", "_", "'", "\\", '"', "a & !b | (c:*", "{}", "null", "__proto__", "constructor"],
  ...[
    "-1",
    "1e309",
    "NaN",
    "2147483648",
    "99999999999999999999",
    "1.5",
    "0,0,0,0",
    "180,90,-180,-90",
  ],
  ...["0000-01-01", "2027-02-30", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z"],
];

const awkward = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(undefined, null, true, -1, 0, 0.5, 2 ** 31, 1e308, 5e-324, [], {}, [
      null,
    ]),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

function plainValuesOf(schema: JsonSchema, field: string, hints: Hints): fc.Arbitrary<unknown> {
  const { minimum: min, maximum: max } = schema;
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives) return fc.oneof(...alternatives.map((one) => validValuesOf(one, hints, field)));

  switch ([schema.type].flat()[0]) {
    case "object":
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, one]) => [
            name,
            validValuesOf(one, hints, name),
          ]),
        ),
        { requiredKeys: schema.required ?? [] },
      );
    case "array":
      return fc.array(validValuesOf(schema.items ?? {}, hints, field), { maxLength: 3 });
    case "integer":
      return fc.integer({ min, max });
    case "number":
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      if (schema.format === "uuid") return fc.uuid();
      if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
      return fc.oneof(fc.lorem({ maxCount: 3 }), fc.string({ unit: "grapheme" }));
  }
}

/** Values that fit the schema, leaning to the hints so that a request gets past the first checks. */
export function validValuesOf(schema: JsonSchema, hints: Hints, field = ""): fc.Arbitrary<unknown> {
  if ("const" in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const plain = plainValuesOf(schema, field, hints);
  const likely = hints(field, schema.format);
  return likely.length > 0
    ? fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...likely) }, plain)
    : plain;
}

/** The value with one part of it, at any depth, swapped for something awkward. */
export function spoiled(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== "object" || value === null || Object.keys(value).length === 0)
    return awkward;
  return fc
    .constantFrom(...Object.keys(value))
    .chain((key) =>
      fc
        .oneof({ weight: 9, arbitrary: spoiled(value[key]) }, awkward)
        .map((part) => Object.assign(structuredClone(value), { [key]: part })),
    );
}
