import { randomUUID } from 'node:crypto';
import { utcDateOf } from '../server/dates';
import { clientOf } from '../server/testing/client';
import { PASSWORD, pullAll, pushAll } from '../server/testing/members';
import type { AuthAnswer, Profile, PushBody, RecordLists } from '../src/rules';
import { ADMIN_TOKEN } from './server';

export interface Account {
  email: string;
  password: string;
  token: string;
}

export interface Member extends Account {
  userId: string;
}

interface Switches {
  latencyMs?: number;
  fail?: boolean;
  stockZero?: boolean;
  now?: string | null;
}

const DAY_MS = 86_400_000;

/** Sets the scene for a test, and looks behind it, through a stand-in's own routes. */
export class Api {
  private clockOffset = 0;

  constructor(
    readonly url: string,
    private readonly send = fetch,
  ) {}

  /** Any call, by its path under /api. Rejects unless it succeeds. */
  async call<Answer>(method: string, path: string, token?: string, body?: unknown): Promise<Answer> {
    const answer = await clientOf(this.url, token, this.send)(`${method} ${path}`, body);
    if (answer.status >= 300) throw new Error(`${method} ${path} gave ${answer.status}: ${answer.bytes}`);
    return answer.body;
  }

  /** An administrator's call, by its path under /api/admin. */
  admin<Answer = { id: string }>(method: string, path: string, body?: unknown): Promise<Answer> {
    return this.call(method, `/admin${path}`, ADMIN_TOKEN, body);
  }

  async setSwitches(switches: Switches): Promise<void> {
    await this.call('PUT', '/stand-in', undefined, switches);
    if (switches.now !== undefined) this.clockOffset = switches.now ? Date.parse(switches.now) - Date.now() : 0;
  }

  /** The code in the latest mail to this address, waiting a moment for the first. */
  async mailedCode(email: string): Promise<string> {
    for (let tries = 0; tries < 100; tries++) {
      const mails = await this.call<{ code?: string }[]>('GET', `/stand-in/mail?to=${encodeURIComponent(email)}`);
      const code = mails.findLast((mail) => mail.code)?.code;
      if (code) return code;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    throw new Error(`No code was mailed to ${email}.`);
  }

  /** An account that is not yet verified. */
  async signUp(email = `member-${randomUUID().slice(0, 8)}@example.com`): Promise<Account> {
    const credentials = { email, password: PASSWORD };
    const { token } = await this.call<AuthAnswer>('POST', '/auth/signup', undefined, credentials);
    return { ...credentials, token };
  }

  /** A verified member. `profile` changes a complete one, on cycle day 8 by the server's clock; null leaves hers empty. */
  async createMember({ email, profile }: { email?: string; profile?: Partial<Profile> | null } = {}): Promise<Member> {
    const account = await this.signUp(email);
    const code = await this.mailedCode(account.email);
    const { token, userId } = await this.call<Required<AuthAnswer>>('POST', '/auth/verify', account.token, { code });
    if (profile !== null) {
      const lastPeriodStart = utcDateOf(Date.now() + this.clockOffset - 7 * DAY_MS);
      const cycle = { cycleLength: 28, periodLength: 5, lastPeriodStart };
      const history = { familyHistory: false, priorBreastCondition: false };
      await this.call('PUT', '/profile', token, { birthYear: 1988, ...cycle, ...history, ...profile });
    }
    return { ...account, token, userId };
  }

  /** Uploads any number of records as hers. Rejects if the server refuses one. */
  push({ token }: Member, records: PushBody): Promise<void> {
    return pushAll({ call: clientOf(this.url, token, this.send) }, records);
  }

  /** Her records as the server holds them. */
  pull({ token }: Member): Promise<RecordLists> {
    return pullAll({ call: clientOf(this.url, token, this.send) });
  }
}
