/**
 * Format 1 kept any field that a client added to a record. Where format 2 has since taken the name for another shape, the
 * app would refuse her every pull, so the upgrade keeps that value under `NAME_v1`.
 */
import { ArraySchema, ObjectSchema, type AnySchema } from 'yup';

import { RECORD_SCHEMAS } from '../../src/rules/schemas';
import type { Database } from './tables';

const TAKEN_NAMES = {
  checks: ['corrects', 'follows', 'concerns', 'signs', 'signOutcomes', 'fluid', 'furtherLump', 'sizeLike', 'feel'],
  clinicianContacts: ['step', 'result', 'nextDate', 'note'],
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

export async function renameOwnFields(trx: Database): Promise<void> {
  for (const kind of ['checks', 'clinicianContacts'] as const) {
    const names = TAKEN_NAMES[kind];
    const rows = await trx
      .selectFrom('journal')
      .select(['member_id', 'seq', 'body'])
      .where('kind', '=', kind)
      .where((row) => row.or(names.map((name) => row('body', 'like', `%"${name}":%`))))
      .execute();
    for (const row of rows) {
      const body = JSON.stringify(renameMisfits(RECORD_SCHEMAS[kind], JSON.parse(row.body ?? 'null'), names));
      await trx
        .updateTable('journal')
        .set({ body })
        .where('member_id', '=', row.member_id)
        .where('seq', '=', row.seq)
        .execute();
    }
  }
}
