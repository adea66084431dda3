/** Checks answers against shapes that `server/openapi/write.ts` derives from the server's schemas, without loading yup. */
import shapes from './answerShapes.json';

/**
 * The name of a plain value or of a route; `[item, fewest]` for a list; `{ '|': values }` for a choice;
 * `{ 'null|': shape }`; or an object's fields, where a name that ends in `?` may be absent. Others are let through.
 */
type Shape = string | [Shape, number] | { [field: string]: Shape };

const SHAPES = shapes as unknown as Record<string, Shape | null>;

const DAY = '^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])';
const matching = (pattern: RegExp) => (value: unknown) => typeof value === 'string' && pattern.test(value);

const PLAIN_VALUES: Record<string, (value: unknown) => boolean> = {
  integer: Number.isInteger,
  'local-date': matching(new RegExp(`${DAY}$`)),
  'date-time': matching(new RegExp(`${DAY}T([01]\\d|2[0-3]):[0-5]\\d:\\d\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$`)),
};

function fits(shape: Shape, value: unknown): boolean {
  if (typeof shape === 'string') {
    const shared = SHAPES[shape];
    return shared ? fits(shared, value) : (PLAIN_VALUES[shape]?.(value) ?? typeof value === shape);
  }
  if (Array.isArray(shape)) {
    const [item, fewest] = shape;
    return Array.isArray(value) && value.length >= fewest && value.every((each) => fits(item, each));
  }
  if (shape['|']) return (shape['|'] as unknown[]).includes(value);
  if (shape['null|']) return value === null || fits(shape['null|'], value);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;

  return Object.entries(shape).every(([name, field]) => {
    const isOptional = name.endsWith('?');
    const held = (value as Record<string, unknown>)[isOptional ? name.slice(0, -1) : name];
    return held === undefined ? isOptional : fits(field, held);
  });
}

function shapeFor(call: string): Shape | null | undefined {
  const called = call.replace(/\?.*/, '').split('/');
  const isCalled = (parts: string[]): boolean =>
    parts.length === called.length && parts.every((part, at) => part === called[at] || part.startsWith('{'));
  return Object.entries(SHAPES).find(([route]) => isCalled(route.split('/')))?.[1];
}

/** Whether a call such as `GET /sync?since=4` can have this answer. One with no body is undefined. */
export function isAnswerTo(call: string, answer: unknown): boolean {
  const shape = shapeFor(call);
  return shape ? fits(shape, answer) : answer === undefined;
}
