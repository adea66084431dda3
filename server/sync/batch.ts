/** Sorts a pushed body into good records and rejections, so that one bad record never blocks the rest. */
import type { FastifyRequest } from 'fastify';

import { fitsIn, LIMITS, RECORD_KINDS } from '../../src/rules';
import type { PushAnswer, RecordKind, RecordLists, RecordTypes } from '../../src/rules';
import { RECORD_SCHEMAS } from '../../src/rules/schemas';
import { Refusal } from '../http/errors';
import { toJsonSchema } from '../http/jsonSchema';

/** As JSON. Fields that this server does not know are kept, so only this bounds them. */
const LONGEST_RECORD = 100_000;

/** Fastify compiles each of these once. yup itself would be some fifty times slower. */
const JSON_SCHEMAS = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, toJsonSchema(RECORD_SCHEMAS[kind])]));

/** What a schema cannot say. */
const FURTHER_FAULTS: { [Kind in RecordKind]?: (record: RecordTypes[Kind]) => string | false } = {
  checks: ({ findings }) => findings[0]?.side === findings[1]?.side && 'findings must cover both sides',
  // Only a log that has been through a merge, and so has a revision, may hold more than one note's worth.
  cycleLogs: ({ note, revision }) =>
    !revision && !fitsIn(note, LIMITS.dayNote) && `note must NOT have more than ${LIMITS.dayNote} characters`,
};

function faultOf<Kind extends RecordKind>(request: FastifyRequest, kind: Kind, record: unknown): string | false {
  if (JSON.stringify(record).length > LONGEST_RECORD) return `record must NOT be longer than ${LONGEST_RECORD}`;
  const validate = request.compileValidationSchema(JSON_SCHEMAS[kind] ?? {});
  if (validate(record)) return FURTHER_FAULTS[kind]?.(record as RecordTypes[Kind]) ?? false;
  const [error] = validate.errors ?? [];
  return `${error?.instancePath.slice(1) || 'record'} ${error?.message}`;
}

function readLists(body: unknown): Record<RecordKind, unknown[]> {
  if (typeof body !== 'object' || Array.isArray(body))
    throw new Refusal('invalid_input', 'The body must be an object.');
  const lists = {} as Record<RecordKind, unknown[]>;
  let count = 0;
  for (const kind of RECORD_KINDS) {
    const list = (body as Record<string, unknown>)[kind] ?? [];
    if (!Array.isArray(list)) throw new Refusal('invalid_input', `${kind} must be an array.`);
    lists[kind] = list;
    count += list.length;
  }
  if (count > LIMITS.syncBatch) throw new Refusal('too_large', `A batch holds at most ${LIMITS.syncBatch} records.`);
  return lists;
}

export function readBatch(request: FastifyRequest): { batch: RecordLists; rejected: PushAnswer['rejected'] } {
  const lists = readLists(request.body ?? {});
  const rejected: PushAnswer['rejected'] = [];
  for (const kind of RECORD_KINDS) {
    lists[kind] = lists[kind].filter((record) => {
      const message = faultOf(request, kind, record);
      const id = (record as { id?: unknown } | null)?.id;
      if (message) rejected.push({ id: typeof id === 'string' ? id : '', error: 'invalid_record', message });
      return !message;
    });
  }
  return { batch: lists as RecordLists, rejected };
}
