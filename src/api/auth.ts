import { LIMITS, type AuthAnswer } from '@/rules';

import { ApiError, hasFailed } from './client';
import { serverClient } from './connection';

export interface Credentials {
  email: string;
  password: string;
}

interface AuthBodies {
  signup: Credentials;
  signin: Credentials;
  verify: { code: string };
  resend: undefined;
  recover: { email: string };
  reset: { code: string; password: string };
  signout: undefined;
}

/** `token` is the one that the previous step of the flow gave. */
export function callAuth<Step extends keyof AuthBodies>(
  step: Step,
  body: AuthBodies[Step],
  token?: string,
): Promise<AuthAnswer> {
  return serverClient(token)<AuthAnswer>(`/auth/${step}`, { method: 'POST', body });
}

/** Resolves to when the latest mail went, in milliseconds. "Too soon" means that an unanswered try did send one. */
export async function resendCode(token: string): Promise<number> {
  try {
    await callAuth('resend', undefined, token);
    return Date.now();
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'resend_too_soon') throw error;
    return Date.now() - (LIMITS.resendSeconds - (error.retryAfterSeconds ?? LIMITS.resendSeconds)) * 1000;
  }
}

/** True only on the server's own word. A 401 or an unknown account may come from a restore. */
export async function wasDeleted(userId: string): Promise<boolean> {
  const answer = await serverClient()<{ deleted: unknown }>('/auth/deleted', { method: 'POST', body: { userId } });
  return answer.deleted === true;
}

/**
 * For a step that spends its token. If its reply is lost, or a repeat finds the token spent, `findOut` asks whether it
 * went through, and its answer stands in for the step's. After a timeout that is left to Retry, so she waits only once.
 */
export async function evenIfUnanswered<Result>(
  step: Promise<Result>,
  findOut: () => Promise<Result | false>,
): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    const result = hasFailed(error, 'offline', 'unauthorized') && (await findOut());
    if (!result) throw error;
    return result;
  }
}

/** A new session, or false unless these are the credentials of a confirmed account. */
export async function trySignIn(credentials: Credentials): Promise<AuthAnswer | false> {
  try {
    const answer = await callAuth('signin', credentials);
    return answer.verified && answer;
  } catch (error) {
    if (hasFailed(error, 'wrong_credentials')) return false;
    throw error;
  }
}
