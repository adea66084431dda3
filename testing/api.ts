import { randomUUID } from 'node:crypto';
import { RECORD_KINDS, type Profile } from '../src/rules/types';
import type { AuthAnswer, PullAnswer, PushAnswer, PushBody } from '../src/rules/wire';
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

const BATCH_SIZE = 200;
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
    const response = await this.send(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return JSON.parse(text || 'null') as Answer;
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
    const credentials = { email, password: 'a quiet morning walk' };
    const { token } = await this.call<AuthAnswer>('POST', '/auth/signup', undefined, credentials);
    return { ...credentials, token };
  }

  /** A verified member. `profile` changes a complete one, on cycle day 8 by the server's clock; null leaves hers empty. */
  async createMember({ email, profile }: { email?: string; profile?: Partial<Profile> | null } = {}): Promise<Member> {
    const account = await this.signUp(email);
    const code = await this.mailedCode(account.email);
    const { token, userId } = await this.call<Required<AuthAnswer>>('POST', '/auth/verify', account.token, { code });
    if (profile !== null) {
      const lastPeriodStart = new Date(Date.now() + this.clockOffset - 7 * DAY_MS).toISOString().slice(0, 10);
      const cycle = { cycleLength: 28, periodLength: 5, lastPeriodStart };
      const history = { familyHistory: false, priorBreastCondition: false };
      await this.call('PUT', '/profile', token, { birthYear: 1988, ...cycle, ...history, ...profile });
    }
    return { ...account, token, userId };
  }

  /** Uploads any number of records as hers. Rejects if the server refuses one. */
  async push({ token }: Member, records: PushBody): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const list = records[kind] ?? [];
      for (let start = 0; start < list.length; start += BATCH_SIZE) {
        const batch = { [kind]: list.slice(start, start + BATCH_SIZE) };
        const { rejected } = await this.call<PushAnswer>('POST', '/sync', token, batch);
        if (rejected.length > 0) throw new Error(`The server refused ${kind}: ${JSON.stringify(rejected)}`);
      }
    }
  }

  /** Her records as the server holds them. */
  pull({ token }: Member): Promise<PullAnswer> {
    return this.call('GET', '/sync', token);
  }
}
