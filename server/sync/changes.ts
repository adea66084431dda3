/**
 * Tells open apps when something has changed. Each holds one request, and a sweep compares what they all have seen with
 * the database. Processes therefore need no channel between them, and an ended session is noticed like any other change.
 */
import { randomBytes } from 'node:crypto';

import { object, string, type InferType } from 'yup';

import { CHANGES_HOLD_MS, DATA_FORMAT, listMark, type ChangesAnswer, type Quiz } from '../../src/rules';
import { idSchema } from '../../src/rules/schemas';
import { bearerToken, digest } from '../auth/secrets';
import { listItems, toItem } from '../content/items';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { ANSWERS } from '../http/answers';
import { describeFault, signedOut } from '../http/errors';
import type { Api } from '../http/validation';

const SWEEP_EVERY_MS = 2000;
const SESSIONS_AT_ONCE = 500;

const seenQuery = object({ mark: string().max(100).default(''), quizzes: string().max(100).default(''), by: idSchema });

type News = Omit<ChangesAnswer, 'format'>;

interface Waiter {
  tokenHash: string;
  seen: InferType<typeof seenQuery>;
  /** By `performance.now()`, which no change of the clock moves. */
  until: number;
  /** With null when her session has ended. */
  release: (news: News | null) => void;
}

/** Wakes her open apps, except the one named `by`, whose own answer brings it up to date. */
export async function noteChange(db: Database, memberId: string, by = ''): Promise<void> {
  // A count would repeat itself after a restore.
  const mark = `${by}/${randomBytes(6).toString('hex')}`;
  await db.updateTable('members').set({ change_mark: mark }).where('id', '=', memberId).execute();
}

function isNews({ seen }: Waiter, mark: string): boolean {
  const isOwn = seen.by !== undefined && mark.startsWith(`${seen.by}/`);
  return mark !== seen.mark && !isOwn;
}

async function sweep(db: Database, waiters: Waiter[], at: Date): Promise<void> {
  const quizzes = (await listItems(db, 'quizzes')).filter((row) => !row.retired_at).map(toItem) as Quiz[];
  const [quizzesMark, markBeforeNewest] = [quizzes, quizzes.slice(1)].map(listMark);
  for (let start = 0; start < waiters.length; start += SESSIONS_AT_ONCE) {
    const group = waiters.slice(start, start + SESSIONS_AT_ONCE);
    const tokenHashes = group.map(({ tokenHash }) => tokenHash);
    const rows = await db
      .selectFrom('sessions')
      .select('token_hash')
      // A join would let PostgreSQL read every member for each group.
      .select((row) => row.selectFrom('members').select('change_mark').whereRef('id', '=', 'member_id').as('mark'))
      .where('token_hash', 'in', tokenHashes)
      .where('expires_at', '>', at.toISOString())
      .execute();
    const markOf = new Map(rows.map((row) => [row.token_hash, row.mark]));
    const now = performance.now();
    for (const waiter of group) {
      const mark = markOf.get(waiter.tokenHash) ?? null;
      if (mark === null) waiter.release(null);
      // Quizzes go with the news, or every open app would ask for them at once.
      else if (waiter.seen.quizzes !== quizzesMark)
        waiter.release(waiter.seen.quizzes === markBeforeNewest ? { mark, newQuiz: quizzes[0] } : { mark, quizzes });
      else if (now >= waiter.until || isNews(waiter, mark)) waiter.release({ mark });
    }
  }
}

/** Its guard is the sweep, which tells nothing without a session. A query for each request would starve her uploads. */
export function changesRoute(api: Api, { db, log, now, outage }: Context): void {
  const waiting = new Set<Waiter>();
  /** Each app asks again, and so meets whatever is wrong. */
  const releaseAll = (): void => waiting.forEach(({ seen, release }) => release({ mark: seen.mark }));

  let sweeping = false;
  const timer = setInterval(() => {
    if (outage()) releaseAll();
    if (sweeping || waiting.size === 0) return;
    sweeping = true;
    void sweep(db, [...waiting], now())
      .catch((error) => {
        log(`Looking for changes failed: ${describeFault(error)}`);
        releaseAll();
      })
      .finally(() => (sweeping = false));
  }, SWEEP_EVERY_MS).unref();
  api.addHook('preClose', async () => releaseAll());
  api.addHook('onClose', async () => clearInterval(timer));

  api.get(
    '/changes',
    {
      schema: { summary: 'Wait until her data or the quizzes change', querystring: seenQuery, answer: ANSWERS.changes },
    },
    async (request, reply): Promise<ChangesAnswer> => {
      const news = await new Promise<News | null>((resolve) => {
        const waiter: Waiter = {
          tokenHash: digest(bearerToken(request)),
          seen: request.query,
          until: performance.now() + CHANGES_HOLD_MS,
          release: (found) => void (waiting.delete(waiter) && resolve(found)),
        };
        waiting.add(waiter);
        reply.raw.once('close', () => waiter.release({ mark: waiter.seen.mark }));
      });
      if (!news) throw signedOut();
      return { format: DATA_FORMAT, ...news };
    },
  );
}
