/** The part of the API's document that the app checks answers against, so that it needs no copy of the schemas. */
import { isDeepStrictEqual } from 'node:util';

interface Schema {
  type: string | string[];
  enum?: unknown[];
  format?: string;
  minItems?: number;
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
}

interface Operation {
  responses: Record<string, { content?: Record<string, { schema: Schema }> }>;
}

/** Bounds on length and size are left out: a record past one can still be read. See `Shape` in src/api/answers.ts. */
function shapeOf({ type, enum: values, format, minItems, items, required = [], properties }: Schema): unknown {
  const [kind, orNull] = [type].flat();
  if (values) return { '|': values };
  const fields = Object.entries(properties ?? {}).map(([name, field]) => [
    required.includes(name) ? name : `${name}?`,
    shapeOf(field),
  ]);
  const shape = items ? [shapeOf(items), minItems ?? 0] : properties ? Object.fromEntries(fields) : (format ?? kind);
  return orNull ? { 'null|': shape } : shape;
}

/** These recur in other answers, which name their route in place of a copy. */
const SHARED = ['GET /profile', 'GET /sync'];

function withSharedParts(shapes: Record<string, unknown>): Record<string, unknown> {
  const named = (key: string, part: unknown): unknown =>
    SHARED.find((route) => route !== key && isDeepStrictEqual(part, shapes[route])) ?? part;
  return JSON.parse(JSON.stringify(shapes, named));
}

/** By route, such as `POST /rewards/{id}/redeem`, for each route that the app may call. Null where it answers 204. */
export function answerShapes(document: object): Record<string, unknown> {
  const { paths } = document as { paths: Record<string, Record<string, Operation>> };
  const shapes: Record<string, unknown> = {};
  for (const [path, operations] of Object.entries(paths)) {
    if (path.startsWith('/api/admin')) continue;
    for (const [method, { responses }] of Object.entries(operations)) {
      const schema = responses[200]?.content?.['application/json']?.schema;
      const route = `${method.toUpperCase()} ${path.replace('/api', '')}`;
      if (schema || responses[204]) shapes[route] = schema ? shapeOf(schema) : null;
    }
  }
  return withSharedParts(shapes);
}
