import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { Refusal } from './errors';
import type { Api } from './validation';

export const BODY_BYTES = { usual: 16 * 1024, admin: 256 * 1024, sync: 4 * 1024 * 1024 };
const DEEPEST_NESTING = 12;
/** The app's batch of 100 of the largest checks has under half as many. */
const MOST_VALUES = 200_000;

/** Requests a minute from one network address. Each class of routes is counted apart. */
export const PER_MINUTE = { usual: 1200, auth: 60, upload: 30 };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** One of `PER_MINUTE`. */
    perMinute?: number;
  }
}

/** Counts in an instance hook, since a route's own hooks would run only after a guard had let the request in. */
export async function limitRates(api: Api): Promise<void> {
  await api.register(rateLimit, { global: false });
  const counters = new Map(
    Object.values(PER_MINUTE).map((max) => [max, api.createRateLimit({ max, timeWindow: 60_000 })]),
  );
  api.addHook('onRequest', async (request) => {
    const count = await counters.get(request.routeOptions.config.perMinute ?? PER_MINUTE.usual)?.(request);
    if (count && !count.isAllowed && count.isExceeded) {
      throw new Refusal('rate_limited', 'Too many requests. Wait a minute.', count.ttlInSeconds);
    }
  });
}

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** Reads the text, because parsing a few megabytes of brackets is itself the harm. */
function shapeRefusal(json: string): Refusal | null {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const char = json.charCodeAt(index);
    if (char === QUOTE) inString = !inString;
    else if (inString) index += char === BACKSLASH ? 1 : 0;
    else if (char === CLOSE_LIST || char === CLOSE_OBJECT) depth--;
    else if (char === OPEN_LIST || char === OPEN_OBJECT || char === COMMA) {
      if (char !== COMMA && ++depth > DEEPEST_NESTING) {
        return new Refusal('invalid_input', `JSON may nest ${DEEPEST_NESTING} levels deep.`);
      }
      if (++values > MOST_VALUES) return new Refusal('too_large', `JSON may hold ${MOST_VALUES} values.`);
    }
  }
  return null;
}

/** Many clients name JSON as the type of an empty body, which then counts as none. */
export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    const refusal = shapeRefusal(json);
    if (refusal) done(refusal);
    else if (json === '') done(null, undefined);
    else void parse(request, json, done);
  });
}
