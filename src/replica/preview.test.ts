import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { statusOf } from '@/components/concerns/concernWords';
import { dueInWords } from '@/components/cycle/cycleWords';
import * as rules from '@/rules';

import { aDraft, aHistory, aProfile, logsFrom, noonOf, withCheck, yearsOfHistory } from '../../testing/builders';
import { withLump, withNoticed, withStep, withWithdrawn } from '../../testing/care';
import { releasedPhoneDatabase } from '../../testing/released';
import { openTestDatabase } from '../../testing/sqlite';
import { periodsFrom } from '../../testing/stories';
import { answerFollowUp } from './periodEdits';
import { rowOf } from './recordKinds';
import { openReplica } from './replica';

const { addDaysTo } = rules;
const START = '2027-03-05';

function aPhone(sql = openTestDatabase()) {
  const phone = { sql, today: START, launch };
  const stamps = { today: () => phone.today, now: () => noonOf(phone.today), newId: randomUUID };
  async function launch(appVersion = '2.0.0') {
    let preview = null;
    const replica = await openReplica(sql, stamps, { appVersion, onPreview: async (shown) => void (preview = shown) });
    return { replica, preview };
  }
  return phone;
}

const adding =
  (grow) =>
  ({ history }, { today }) => {
    const after = grow(history, today());
    const added = (kind) => after[kind].filter((one) => !history[kind].includes(one));
    return { write: rules.HEALTH_KINDS.flatMap((kind) => added(kind).map((one) => rowOf(kind, one, 'pending'))) };
  };

async function restoredPhone(history = aHistory()) {
  const phone = aPhone();
  const { replica } = await phone.launch();
  await replica.apply(adding(() => history));
  await replica.apply(() => ({ documents: { restored: true, profileEdits: history.profile } }));
  return { phone, replica };
}

/** All that the top of Home says, and what its buttons would save. */
const homeFrom = (concerns, schedule, today) => ({
  concerns: concerns
    .filter(({ state }) => state !== 'closed')
    .map((one) => {
      const { id, kind, side, number, mark, state, level, asking } = one;
      const knows = rules.repeatOfLastStep(one, today);
      return { id, kind, side, number, mark, state, level, asking, knows, status: statusOf(one, today) };
    }),
  followUp: rules.followUpAbout(schedule.unsettled, schedule, today),
  due: dueInWords(schedule, today),
  dueCheck: rules.dueCheck(schedule.latestCheck, schedule, today),
  cycle: rules.cycleToday(schedule, today),
  period: rules.periodUnderWay(schedule, today),
});

const mostly = (usual, ...others) => fc.constantFrom(...Array(3 * others.length).fill(usual), ...others);
const answers = fc.record({
  both: fc.record({ tenderness: fc.constantFrom(0, 1, 2), swelling: mostly(0, 1) }),
  right: mostly({}, { newLump: true }, { skinChange: true }, { hotOrFever: true }),
  earlier: fc.constantFrom('same', 'changed', 'gone'),
});
const EDITS = {
  check: (one) => adding((history, today) => withCheck(history, addDaysTo(today, one.skew), one.answers)),
  period: ({ skew }) => adding((_, today) => aHistory({ cycleLogs: periodsFrom(addDaysTo(today, skew - 3), 1) })),
  pain: ({ days }) =>
    adding((_, today) =>
      aHistory({ cycleLogs: logsFrom(addDaysTo(today, -days), days, { symptoms: ['breast_pain'] }) }),
    ),
  step: ({ result }) => adding((history, today) => withStep(history, today, result ? { step: 'seen', result } : {})),
  notice: () => adding((history, today) => withNoticed(history, today, 'left', ['lump'])),
  withdraw: () => adding((history, today) => withWithdrawn(history, today, history.checks.at(-1) ?? { id: '' })),
  settle: () => answerFollowUp(randomUUID(), 'still_there'),
  draft:
    (one) =>
    ({ history }, { today }) => ({ documents: { draft: aDraft(today(), one.answers, history) } }),
  beginNoticing:
    () =>
    (_, { today, now, newId }) => ({
      documents: { sightingDraft: { ...rules.newSighting(newId(), 'right', now(), today()), signs: ['fluid'] } },
    }),
  stateStart:
    ({ skew }) =>
    ({ history }, { today }) => ({
      documents: { profileEdits: { ...history.profile, lastPeriodStart: addDaysTo(today(), skew) } },
    }),
  pause:
    () =>
    ({ history }, { today }) => ({
      documents: { profileEdits: { ...history.profile, periodStatus: 'paused', periodStatusSince: today() } },
    }),
};
const event = fc.record({
  kind: fc.constantFrom(...Object.keys(EDITS), 'check', 'check', 'check', 'period', 'period', 'period', 'step'),
  days: fc.integer({ min: 1, max: 25 }),
  skew: fc.oneof({ arbitrary: fc.constant(0), weight: 9 }, fc.constantFrom(1, 20, -365)),
  result: fc.constantFrom(null, 'nothing_needed', 'tests'),
  answers,
});

test('after any life, on any later day, the first frame says what her whole history says', async () => {
  const met = new Set();
  async function live(events, checkTiming, periods) {
    const cycleLogs = periodsFrom(addDaysTo(START, -28 * periods), periods);
    const { phone, replica } = await restoredPhone(aHistory({ profile: aProfile({ checkTiming }), cycleLogs }));
    let day = START;
    for (const one of events) {
      phone.today = day = addDaysTo(day, one.days);
      await replica.apply(EDITS[one.kind](one));
      for (const daysAway of [0, one.days, 45, 400]) {
        const today = (phone.today = addDaysTo(day, daysAway));
        const { preview, replica: reopened } = await phone.launch();
        if (daysAway === 0 || events.every(({ skew }) => skew <= 0)) expect(preview).not.toBeNull();
        if (!preview) continue;
        const { history, documents } = reopened.snapshot();
        const concerns = rules.allConcerns(history, documents.draft, documents.sightingDraft, today);
        const whole = homeFrom(concerns, rules.scheduleOf(history, today), today);
        expect(homeFrom(preview.digest.concerns, preview.digest.schedule, today)).toEqual(whole);
        for (const { state, asking } of whole.concerns) met.add(state).add(asking && 'asking');
        met.add(whole.followUp?.stage);
      }
    }
  }
  const lives = fc.array(event, { minLength: 3, maxLength: 12, size: 'max' });
  await fc.assert(fc.asyncProperty(lives, fc.constantFrom('cycle', 'fixed_day'), fc.constantFrom(0, 8), live), {
    seed: 20270106,
    numRuns: 40,
  });
  const cases = ['act', 'waiting', 'examined', 'asking', 'early', 'no_period', 'due', 'missed'];
  expect([...met]).toEqual(expect.arrayContaining(cases));
});

test('the digest of 1,200 checks, and of a lump followed for years, is as small as that of a year', async () => {
  const sizeOf = async (history) =>
    JSON.stringify((await (await restoredPhone(history)).phone.launch()).preview.digest).length;
  const first = addDaysTo(START, -30 * 60);
  let followed = withStep(withLump(aHistory(), first, 'new'), first, { step: 'seen', result: 'nothing_needed' });
  for (let month = 1; month <= 60; month++) followed = withLump(followed, addDaysTo(first, 30 * month), 'same');

  for (const history of [yearsOfHistory(1, START), yearsOfHistory(10, START, 1200), followed]) {
    expect(await sizeOf(history)).toBeLessThan(3000);
  }
});

test('nobody can take a preview’s records for her history', async () => {
  const { preview } = await (await restoredPhone(withCheck(aHistory(), START))).phone.launch();
  expect(() => rules.readConcerns(preview.history, START)).toThrow('not loaded yet');
  expect(() => preview.records.pointEntries).toThrow('not loaded yet');
});

test('there is no preview from half a download, from another version or from a day still to come', async () => {
  const downloading = aPhone();
  await (await downloading.launch()).replica.apply(adding((history) => withCheck(history, START)));
  expect((await downloading.launch()).preview).toBeNull();

  const { phone } = await restoredPhone();
  expect((await phone.launch('2.0.1')).preview).toBeNull();
  phone.today = addDaysTo(START, -1);
  expect((await phone.launch()).preview).toBeNull();
});

test('the database of version 0.1 has none at first, and then one with her concerns', async () => {
  const phone = aPhone(await releasedPhoneDatabase());
  const { preview, replica } = await phone.launch();
  expect(preview).toBeNull();
  await replica.renewDigest();
  expect((await phone.launch()).preview.digest.concerns).toContainEqual(expect.objectContaining({ state: 'act' }));
});

test('a launch writes a new digest only if it showed none made today', async () => {
  const { phone } = await restoredPhone();
  const changes = async () => (await phone.sql.getAllAsync('SELECT total_changes() AS count'))[0].count;
  const writes = [];
  for (const days of [0, 1, 1]) {
    phone.today = addDaysTo(START, days);
    const before = await changes();
    await (await phone.launch()).replica.renewDigest();
    writes.push((await changes()) - before);
  }
  expect(writes).toEqual([0, 1, 0]);
});

test('a change whose digest cannot be written is not saved either', async () => {
  const { phone, replica } = await restoredPhone();
  await phone.sql.execAsync(`CREATE TRIGGER full BEFORE INSERT ON digest BEGIN SELECT RAISE(ABORT, 'full'); END`);
  await expect(replica.apply(EDITS.notice())).rejects.toMatchObject({ message: 'full' });
  expect((await phone.launch()).replica.snapshot().records.sightings).toEqual([]);
});
