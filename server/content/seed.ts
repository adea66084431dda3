import type { Database } from '../db/tables';
import { toRewardColumns } from '../rewards/catalogue';
import { STARTER_ARTICLES } from './starterArticles';
import { STARTER_QUIZZES } from './starterQuizzes';

const SAMPLE_REWARDS = [
  { id: 'sample-bookmark', title: 'Sample: bookmark', cost: 50, stock: 100, limitPerMonth: null },
  { id: 'sample-notebook', title: 'Sample: pocket notebook', cost: 150, stock: 25, limitPerMonth: 1 },
  { id: 'sample-tote', title: 'Sample: cotton tote bag', cost: 400, stock: 10, limitPerMonth: 1 },
];

/**
 * Adds the starters that a database has never had, so that an upgrade brings the new ones. An item's row is never
 * deleted, so whatever the back office has changed or retired stays so.
 */
async function addStarters(
  db: Database,
  kind: 'quizzes' | 'education',
  starters: [id: string, item: object][],
): Promise<void> {
  const start = Date.now();
  // Lists run newest first, so each is dated just before the last.
  const rows = starters.map(([id, item], index) => ({
    id,
    kind,
    body: JSON.stringify(item),
    published_at: new Date(start - index - 1).toISOString(),
  }));
  await db
    .insertInto('content')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export const addStarterArticles = (db: Database): Promise<void> =>
  addStarters(
    db,
    'education',
    STARTER_ARTICLES.map((item) => [`starter-${item.code}`, item]),
  );

/** What only a new database gets. */
export async function seedContent(trx: Database, withSamples: boolean): Promise<void> {
  await addStarters(
    trx,
    'quizzes',
    STARTER_QUIZZES.map(({ id, ...quiz }) => [id, quiz]),
  );
  if (!withSamples) return;

  const samples = SAMPLE_REWARDS.map(({ id, ...reward }) => ({
    id,
    ...toRewardColumns({
      ...reward,
      description: 'A sample that shows how redeeming works. It stands for no real item.',
      howToCollect: 'There is nothing to collect for a sample. A real reward says here where to show your claim code.',
    }),
  }));
  await trx.insertInto('rewards').values(samples).execute();
}

/** For a database that was first run outside production. */
export async function retireSamples(db: Database): Promise<void> {
  const ids = SAMPLE_REWARDS.map((reward) => reward.id);
  await db
    .updateTable('rewards')
    .set({ retired_at: new Date().toISOString() })
    .where('id', 'in', ids)
    .where('retired_at', 'is', null)
    .execute();
}
