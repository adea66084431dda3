/** Two phones and the real server, through seeded schedules of lost replies, duplicates, restarts and offline spells. */
import fc from 'fast-check';
import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/app';
import { clientOf, type Call } from '../../server/testing/client';
import { makeMember } from '../../server/testing/members';
import { aDraft } from '../../testing/builders';
import { FATES, Network } from '../../testing/simulation/network';
import { Phone } from '../../testing/simulation/phone';
import { addDaysTo, awardKey, ledgerBalance, type PointEntry, type Quiz } from '../rules';
import { deleteDayLog, saveDayLog } from '@/replica/dayLogEdits';
import { attemptQuiz, editProfile, finishCheck } from '@/replica/edits';
import type { Edit } from '@/replica/replica';
import { unsentWork } from './synchronize';

// A thousand sign-ups would otherwise spend most of the run hashing.
jest.mock('@node-rs/argon2', () => ({ hash: async (text: string) => text }));

const SCHEDULES = 1000;
const JOINED = '2027-01-01';
const NOTE_DAY = '2026-12-30';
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

const step = fc.record({
  action: weighted({
    deliver: 20,
    sync: 6,
    check: 4,
    quiz: 1,
    section: 1,
    note: 2,
    toggleDay: 1,
    restart: 1,
    toggleOnline: 1,
    diskFault: 1,
  }),
  phone: fc.nat(1),
  pick: fc.nat(59),
  fate: fc.oneof({ arbitrary: fc.constant(FATES[0]), weight: 2 }, { arbitrary: fc.constantFrom(...FATES), weight: 1 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const settle = () => new Promise(setImmediate);

class World {
  today = JOINED;
  readonly network: Network;
  readonly phones: Phone[];
  /** What a phone told her was saved. */
  readonly saved = {
    checks: new Map<string, string>(),
    sections: new Set<string>(),
    notes: [] as string[],
    quizScores: [] as number[],
  };

  constructor(
    readonly call: Call,
    private readonly quiz: Quiz,
  ) {
    this.network = new Network(call);
    this.phones = [0, 1].map(() => new Phone(this.network, () => this.today));
  }

  async take({ action, phone: index, pick, fate }: Step, turn: number) {
    const phone = this.phones[index];
    const { history } = phone.replica.snapshot();
    const logOn = (date: string) => history.cycleLogs.find((log) => log.date === date) ?? null;
    const save = (edit: Edit, then = () => {}) => phone.run('edit', (replica) => replica.apply(edit).then(then));

    const actions = {
      deliver: () => this.network.deliver(pick, fate),
      sync: () => phone.sync(),
      restart: () => phone.start(),
      toggleOnline: () => (phone.online = !phone.online),
      diskFault: () => (phone.diskFails = true),
      check: () => {
        const today = (this.today = addDaysTo(this.today, pick % 40));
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

  private async drain() {
    await settle();
    while (!this.network.idle) await this.network.deliver(0, 'answered').then(settle);
  }

  /** The faults end, stray requests land, and each phone has its turn. */
  async heal() {
    for (const phone of this.phones) Object.assign(phone, { online: true, diskFails: false });
    await this.drain();
    for (const index of [0, 1, 0]) {
      this.phones[index].sync();
      await this.drain();
    }
  }
}

function bonusesFor(dates: string[]): number {
  const months = new Set(dates.map((date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7))));
  const runLength = (month: number): number => (months.has(month) ? 1 + runLength(month - 1) : 0);
  return [...months].filter((month) => runLength(month) % 3 === 0).length;
}

const sorted = (entries: PointEntry[]) => entries.toSorted((a, b) => awardKey(a).localeCompare(awardKey(b)));

let server: FastifyInstance;
beforeAll(async () => {
  server = await buildServer({ standIn: true, rateLimits: false });
});
afterAll(() => server.close());

async function newWorld(): Promise<World> {
  await clientOf(server)('PUT /stand-in', { now: `${JOINED}T00:00:00.000Z` });
  const { call } = await makeMember(server);
  await clientOf(server)('PUT /stand-in', { now: '2027-12-30T00:00:00.000Z' });
  const world = new World(call, (await call('GET /quizzes')).body[0]);
  for (const phone of world.phones) await phone.start();
  await world.heal();
  return world;
}

test(`${SCHEDULES} schedules each end with one ledger on all three: every award once, and nothing lost`, async () => {
  let bonusesPaid = 0;
  const schedule = fc
    .array(step, { minLength: 30, maxLength: 70 })
    .filter((steps) => steps.filter(({ action }) => action === 'check').length <= 9);

  await fc.assert(
    fc.asyncProperty(schedule, async (steps) => {
      const world = await newWorld();
      for (const [turn, next] of steps.entries()) await world.take(next, turn);
      await world.heal();

      const { saved } = world;
      const held = (await world.call('GET /sync')).body;
      const ledger: PointEntry[] = held.pointEntries;
      const from = (source: string) => ledger.filter((entry) => entry.source === source);
      expect(
        from('exam')
          .map(({ refId, amount }) => [refId, amount])
          .sort(),
      ).toEqual([...saved.checks.keys()].map((id) => [id, 50]).sort());
      expect(
        from('questionnaire')
          .map(({ refId }) => refId)
          .sort(),
      ).toEqual([...saved.sections].map((name) => `profile:${name}`).sort());
      expect(from('streak')).toHaveLength(bonusesFor([...saved.checks.values()]));
      expect(from('quiz')).toHaveLength(Math.min(1, saved.quizScores.length));
      for (const { amount } of from('quiz')) expect(saved.quizScores).toContain(amount / 5);
      expect((await world.call('GET /points')).body.balance).toBe(ledgerBalance(ledger));
      for (const note of saved.notes)
        expect(held.cycleLogs.find(({ date }: { date: string }) => date === NOTE_DAY).note).toContain(note);
      bonusesPaid += from('streak').length;

      for (const phone of world.phones) {
        // What is on the disk, not only what is in memory.
        await phone.start();
        const snapshot = phone.replica.snapshot();
        expect(phone.crashes).toEqual([]);
        expect([unsentWork(snapshot), snapshot.pending.size]).toEqual([{}, 0]);
        expect(sorted(snapshot.records.pointEntries)).toEqual(sorted(ledger));
        expect(snapshot.records.checks.map(({ id }) => id).sort()).toEqual([...saved.checks.keys()].sort());
        expect(new Set(snapshot.records.cycleLogs)).toEqual(new Set(held.cycleLogs));
        await phone.close();
      }
    }),
    { seed: 20270308, numRuns: SCHEDULES, endOnFailure: true },
  );
  expect(bonusesPaid).toBeGreaterThan(SCHEDULES / 10);
}, 600_000);
