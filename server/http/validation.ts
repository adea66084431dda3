import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchemaCompiler,
  FastifyServerOptions,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import { isSchema, object, ValidationError } from 'yup';
import type { AnyObjectSchema, AnySchema, InferType, ISchema, ObjectSchema } from 'yup';

import { fitsIn, isLocalDate } from '../../src/rules';
import { idSchema, MOST_CHARACTERS, type ValidationCode } from '../../src/rules/schemas';
import { Refusal } from './errors';

interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends ISchema<unknown> ? InferType<this['schema']> : unknown;
}

/** A Fastify instance whose handlers take their types from yup schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  YupTypes
>;

declare module 'fastify' {
  interface FastifySchema {
    summary?: string;
    consumes?: readonly string[];
    produces?: readonly string[];
    security?: readonly { [name: string]: readonly string[] }[];
    /** Describes a success for the API's document; without it the route answers 204. */
    answer?: AnySchema;
    /** These two describe input that the handler checks itself. */
    accepts?: AnySchema;
    acceptsHeaders?: AnySchema;
  }
}

export const idParams = object({ id: idSchema.required() });

/** The same fields, each optional and with no default, so that a field left out stays as it is. */
export function patchOf<Schema extends AnyObjectSchema>(schema: Schema): ObjectSchema<Partial<InferType<Schema>>> {
  const fields = Object.entries(schema.fields as Record<string, AnySchema>);
  const optional = fields.map(([name, field]) => [name, field.optional().default(undefined)]);
  return object(Object.fromEntries(optional)) as unknown as ObjectSchema<Partial<InferType<Schema>>>;
}

const WORDS: Record<ValidationCode, (limits: Record<string, unknown>) => string> = {
  required: () => 'is required',
  invalid: ({ values, type }) =>
    values ? `must be one of ${values}` : type ? `must be of type ${type}` : 'is malformed',
  too_short: ({ min }) => `is too short: at least ${min}`,
  too_long: ({ max }) => `is too long: at most ${max}`,
  too_small: ({ min }) => `must be at least ${min}`,
  too_big: ({ max }) => `must be at most ${max}`,
  not_whole: () => 'must be a whole number',
  invalid_email: () => 'is not an e-mail address',
  invalid_code: () => 'must be six digits',
  invalid_character: () => 'holds a character that is not allowed',
  invalid_date: () => 'must be a real date, as YYYY-MM-DD',
  invalid_time: () => 'must be a time, as HH:mm',
  invalid_url: () => 'must be an http or https address',
  future_date: () => 'may not be in the future',
  not_adult: () => 'must be that of an adult',
  repeated: () => 'must all differ',
  out_of_order: () => 'must each start after the one before',
  no_such_option: () => 'must be the index of an option, counted from 0',
};

/** The cleaned value, without unknown fields. The refusal names the field and never its value. */
export function parseInput<Schema extends Pick<AnySchema, 'validateSync'> & ISchema<unknown>>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(value ?? {}, { stripUnknown: true });
  } catch (error) {
    // Casting throws a TypeError for an object whose `toString` is not a function.
    if (!(error instanceof ValidationError)) throw new Refusal('invalid_input', 'A field has the wrong type.');
    const words = WORDS[error.message as ValidationCode] ?? WORDS.invalid;
    throw new Refusal('invalid_input', `${error.path || 'The body'} ${words(error.params ?? {})}.`);
  }
}

const compileYup: FastifySchemaCompiler<AnySchema> =
  ({ schema }) =>
  (value) => {
    try {
      return { value: parseInput(schema, value) };
    } catch (error) {
      return { error: error as Error };
    }
  };

/** Teaches Fastify's own validator what the shared schemas add to JSON Schema. */
export const JSON_SCHEMA_OPTIONS: FastifyServerOptions['ajv'] = {
  customOptions: {
    coerceTypes: false,
    allowUnionTypes: true,
    formats: { 'local-date': isLocalDate },
    keywords: [
      {
        keyword: MOST_CHARACTERS,
        type: 'string',
        errors: false,
        validate: (most: number, text: string) => fitsIn(text, most),
        error: { message: ({ schema }) => `must NOT have more than ${schema} characters` },
      },
    ],
  },
};

/** Routes with no yup schema keep Fastify's own validator, which the sync route borrows. */
export function validateWithYup(app: FastifyInstance): void {
  app.addHook('onRoute', (route) => {
    const { body, querystring, params } = route.schema ?? {};
    if ([body, querystring, params].some(isSchema))
      route.validatorCompiler = compileYup as FastifySchemaCompiler<unknown>;
  });
}
