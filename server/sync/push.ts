import { awardKey, PLAIN_KINDS, quizAward, scoreQuiz } from '../../src/rules';
import type {
  PointEntry,
  PointSource,
  PushAnswer,
  Quiz,
  QuizAttempt,
  RecordLists,
  RejectionCode,
} from '../../src/rules';
import type { Member } from '../auth/sessions';
import { findQuizzes } from '../content/items';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { payChecks, whyCheckIsUnpaid } from '../points/checks';
import { patchProfile, type ProfilePatch } from '../profile/profiles';
import { applyDayLog } from './dayLogs';
import { withJournal, type Journal } from './journal';

/** Why the ledger does not hold what a phone claimed. */
const UNPAID: Record<PointSource, RejectionCode> = {
  exam: 'not_earned',
  questionnaire: 'not_earned',
  quiz: 'not_earned',
  streak: 'streak_superseded',
  redemption: 'server_only',
};

/** Every attempt is kept, with the server's score. The first to arrive is paid, even if that is nothing. */
function applyAttempt(journal: Journal, attempt: QuizAttempt, quiz: Quiz): void {
  const score = scoreQuiz(quiz, attempt.answers);
  const isNew = journal.add('quizAttempts', attempt.id, { body: JSON.stringify({ ...attempt, score }) });
  const award = isNew && journal.add('quizzesTaken', quiz.id) && quizAward(quiz, score);
  if (award) journal.pay(award, attempt.completedAt);
}

function claimFault(journal: Journal, claim: PointEntry): RejectionCode | undefined {
  if (journal.get('pointEntries', awardKey(claim))) return undefined;
  return (claim.source === 'exam' && whyCheckIsUnpaid(journal, claim.refId)) || UNPAID[claim.source];
}

async function applyBatch(journal: Journal, trx: Database, batch: RecordLists, quizzes: Quiz[]): Promise<PushAnswer> {
  const answer: PushAnswer = { accepted: [], rejected: [] };
  const settle = (id: string, error?: RejectionCode): unknown =>
    error ? answer.rejected.push({ id, error }) : answer.accepted.push(id);
  journal.adoptIds(batch.pointEntries);

  const newChecks = batch.checks.filter((check) => journal.add('checks', check.id, { body: JSON.stringify(check) }));
  await payChecks(journal, trx, newChecks);
  for (const check of batch.checks) settle(check.id);

  for (const log of batch.cycleLogs) settle(log.id, applyDayLog(journal, log) ? undefined : 'invalid_record');

  for (const attempt of batch.quizAttempts.toSorted((a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt))) {
    const quiz = quizzes.find(({ id }) => id === attempt.quizId);
    if (quiz) applyAttempt(journal, attempt, quiz);
    settle(attempt.id, quiz ? undefined : 'unknown_quiz');
  }

  for (const kind of PLAIN_KINDS) {
    for (const record of batch[kind]) {
      journal.add(kind, record.id, { body: JSON.stringify(record) });
      settle(record.id);
    }
  }

  for (const claim of batch.pointEntries) settle(claim.id, claimFault(journal, claim));
  return answer;
}

/** Stores a batch whole or not at all. */
export async function push(
  context: Context,
  member: Member,
  batch: RecordLists,
  { by, profile }: { by?: string; profile?: ProfilePatch },
): Promise<PushAnswer> {
  const ids = (records: { id: string }[]): string[] => records.map((record) => record.id);
  const quizIds = batch.quizAttempts.map((attempt) => attempt.quizId);
  const quizzes = await findQuizzes(context.db, quizIds);
  return withJournal(context, member.id, async (journal, trx) => {
    journal.upload = { by };
    await journal.load({
      checks: [...ids(batch.checks), ...batch.pointEntries.map((claim) => claim.refId)],
      cycleLogs: batch.cycleLogs.map((log) => log.date),
      quizAttempts: ids(batch.quizAttempts),
      quizzesTaken: quizIds,
      ...Object.fromEntries(PLAIN_KINDS.map((kind) => [kind, ids(batch[kind])])),
      pointEntries: batch.pointEntries.map(awardKey),
    });
    // First, so that a section's claim finds its award.
    if (profile) await patchProfile(journal, trx, profile);
    return applyBatch(journal, trx, batch, quizzes);
  });
}
