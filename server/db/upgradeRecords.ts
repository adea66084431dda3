/** Mends the records that format 1 kept and the app cannot read, for any of which it would refuse her every pull. */
import { add } from 'date-fns/add';
import { ArraySchema, ObjectSchema, type AnySchema } from 'yup';

import { RECORD_KINDS, type RecordKind } from '../../src/rules';
import { instantSchema, RECORD_SCHEMAS } from '../../src/rules/schemas';
import type { Database } from './tables';

/** Format 1 kept any field that a client added. Under one of these names, another shape now moves to `NAME_v1`. */
const TAKEN_NAMES = {
  checks: [
    'corrects',
    'follows',
    'concerns',
    'signs',
    'signOutcomes',
    'fluid',
    'furtherLump',
    'reportedAs',
    'sizeLike',
    'feel',
  ],
  clinicianContacts: ['step', 'result', 'nextDate', 'note', 'follows'],
};

function renameMisfits(schema: unknown, value: unknown, names: string[]): unknown {
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.map((item) => renameMisfits(schema.innerType, item, names));
  }
  if (!(schema instanceof ObjectSchema) || !value) return value;
  const fields = Object.entries(value).map(([name, held]) => {
    const field = schema.fields[name] as AnySchema | undefined;
    const misfits = names.includes(name) && field?.isValidSync(held, { strict: true }) === false;
    return misfits ? [`${name}_v1`, held] : [name, renameMisfits(field, held, names)];
  });
  return Object.fromEntries(fields);
}

/** Format 1 took a leap second, and some times such as 24:59. */
function onTheClock(value: unknown): unknown {
  const parts = typeof value === 'string' && /^(.{10})T(\d\d):(\d\d):([\d.]+)(.+)$/.exec(value);
  if (!parts || instantSchema.isValidSync(value)) return value;
  const [, day, hours, minutes, seconds, zone] = parts;
  const sinceMidnight = { hours: Number(hours), minutes: Number(minutes), seconds: Math.min(Number(seconds), 59) };
  return add(`${day}T00:00${zone}`, sinceMidnight).toJSON() ?? value;
}

function mendTimes(record: object): object {
  const isTime = (name: string): boolean => ['startedAt', 'completedAt', 'createdAt'].includes(name);
  return Object.fromEntries(
    Object.entries(record).map(([name, held]) => [name, isTime(name) ? onTheClock(held) : held]),
  );
}

/** Only the records whose JSON holds one of `patterns`, as SQL's LIKE reads them. */
async function rewrite(
  trx: Database,
  kind: RecordKind,
  patterns: string[],
  mend: (record: object) => unknown,
): Promise<void> {
  const rows = await trx
    .selectFrom('journal')
    .select(['member_id', 'seq', 'body'])
    .where('kind', '=', kind)
    .where((row) => row.or(patterns.map((pattern) => row('body', 'like', `%${pattern}%`))))
    .execute();
  for (const row of rows) {
    await trx
      .updateTable('journal')
      .set({ body: JSON.stringify(mend(JSON.parse(row.body ?? '{}'))) })
      .where('member_id', '=', row.member_id)
      .where('seq', '=', row.seq)
      .execute();
  }
}

export async function upgradeRecords(trx: Database): Promise<void> {
  for (const kind of ['checks', 'clinicianContacts'] as const) {
    const names = TAKEN_NAMES[kind];
    const patterns = names.map((name) => `"${name}":`);
    await rewrite(trx, kind, patterns, (record) => renameMisfits(RECORD_SCHEMAS[kind], record, names));
  }
  for (const kind of RECORD_KINDS) await rewrite(trx, kind, ['T__:__:60', '+__:__"', '-__:__"'], mendTimes);
}
