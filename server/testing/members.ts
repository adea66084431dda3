import { randomUUID } from 'node:crypto';

import { LIMITS, RECORD_KINDS, type PullAnswer, type PushBody, type RecordLists } from '../../src/rules';
import { aCheck } from '../../testing/builders';
import type { RunningServer } from '../../testing/server';
import { utcDateOf } from '../dates';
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

type Caller = Pick<TestMember, 'call'>;

/** Uploads any number of records as hers. Rejects if the server refuses one. */
export async function pushAll({ call }: Caller, records: PushBody): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const list = records[kind] ?? [];
    for (let start = 0; start < list.length; start += LIMITS.syncBatch) {
      const { body } = await call('POST /sync', { [kind]: list.slice(start, start + LIMITS.syncBatch) });
      if (body.rejected?.length !== 0)
        throw new Error(`The server refused ${kind}: ${JSON.stringify(body.rejected ?? body)}`);
    }
  }
}

/** Gives her 50 points for each of this many checks, up to five in all. */
export function earn(member: Caller, checks: number, today = utcDateOf(Date.now())): Promise<void> {
  return pushAll(member, { checks: Array.from({ length: checks }, () => aCheck(today)) });
}

/** Everything that a new phone would pull, and how many pages it took. */
export async function pullAll({ call }: Caller): Promise<RecordLists & { pages: number }> {
  const pages: PullAnswer[] = [];
  do {
    const { status, body } = await call(`GET /sync?since=${pages.at(-1)?.cursor ?? ''}`);
    if (status !== 200) throw new Error(`The pull was refused: ${body.message}`);
    pages.push(body);
  } while (pages.at(-1)?.more);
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
