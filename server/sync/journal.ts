/**
 * A member's records and ledger form one journal, numbered without gaps. The database refuses a second row for a
 * number or for a record's key, so a write made on stale knowledge fails whole.
 */
import { randomInt, randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { awardKey, LIMITS, type Award, type Instant, type LocalDate, type PointEntry } from '../../src/rules';
import { MEMBER_COLUMNS, type Member } from '../auth/sessions';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
import { noteChange } from './changes';

type NewRow = Omit<Tables['journal'], 'member_id' | 'seq' | 'stamp'>;
type Kind = NewRow['kind'];
type Contents = Pick<NewRow, 'body' | 'amount' | 'revisions'>;

/** About what a row costs apart from its text. A replaced day log goes on costing this much. */
const ROW_BYTES = 200;

const textBytes = ({ body, revisions }: Contents): number => Buffer.byteLength((body ?? '') + (revisions ?? ''));

/** Collects one request's changes and writes them together. It knows only the rows that it loaded or added. */
export class Journal {
  private readonly known = new Map<string, Contents>();
  private readonly added = new Map<string, NewRow>();
  private readonly replacedDays: LocalDate[] = [];
  private readonly entryIds = new Map<string, string>();
  private freedBytes = 0;
  /** Set for a phone's upload, which alone is held to her quota. `by` names the app that sent it. */
  upload?: { by?: string };
  /** Written with the rows. `server/points/checks.ts` keeps it. */
  streak: string;

  constructor(
    private readonly db: Database,
    readonly member: Member,
    readonly now: Date,
  ) {
    this.streak = member.streak;
  }

  async load(keys: Partial<Record<Kind, string[]>>): Promise<void> {
    for (const [kind, list] of Object.entries(keys)) {
      if (list.length === 0) continue;
      const rows = await this.db
        .selectFrom('journal')
        .select(['key', 'body', 'amount', 'revisions'])
        .where('member_id', '=', this.member.id)
        .where('kind', '=', kind as Kind)
        .where('key', 'in', list)
        .execute();
      for (const row of rows) this.known.set(`${kind}/${row.key}`, row);
    }
  }

  get(kind: Kind, key: string): Contents | undefined {
    return this.added.get(`${kind}/${key}`) ?? this.known.get(`${kind}/${key}`);
  }

  /** False, and no change, when the key is already there. */
  add(kind: Kind, key: string, contents: Partial<Contents> = {}): boolean {
    if (this.get(kind, key)) return false;
    this.put(kind, key, contents);
    return true;
  }

  /** Day logs alone change. The new row goes to the journal's end, where the next pull finds it. */
  replaceDay(date: LocalDate, contents: Partial<Contents>): void {
    const replaced = this.known.get(`cycleLogs/${date}`);
    if (replaced) this.freedBytes += textBytes(replaced);
    if (this.known.delete(`cycleLogs/${date}`)) this.replacedDays.push(date);
    this.put('cycleLogs', date, contents);
  }

  /** An entry made for one of these claims takes the claim's id. */
  adoptIds(claims: readonly PointEntry[]): void {
    const byId = new Map(claims.map((claim) => [claim.id, awardKey(claim)]));
    for (const [id, key] of byId) this.entryIds.set(key, id);
  }

  /** Once for each source and refId. */
  pay(award: Award, createdAt: Instant = this.now.toISOString()): void {
    const key = awardKey(award);
    const entry: PointEntry = { id: this.entryIds.get(key) ?? randomUUID(), ...award, createdAt };
    this.add('pointEntries', key, { body: JSON.stringify(entry), amount: entry.amount });
  }

  async write(): Promise<void> {
    const { id, seq, streak } = this.member;
    if (this.added.size === 0 && this.streak === streak) return;
    await this.emptyReplacedDays();
    const stamp = randomInt(2 ** 31);
    const rows = [...this.added.values()].map((row, index) => ({ member_id: id, seq: seq + index + 1, stamp, ...row }));
    const growth = rows.reduce((bytes, row) => bytes + ROW_BYTES + textBytes(row), -this.freedBytes);
    const { stored_bytes: stored } = await this.db
      .updateTable('members')
      .set({ seq: seq + rows.length, streak: this.streak, stored_bytes: sql`stored_bytes + ${growth}` })
      .where('id', '=', id)
      .returning('stored_bytes')
      .executeTakeFirstOrThrow();
    if (rows.length === 0) return;
    if (this.upload && growth > 0 && Number(stored) > LIMITS.storedMegabytes * 1024 * 1024) {
      throw new Refusal('quota_exceeded', `An account holds at most ${LIMITS.storedMegabytes} MB of records.`);
    }
    await this.db.insertInto('journal').values(rows).execute();
    await noteChange(this.db, id, this.upload?.by);
  }

  private put(kind: Kind, key: string, contents: Partial<Contents>): void {
    this.added.set(`${kind}/${key}`, { kind, key, body: null, amount: null, revisions: null, ...contents });
  }

  /** The row stays, since a cursor may name it, but nothing that she wrote does. */
  private async emptyReplacedDays(): Promise<void> {
    if (this.replacedDays.length === 0) return;
    await this.db
      .updateTable('journal')
      .set({ key: sql`'replaced/' || seq`, body: null, revisions: null })
      .where('member_id', '=', this.member.id)
      .where('kind', '=', 'cycleLogs')
      .where('key', 'in', this.replacedDays)
      .execute();
  }
}

/** Runs `work` in a transaction that holds the member's lock, then writes what it added to her journal. */
export function withJournal<Result>(
  { db, now }: Context,
  memberId: string,
  work: (journal: Journal, trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const member = await trx
      .updateTable('members')
      .set({ seq: sql`seq` })
      .where('id', '=', memberId)
      .returning(MEMBER_COLUMNS)
      .executeTakeFirstOrThrow(signedOut);
    const journal = new Journal(trx, member, now());
    const result = await work(journal, trx);
    await journal.write();
    return result;
  });
}
