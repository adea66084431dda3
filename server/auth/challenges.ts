/**
 * Every sign-up or recovery is a challenge of its own, whose code works only with its own tokens. Someone who
 * starts one for another person's address can neither finish it nor disturb hers.
 */
import { randomUUID } from 'node:crypto';

import { LIMITS, type AuthAnswer } from '../../src/rules';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
import type { Mail } from '../mail/mailer';
import { alreadyMemberMail, CODE_MINUTES, codeMail } from '../mail/messages';
import { digest, newCode, newToken } from './secrets';
import { giveBack, throttle } from './throttle';

const MOST_TRIES = 5;
const MAIL_LIMITS = ['mailsPerHour', 'mailsPerDay'] as const;

export type Challenge = Tables['challenges'];

/** Null when the address is unknown to a recovery. No answer may tell these cases apart. */
async function mailFor(db: Database, { email, purpose }: Pick<Challenge, 'email' | 'purpose'>): Promise<Mail | null> {
  const member = await db.selectFrom('members').select('id').where('email', '=', email).executeTakeFirst();
  if (purpose === 'signup') return member ? alreadyMemberMail(email) : codeMail(email, purpose, newCode());
  return member || (await recentSignups(db, email)).length > 0 ? codeMail(email, purpose, newCode()) : null;
}

function codeHash(challengeId: string, code: string): string {
  return digest(`${challengeId}:${code}`);
}

/** Sends the mail, and gives the columns that record it. */
async function sendCode(
  context: Context,
  challenge: Pick<Challenge, 'id' | 'email' | 'purpose'>,
): Promise<Pick<Challenge, 'code_hash' | 'tries' | 'sent_at'>> {
  await throttle(context, challenge.email, MAIL_LIMITS);
  const mail = await mailFor(context.db, challenge);
  const onFailure = (): Promise<void> => giveBack(context.db, challenge.email, MAIL_LIMITS);
  if (mail && challenge.purpose === 'signup') await context.mailer.send(mail, onFailure);
  else await context.mailer.sendUnseen(mail, onFailure);
  const hash = mail?.code ? codeHash(challenge.id, mail.code) : null;
  return { code_hash: hash, tries: 0, sent_at: context.now().toISOString() };
}

function secondsSinceSent({ now }: Context, challenge: Challenge): number {
  return Math.abs(now().getTime() - Date.parse(challenge.sent_at)) / 1000;
}

function isExpired(context: Context, challenge: Challenge): boolean {
  return secondsSinceSent(context, challenge) > CODE_MINUTES * 60;
}

function secondsUntilResend(context: Context, challenge: Challenge): number {
  return Math.ceil(LIMITS.resendSeconds - secondsSinceSent(context, challenge));
}

async function issueToken(db: Database, challengeId: string): Promise<AuthAnswer> {
  const token = newToken();
  await db
    .insertInto('challenge_tokens')
    .values({ token_hash: digest(token), challenge_id: challengeId })
    .execute();
  return { token, verified: false };
}

/** The sign-ups that a password is tried against, newest first. Each costs a hash, so there are few. */
export function recentSignups(db: Database, email: string): Promise<Challenge[]> {
  return db
    .selectFrom('challenges')
    .selectAll()
    .where('email', '=', email)
    .where('purpose', '=', 'signup')
    .orderBy('sent_at', 'desc')
    .limit(3)
    .execute();
}

export async function startChallenge(
  context: Context,
  start: Pick<Challenge, 'purpose' | 'email' | 'password_hash'>,
): Promise<AuthAnswer> {
  const challenge = { ...start, id: randomUUID() };
  const sent = await sendCode(context, challenge);
  await context.db
    .insertInto('challenges')
    .values({ ...challenge, ...sent })
    .execute();
  return issueToken(context.db, challenge.id);
}

export async function challengeOfToken(
  db: Database,
  token: string,
  purpose?: Challenge['purpose'],
): Promise<Challenge> {
  const challenge = await db
    .selectFrom('challenge_tokens')
    .innerJoin('challenges', 'challenges.id', 'challenge_tokens.challenge_id')
    .selectAll('challenges')
    .where('token_hash', '=', digest(token))
    .executeTakeFirst();
  if (!challenge || (purpose && challenge.purpose !== purpose)) throw signedOut();
  return challenge;
}

export async function resendCode(context: Context, challenge: Challenge): Promise<void> {
  const tooSoon = (seconds: number): Refusal =>
    new Refusal('resend_too_soon', `Wait ${seconds} seconds before asking for another code.`, seconds);
  const wait = secondsUntilResend(context, challenge);
  if (wait > 0) throw tooSoon(wait);

  // The turn is taken before the mail goes, with the old code spent, so requests that race send one mail.
  const row = context.db.updateTable('challenges').where('id', '=', challenge.id);
  const turn = await row
    .set({ sent_at: context.now().toISOString(), code_hash: null })
    .where('sent_at', '=', challenge.sent_at)
    .executeTakeFirst();
  if (turn.numUpdatedRows === 0n) throw tooSoon(LIMITS.resendSeconds);
  try {
    await row.set(await sendCode(context, challenge)).execute();
  } catch (error) {
    await row.set({ sent_at: challenge.sent_at, code_hash: challenge.code_hash }).execute();
    throw error;
  }
}

/** For a sign-in before verification. A code that still works is left alone, since she may be about to type it. */
export async function resumeChallenge(context: Context, challenge: Challenge): Promise<AuthAnswer> {
  const spent = isExpired(context, challenge) || challenge.tries >= MOST_TRIES;
  if (spent && secondsUntilResend(context, challenge) <= 0) await resendCode(context, challenge);
  return issueToken(context.db, challenge.id);
}

/** The try is counted before the code is compared, so guesses that race still number five. */
export async function checkCode(context: Context, challenge: Challenge, code: string): Promise<void> {
  if (isExpired(context, challenge)) throw new Refusal('code_expired', 'This code has expired. Ask for a new one.');
  const counted = await context.db
    .updateTable('challenges')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('id', '=', challenge.id)
    .where('tries', '<', MOST_TRIES)
    .returning('code_hash')
    .executeTakeFirst();
  if (!counted) throw new Refusal('too_many_tries', 'This code was tried too often. Ask for a new one.');
  if (counted.code_hash !== codeHash(challenge.id, code)) throw new Refusal('wrong_code', 'That is not the code.');
}

/** Ends every challenge for the address, with their tokens. Refuses if another request finished this one first. */
export async function finishChallenge(trx: Database, challenge: Challenge): Promise<void> {
  const ended = await trx.deleteFrom('challenges').where('email', '=', challenge.email).returning('id').execute();
  if (!ended.some(({ id }) => id === challenge.id)) throw signedOut();
}
