import swagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import type { AnySchema } from 'yup';

import { buildServer } from '../app';
import { ANSWERS } from '../http/answers';
import { toJsonSchema } from '../http/jsonSchema';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

function describeRoute(schema: FastifySchema): FastifySchema {
  const { body, accepts, querystring, params, acceptsHeaders, answer, ...notes } = schema;
  const inputs = Object.entries({ body: body ?? accepts, querystring, params, headers: acceptsHeaders });
  const success = answer
    ? { 200: { description: 'Success', ...toJsonSchema(answer) } }
    : { 204: { description: 'Success', type: 'null' } };
  return {
    ...notes,
    ...Object.fromEntries(inputs.flatMap(([part, input]) => (input ? [[part, toJsonSchema(input as AnySchema)]] : []))),
    response: {
      ...success,
      default: { description: 'A refusal', content: { 'application/json': { schema: { $ref: 'Error#' } } } },
    },
  };
}

/** The real server's routes as OpenAPI. */
export async function openApiDocument(): Promise<object> {
  const app = await buildServer({
    adminToken: 'only turns the admin routes on',
    beforeRoutes: (root) =>
      root.addSchema({ $id: 'Error', ...toJsonSchema(ANSWERS.error) }).register(swagger, {
        transform: ({ schema, url }) => ({ schema: describeRoute(schema ?? {}), url }),
        refResolver: { buildLocalReference: (schema) => String(schema.$id) },
        openapi: {
          openapi: '3.1.0',
          info: { title: 'Breast Health API', version: '1' },
          security: [{ member: [] }],
          components: {
            securitySchemes: {
              member: bearer('The token of a verified member.'),
              flow: bearer('The token from the previous step of a sign-up or recovery.'),
              admin: bearer('The ADMIN_TOKEN setting.'),
            },
          },
        },
      }),
  });
  const document = app.swagger();
  await app.close();
  return document;
}
