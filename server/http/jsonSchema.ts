import type {
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

type JsonSchema = Record<string, unknown>;

const BOUNDS: Record<string, [string, string]> = {
  string: ['minLength', 'maxLength'],
  number: ['minimum', 'maximum'],
  array: ['minItems', 'maxItems'],
};

function constraints({ type, tests }: SchemaDescription): JsonSchema {
  const [lowest = '', highest = ''] = BOUNDS[type] ?? [];
  const keywords: JsonSchema = {};
  for (const { params: { min, max, length, regex } = {} } of tests) {
    if ((min ?? length) !== undefined) keywords[lowest] = min ?? length;
    if ((max ?? length) !== undefined) keywords[highest] = max ?? length;
    if (regex) keywords.pattern = (regex as RegExp).source;
  }
  return keywords;
}

function members(description: SchemaDescription): JsonSchema {
  const { innerType } = description as SchemaInnerTypeDescription;
  if (innerType) return { items: convert(innerType as SchemaFieldDescription) };
  if (description.type !== 'object') return {};

  const fields = Object.entries((description as SchemaObjectDescription).fields);
  return {
    properties: Object.fromEntries(fields.map(([name, field]) => [name, convert(field)])),
    required: fields.filter(([, field]) => !(field as SchemaDescription).optional).map(([name]) => name),
  };
}

function convert(field: SchemaFieldDescription): JsonSchema {
  const description = field as SchemaDescription;
  const { nullable, oneOf, tests, meta } = description;
  const type = tests.some((test) => test.name === 'integer') ? 'integer' : description.type;
  return {
    type: nullable ? [type, 'null'] : type,
    ...(oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf }),
    ...meta,
    ...constraints(description),
    ...members(description),
  };
}

/** A yup schema's types and bounds as JSON Schema. A custom test carries over only as the `format` in its meta. */
export function toJsonSchema(schema: { describe(options: { value: unknown }): SchemaFieldDescription }): JsonSchema {
  return convert(schema.describe({ value: undefined }));
}
