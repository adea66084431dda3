/** Quizzes, videos and articles: documents that are published, changed and retired alike. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import type { AnyObject, ObjectSchema } from 'yup';

import type { Quiz } from '../../src/rules';
import { educationSchema, quizSchema, videoSchema } from '../../src/rules/schemas';
import type { Database, Tables } from '../db/tables';
import { found, Refusal } from '../http/errors';
import { parseInput } from '../http/validation';
import { keepsAnswerKey } from './answerKey';

type Row = Tables['content'];
export type ContentKind = Row['kind'];

export const CONTENT_SCHEMAS: Record<ContentKind, ObjectSchema<AnyObject>> = {
  quizzes: quizSchema,
  videos: videoSchema,
  education: educationSchema,
};

export function toItem(row: Row): object {
  return { id: row.id, ...JSON.parse(row.body), publishedAt: row.published_at };
}

/** Newest first, retired ones included. */
export function listItems(db: Database, kind: ContentKind): Promise<Row[]> {
  return db
    .selectFrom('content')
    .selectAll()
    .where('kind', '=', kind)
    .orderBy('published_at', 'desc')
    .orderBy('id')
    .execute();
}

export async function readItem(db: Database, kind: ContentKind, id: string): Promise<Row> {
  const row = await db
    .selectFrom('content')
    .selectAll()
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  return found(row, 'item');
}

/** Retired ones too, since an attempt made offline may arrive after its quiz has gone. */
export async function findQuizzes(db: Database, ids: string[]): Promise<Quiz[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('content')
    .selectAll()
    .where('kind', '=', 'quizzes')
    .where('id', 'in', ids)
    .execute();
  return rows.map(toItem) as Quiz[];
}

export async function publishItem(db: Database, kind: ContentKind, item: object, now: Date): Promise<Row> {
  const row = { id: randomUUID(), kind, body: JSON.stringify(item), published_at: now.toISOString(), retired_at: null };
  await db.insertInto('content').values(row).execute();
  return row;
}

/** Changes the given fields. A quiz's words may change but not its answer key, which phones may already hold. */
export function changeItem(db: Database, kind: ContentKind, id: string, patch: object): Promise<Row> {
  return db.transaction().execute(async (trx) => {
    // This takes the item's lock, so that two changes made together both stand.
    await trx.updateTable('content').set({ id }).where('id', '=', id).execute();
    const row = await readItem(trx, kind, id);
    if (row.retired_at) throw new Refusal('conflict', 'A retired item cannot be changed. Publish another.');
    const stored = JSON.parse(row.body);
    const item = parseInput(CONTENT_SCHEMAS[kind], { ...stored, ...patch });
    if (kind === 'quizzes' && !keepsAnswerKey(stored, item as Quiz)) {
      throw new Refusal(
        'conflict',
        'A published quiz keeps the number and order of its questions and options, and each correctIndex. Retire it and publish another.',
      );
    }
    const body = JSON.stringify(item);
    await trx.updateTable('content').set({ body }).where('id', '=', id).execute();
    return { ...row, body };
  });
}

export async function retireItem(db: Database, kind: ContentKind, id: string, now: Date): Promise<void> {
  await readItem(db, kind, id);
  await db
    .updateTable('content')
    .set({ retired_at: sql`coalesce(retired_at, ${now.toISOString()})` })
    .where('id', '=', id)
    .execute();
}
