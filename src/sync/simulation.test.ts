/** Seeded schedules of lost replies, duplicates, restarts, offline spells, restores, lost accounts and mismatched versions. */
import fc from 'fast-check';

import { makeMember } from '../../server/testing/members';
import { Host } from '../../testing/simulation/host';
import { JOINED, NOTE_DAY, step, World } from '../../testing/simulation/world';
import { awardKey, ledgerBalance, PLAIN_KINDS, type PointEntry, type RecordLists } from '../rules';
import { unsentWork } from './synchronize';

// The sign-ups would otherwise spend most of the run hashing.
jest.mock('@node-rs/argon2', () => ({
  hash: async (text: string) => text,
  verify: async (hash: string, text: string) => hash === text,
}));

const SCHEDULES = Number(process.env.FAULT_SCHEDULES ?? 100);

const plainIds = (lists: RecordLists) => PLAIN_KINDS.flatMap((kind) => lists[kind].map(({ id }) => id)).sort();

function bonusesFor(dates: string[]): number {
  const months = new Set(dates.map((date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7))));
  const runLength = (month: number): number => (months.has(month) ? 1 + runLength(month - 1) : 0);
  return [...months].filter((month) => runLength(month) % 3 === 0).length;
}

const sorted = (entries: PointEntry[]) => entries.toSorted((a, b) => awardKey(a).localeCompare(awardKey(b)));

const host = new Host();
beforeAll(() => host.start().then(() => host.backUp('beforeAnyMember')));
afterAll(() => host.remove());

async function newWorld(): Promise<World> {
  await host.setNow(`${JOINED}T00:00:00.000Z`);
  const member = await makeMember(host.app);
  await host.setNow('2027-12-30T00:00:00.000Z');
  const world = new World(host, member, (await member.call('GET /quizzes')).body[0]);
  for (const phone of world.phones) await phone.start();
  await world.heal();
  return world;
}

test(
  `${SCHEDULES} schedules each end with one ledger on all three: every award once, and nothing lost`,
  async () => {
    let bonusesPaid = 0;
    let rolledBack = 0;
    let moves = 0;
    const schedule = fc
      .array(step, { minLength: 50, maxLength: 110 })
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
        expect(plainIds(held)).toEqual([...saved.plainRecords.keys()].sort());
        expect(held.profile.reminderDay).toBe(saved.reminderDay);
        rolledBack += world.rolledBack;
        moves += Number(world.wasStranded);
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
          expect(plainIds(snapshot.records)).toEqual(plainIds(held));
          expect(snapshot.documents.member).toEqual(held.profile);
          await phone.close();
        }
      }),
      { seed: 20270308, numRuns: SCHEDULES, endOnFailure: true },
    );
    expect(bonusesPaid).toBeGreaterThan(SCHEDULES / 10);
    expect(moves).toBeGreaterThan(SCHEDULES / 10);
    expect(rolledBack).toBeGreaterThan(SCHEDULES / 10);
  },
  SCHEDULES * 3000,
);
