import { randomUUID } from 'node:crypto';

import { RECORD_KINDS, type PullAnswer, type RecordLists } from '../../src/rules';
import { aCheck } from '../../testing/builders';
import type { RunningServer } from '../../testing/server';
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

/** Gives her 50 points for each of this many checks. */
export async function earn({ call }: TestMember, checks: number): Promise<void> {
  await call('POST /sync', { checks: Array.from({ length: checks }, () => aCheck('2020-01-01')) });
}

/** Everything that a new phone would pull, and how many pages it took. */
export async function pullAll({ call }: Pick<TestMember, 'call'>): Promise<RecordLists & { pages: number }> {
  const pages: PullAnswer[] = [];
  do pages.push((await call(`GET /sync?since=${pages.at(-1)?.cursor ?? ''}`)).body);
  while (pages.at(-1)?.more);
  const lists = RECORD_KINDS.map((kind) => [kind, pages.flatMap<unknown>((page) => page[kind])]);
  return { ...Object.fromEntries(lists), pages: pages.length };
}

/** A verified member of a real server, whose codes appear in its output. */
export function memberOfProcess(server: RunningServer): Promise<TestMember> {
  return makeMember(server.url, newEmail(), async (email) => {
    for (;;) {
      const code = new RegExp(`${email}.* (\\d{6})$`, 'm').exec(server.output())?.[1];
      if (code) return code;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  });
}
