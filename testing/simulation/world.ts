/** One member, her two phones and the real server, and the steps that a schedule is made of. */
import fc from 'fast-check';

import type { Call } from '../../server/testing/client';
import { makeMember, type TestMember } from '../../server/testing/members';
import { deleteDayLog, saveDayLog } from '../../src/replica/dayLogEdits';
import { editProfile, finishCheck } from '../../src/replica/edits';
import { attemptQuiz } from '../../src/replica/quizzes';
import { rowOf } from '../../src/replica/recordKinds';
import type { Edit } from '../../src/replica/replica';
import { addDaysTo, DATA_FORMAT, PLAIN_KINDS, type Quiz } from '../../src/rules';
import { aDraft } from '../builders';
import { aPlainRecord, KINDS_SINCE_FORMAT_1, speaking } from './formats';
import type { Host } from './host';
import { FATES, Network } from './network';
import { Phone } from './phone';

export const JOINED = '2027-01-01';
export const NOTE_DAY = '2026-12-30';
const DELETED_DAY = '2026-12-31';
const SECTIONS = {
  about: { birthYear: 1988 },
  cycle: { lastPeriodStart: '2026-12-20' },
  history: { familyHistory: false, priorBreastCondition: true },
};

const weighted = <Value extends string>(weights: Record<Value, number>) =>
  fc.constantFrom(
    ...Object.entries<number>(weights).flatMap(([value, weight]) => Array<Value>(weight).fill(value as Value)),
  );

export const step = fc.record({
  action: weighted({
    deliver: 44,
    sync: 12,
    check: 4,
    quiz: 1,
    section: 1,
    note: 2,
    toggleDay: 1,
    restart: 1,
    toggleOnline: 1,
    diskFault: 1,
    record: 4,
    reminder: 3,
    backUpOrRestore: 2,
    loseAccount: 1,
    changeServer: 1,
    upgradeApp: 1,
  }),
  phone: fc.nat(1),
  pick: fc.nat(59),
  fate: fc.oneof({ arbitrary: fc.constant(FATES[0]), weight: 2 }, { arbitrary: fc.constantFrom(...FATES), weight: 1 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const settle = () => new Promise(setImmediate);

export class World {
  private today = JOINED;
  private turn = 0;
  private serverFormat = DATA_FORMAT;
  private hasBackup = false;
  private token: string;
  /** How many records the restores took from the server. */
  rolledBack = 0;
  wasStranded = false;
  readonly network: Network;
  readonly phones: Phone[];
  /** What a phone told her was saved. */
  readonly saved = {
    checks: new Map<string, string>(),
    sections: new Set<string>(),
    notes: [] as string[],
    quizScores: [] as number[],
    /** By id, the phone that made each. */
    plainRecords: new Map<string, Phone>(),
    reminderDay: 1,
  };

  constructor(
    private readonly host: Host,
    private readonly member: TestMember,
    private readonly quiz: Quiz,
  ) {
    this.token = member.token;
    this.network = new Network(() => speaking(this.serverFormat, this.call));
    const now = () => new Date(Date.parse(`${this.today}T12:00:00Z`) + this.turn * 1000).toISOString();
    this.phones = [0, 1].map(() => new Phone(this.network, now));
  }

  get call(): Call {
    return this.host.client(this.token);
  }

  async take({ action, phone: index, pick, fate }: Step, turn: number) {
    this.turn = turn;
    const phone = this.phones[index];
    const { history } = phone.replica.snapshot();
    const logOn = (date: string) => history.cycleLogs.find((log) => log.date === date) ?? null;
    // The offer to move her records comes before any other screen.
    const save = (edit: Edit, then = () => {}) =>
      phone.stranded || phone.run('edit', (replica) => replica.apply(edit).then(then));

    const actions = {
      deliver: () => this.network.deliver(pick, fate),
      sync: () => phone.sync(),
      restart: () => phone.start(),
      toggleOnline: () => (phone.online = !phone.online),
      diskFault: () => (phone.diskFails = true),
      backUpOrRestore: async () => {
        // Restarting the server is slow, so only some schedules have a backup.
        if (!this.hasBackup && pick % 4 !== 0) return;
        await (this.hasBackup ? this.restore() : this.host.backUp('latest'));
        this.hasBackup = !this.hasBackup;
      },
      loseAccount: async () => {
        if (this.wasStranded || turn < 30 || pick % 2 !== 0) return;
        this.wasStranded = true;
        this.hasBackup = false;
        await this.host.restore('beforeAnyMember');
        this.token = (await makeMember(this.host.app, this.member.email)).token;
        for (const each of this.phones) await each.strand();
      },
      changeServer: async () => {
        // Replacing a server breaks its connections.
        while (!this.network.idle) await this.network.deliver(0, 'lost').then(settle);
        this.serverFormat = this.serverFormat !== DATA_FORMAT ? DATA_FORMAT : pick % 2 ? 1 : DATA_FORMAT + 1;
      },
      upgradeApp: async () => {
        save(this.asLeftByOlderApp(phone));
        await settle();
        await phone.start();
      },
      record: () => {
        const kind = PLAIN_KINDS[pick % PLAIN_KINDS.length];
        const record = aPlainRecord(kind, this.today);
        save(
          () => ({ write: [rowOf(kind, record, 'pending')] }),
          () => this.saved.plainRecords.set(record.id, phone),
        );
      },
      reminder: () => {
        const reminderDay = 1 + (pick % 28);
        if (reminderDay === history.profile.reminderDay) return;
        save(editProfile({ reminderDay }), () => (this.saved.reminderDay = reminderDay));
      },
      check: () => {
        // A week apart at least, so that no month has more checks than are paid.
        const today = (this.today = addDaysTo(this.today, 7 + (pick % 33)));
        const draft = aDraft(today, {}, history);
        save(finishCheck(draft), () => this.saved.checks.set(draft.id, today));
      },
      quiz: () => {
        const score = 1 + (pick % this.quiz.questions.length);
        const answers = this.quiz.questions.map(({ correctIndex }, at) =>
          at < score ? correctIndex : Number(!correctIndex),
        );
        save(attemptQuiz(this.quiz, answers), () => this.saved.quizScores.push(score));
      },
      section: () => {
        const [name, fields] = Object.entries(SECTIONS)[pick % 3];
        save(editProfile(fields), () => this.saved.sections.add(name));
      },
      note: () => {
        const note = `${logOn(NOTE_DAY)?.note ?? ''}<${turn}>`;
        save(saveDayLog({ date: NOTE_DAY, flow: 'none', symptoms: [], note }, logOn(NOTE_DAY)), () =>
          this.saved.notes.push(`<${turn}>`),
        );
      },
      toggleDay: () => {
        const shown = logOn(DELETED_DAY);
        save(
          shown ? deleteDayLog(shown) : saveDayLog({ date: DELETED_DAY, flow: 'light', symptoms: [], note: '' }, null),
        );
      },
    };
    await actions[action]();
    await settle();
  }

  /** An older app's cursor has moved past the other phone's records of the kinds that it did not know. */
  private asLeftByOlderApp(phone: Phone): Edit {
    return ({ records }) => ({
      remove: KINDS_SINCE_FORMAT_1.flatMap((kind) =>
        records[kind]
          .filter(({ id }) => this.saved.plainRecords.get(id) !== phone)
          .map(({ id }) => ({ kind, key: id })),
      ),
      documents: { pulledFormat: 1, serverFormat: null },
    });
  }

  private async restore() {
    const held = async () => parseInt((await this.call('GET /sync')).body.cursor, 10);
    const before = await held();
    await this.host.restore('latest');
    const { email, password } = this.member;
    this.token = (await this.host.client()('POST /auth/signin', { email, password })).body.token;
    this.rolledBack += before - (await held());
  }

  private async drain() {
    await settle();
    while (!this.network.idle) await this.network.deliver(0, 'answered').then(settle);
  }

  /** The faults end, stray requests land, and each phone has its turn. */
  async heal() {
    for (const phone of this.phones) Object.assign(phone, { online: true, diskFails: false });
    await this.drain();
    this.serverFormat = DATA_FORMAT;
    for (const index of [0, 1, 0, 1]) {
      this.phones[index].sync();
      await this.drain();
    }
  }
}
