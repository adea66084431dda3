import { randomUUID } from 'node:crypto';

import { clientOf, type Call, type Target } from './client';

export const PASSWORD = 'correct horse battery';

export interface TestMember {
  email: string;
  password: string;
  token: string;
  userId: string;
  call: Call;
}

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The code in the latest mail that a stand-in sent to the address. */
export async function readCode(standIn: Target, email: string): Promise<string> {
  const { body } = await clientOf(standIn)(`GET /stand-in/mail?to=${encodeURIComponent(email)}`);
  return body.at(-1)?.code;
}

/** Signs up and verifies. For a server that is not a stand-in, pass another way to read the code. */
export async function makeMember(
  target: Target,
  email = newEmail(),
  codeFor: (email: string) => Promise<string> = (to) => readCode(target, to),
): Promise<TestMember> {
  const signup = await clientOf(target)('POST /auth/signup', { email, password: PASSWORD });
  if (signup.status !== 200) throw new Error(`Sign-up was refused: ${signup.body.message}`);
  const { body } = await clientOf(target, signup.body.token)('POST /auth/verify', { code: await codeFor(email) });
  if (!body.verified) throw new Error(`The code was refused: ${body.message}`);
  return { email, password: PASSWORD, token: body.token, userId: body.userId, call: clientOf(target, body.token) };
}
