import fc from 'fast-check';

import {
  addDaysTo,
  cycleOfCheck,
  cycleOn,
  completePatch,
  cycleToday,
  dayNumber,
  knownProfile,
  mergeProfile,
  missingProfileFields,
  learnedCycleLength,
  phaseBands,
  readCycle,
} from '..';
import { aCheck, aCompletedCheck, aHistory, aLog, aProfile, logsFrom } from '../../../testing/builders';
import { periodStarts } from '../../../testing/stories';
import { timingOn } from './cycle';

const profile = { cycleLength: 28, periodLength: 5, lastPeriodStart: '2027-03-01' };
const flow = (...days) => days.map((day) => aLog(`2027-${day}`, { flow: 'medium' }));

test.each([
  ['the formula', {}, [], '03-14', [14, 'ovulatory', false]],
  ['a wrapped formula is an estimate', {}, [], '03-31', [3, 'menstrual', true]],
  ['the last day is no estimate', {}, [], '03-28', [28, 'luteal', false]],
  ['before the first start', {}, [], '02-25', null],
  [
    'flow from two days after her guess',
    {},
    logsFrom('2027-03-03', 5, { flow: 'medium' }),
    '03-07',
    [5, 'menstrual', false],
  ],
  ['flow from two days before it', {}, logsFrom('2027-02-27', 4, { flow: 'medium' }), '03-02', [4, 'menstrual', false]],
  ['flow just after the stated period', {}, flow('03-06'), '03-06', [1, 'menstrual', false]],
  ['a logged start overrides the stated one', {}, flow('03-10'), '03-12', [3, 'menstrual', false]],
  ['a finished cycle has its real length', {}, flow('04-05'), '03-31', [31, 'luteal', false]],
  ['ovulation follows the real length', {}, flow('04-05'), '03-21', [21, 'ovulatory', false]],
  ['a cycle of 45 days is finished', {}, flow('04-15'), '04-14', [45, 'luteal', false]],
  ['a gap of 46 days is not', {}, flow('04-16'), '04-14', [17, 'luteal', true]],
  ['a headache', {}, [aLog('2027-03-20', { symptoms: ['headache'] })], '03-20', [20, 'luteal', false]],
  ['spotting', {}, [aLog('2027-03-20', { flow: 'heavy', spotting: true })], '03-20', [20, 'luteal', false]],
  ['a deleted log', {}, [aLog('2027-03-20', { flow: 'heavy', deleted: true })], '03-20', [20, 'luteal', false]],
  ['a break', { lastPeriodStart: '2027-09-15' }, flow('10-13', '10-14', '10-17'), '10-17', [5, 'menstrual', false]],
  ['menstrual wins over ovulatory', { cycleLength: 21, periodLength: 10 }, [], '03-07', [7, 'menstrual', false]],
  ['logs alone', { lastPeriodStart: null }, flow('03-10'), '03-11', [2, 'menstrual', false]],
  ['no start at all', { lastPeriodStart: null }, [], '03-11', null],
  ['paused', { periodStatus: 'paused' }, flow('03-10'), '03-11', null],
  ['menopause', { periodStatus: 'menopause' }, [], '03-11', null],
])('cycleOn: %s', (_, fields, logs, day, expected) => {
  const position = expected && { cycleDay: expected[0], phase: expected[1], estimated: expected[2] };
  expect(cycleOn(`2027-${day}`, { ...profile, ...fields }, logs)).toStrictEqual(position);
});

test.each([
  ['14 days after a logged start is too soon', flow('04-01', '04-15'), ['03-01', '04-01']],
  ['15 days is not', flow('04-01', '04-16'), ['03-01', '04-01', '04-16']],
  ['flow three days before keeps a day from starting', flow('04-01', '04-13', '04-16'), ['03-01', '04-01']],
  ['four days before does not', flow('04-01', '04-12', '04-16'), ['03-01', '04-01', '04-16']],
  ['a start 14 days after the stated one overrides it', flow('03-15'), ['03-15']],
  ['so does one 14 days before', flow('02-15'), ['02-15']],
  ['15 days away both stand', flow('02-14', '03-16'), ['02-14', '03-01', '03-16']],
  ['later bleeding does not move a logged start', flow('03-03', '03-12'), ['03-03']],
])('starts: %s', (_, logs, starts) => {
  expect(periodStarts(profile, logs)).toEqual(starts.map((day) => `2027-${day}`));
});

test('an estimate comes with the days since the last known start', () => {
  expect(readCycle('2027-03-31', profile, [])).toMatchObject({
    start: '2027-03-01',
    daysSinceStart: 30,
    cycleLength: 28,
  });
});

test('the order of the logs never matters, and a day always lies in the band of its phase', () => {
  const offsets = fc.uniqueArray(fc.integer({ min: -60, max: 120 }), { maxLength: 30 });
  const lengths = fc.record({
    cycleLength: fc.integer({ min: 21, max: 45 }),
    periodLength: fc.integer({ min: 2, max: 10 }),
  });
  fc.assert(
    fc.property(offsets, lengths, fc.integer({ min: 15, max: 150 }), (days, fields, offset) => {
      const logs = days.map((day) => aLog(addDaysTo('2027-03-01', day), { flow: 'light' }));
      const sorted = [...logs].sort((a, b) => a.date.localeCompare(b.date));
      const read = (list) => readCycle(addDaysTo('2027-03-01', offset), { ...profile, ...fields }, list);
      const cycle = read(logs);
      expect(cycle).toEqual(read(sorted));
      const bands = phaseBands(cycle.cycleLength, cycle.periodLength);
      const holding = bands.filter((band) => band.firstDay <= cycle.cycleDay && cycle.cycleDay <= band.lastDay);
      expect(holding.map((band) => band.phase)).toEqual([cycle.phase]);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('phase bands', () => {
  const bands = (...lengths) => phaseBands(...lengths).map((band) => `${band.phase} ${band.firstDay}-${band.lastDay}`);
  expect(bands(28, 5)).toEqual(['menstrual 1-5', 'follicular 6-12', 'ovulatory 13-15', 'luteal 16-28']);
  expect(bands(21, 10)).toEqual(['menstrual 1-10', 'luteal 11-21']);
});

describe('a day is read under the status that it had', () => {
  const change = (stored, patch) => mergeProfile(stored, completePatch(stored, patch, '2027-12-31'));
  const pregnant = change(aProfile(), {
    periodStatus: 'paused',
    pauseReason: 'pregnancy',
    periodStatusSince: '2027-04-10',
  });
  const back = change(pregnant, { periodStatus: 'periods', pauseReason: null, periodStatusSince: '2027-12-01' });
  const logs = flow('03-29', '06-01', '12-10');
  const dayOf = (day, held) => cycleOn(`2027-${day}`, held, logs)?.cycleDay ?? null;

  test('earlier months keep their phases, also in a profile that holds only the present status', () => {
    const bare = { ...profile, periodStatus: 'menopause', periodStatusSince: '2027-04-10' };
    for (const held of [bare, pregnant, back]) {
      expect(['03-14', '04-09', '04-10', '06-02'].map((day) => dayOf(day, held))).toEqual([14, 12, null, null]);
    }
  });

  test('after a pause the cycle begins with her next period, and bleeding within it starts none', () => {
    expect(['12-05', '12-11'].map((day) => dayOf(day, back))).toEqual([null, 2]);
    expect(periodStarts(back, logs)).toEqual(['2027-03-01', '2027-03-29', '2027-12-10']);
  });
});

test('a log or a start dated ahead of today changes no phase', () => {
  const history = aHistory({ cycleLogs: flow('04-09') });
  expect(cycleToday(history, '2027-03-20')).toMatchObject({ cycleDay: 20, phase: 'luteal' });
  expect(cycleOfCheck(aCompletedCheck('2027-03-20', {}, history), history, '2027-03-20').phase).toBe('luteal');
  expect(cycleToday(aHistory({ cycleLogs: flow('03-12') }), '2027-03-08').cycleDay).toBe(8);
  const stated = aProfile({
    lastPeriodStart: '2027-04-09',
    statedStarts: [{ date: '2027-03-01' }, { date: '2027-04-09' }],
  });
  expect(cycleToday(aHistory({ profile: stated }), '2027-03-20').phase).toBe('luteal');
});

test('her profile shows her latest known start, and a logged one completes it', () => {
  const history = aHistory({
    profile: aProfile({ lastPeriodStart: null }),
    cycleLogs: flow('03-03', '03-30', '05-01'),
  });
  const known = knownProfile(history, '2027-04-05');
  expect([known.lastPeriodStart, missingProfileFields(known)]).toEqual(['2027-03-30', []]);
});

test.each([
  [
    '28 days',
    {},
    flow('03-29'),
    { 5: 'neither', 6: 'after', 12: 'after', 13: 'neither', 14: 'neither', 15: 'before', 28: 'before' },
  ],
  ['flow on day 6', {}, flow('03-01', '03-06'), { 6: 'neither', 7: 'after' }],
  ['a short cycle', { cycleLength: 21 }, [], { 7: 'after', 8: 'before' }],
  ['a late period', {}, [], { 29: 'before', 36: 'before', 45: 'before', 46: 'neither' }],
  ['a late period that came', {}, flow('04-05'), { 21: 'neither', 22: 'before' }],
  ['an unlogged period', {}, flow('05-10'), { 50: 'neither', 57: 'before' }],
])('before and after a period: %s', (_, fields, cycleLogs, timings) => {
  const history = aHistory({ profile: aProfile(fields), cycleLogs });
  const days = Object.keys(timings).map((day) => [day, timingOn(dayNumber('2027-02-28') + Number(day), history)]);
  expect(Object.fromEntries(days)).toEqual(timings);
});

describe('the cycle of a check', () => {
  const check = aCompletedCheck('2027-03-31');

  test('follows a start that is logged later', () => {
    expect(check).toMatchObject({ cycleDay: 3, phase: 'menstrual', cycleEstimated: true });
    const cycle = cycleOfCheck(check, aHistory({ cycleLogs: flow('04-05') }));
    expect(cycle).toMatchObject({ cycleDay: 31, phase: 'luteal', estimated: false });
  });

  test.each([{ cycleLength: 40 }, { lastPeriodStart: '2027-05-20' }, { periodStatus: 'menopause' }])(
    'ignores a later profile edit of %j',
    (edit) =>
      expect(cycleOfCheck(check, aHistory({ profile: aProfile(edit) }))).toEqual(cycleOfCheck(check, aHistory())),
  );

  test.each([
    ['2027-03-04', 17],
    ['2027-02-10', 39],
  ])('follows a start corrected to %s, whether or not the record carries a profile', (lastPeriodStart, day) => {
    const corrected = mergeProfile(aProfile(), completePatch(aProfile(), { lastPeriodStart }, '2027-03-25'));
    for (const made of [aCompletedCheck('2027-03-20'), aCheck('2027-03-20', { cycleDay: 20, phase: 'luteal' })]) {
      expect(cycleOfCheck(made, aHistory({ profile: corrected })).daysSinceStart + 1).toBe(day);
    }
  });

  test('is the stored one when the record carries no profile', () => {
    const stored = aCheck('2027-06-08', { cycleDay: 8, phase: 'follicular' });
    expect(cycleOfCheck(stored, aHistory())).toMatchObject({ cycleDay: 8, phase: 'follicular', start: '2027-06-01' });
    expect(cycleOfCheck(aCheck('2027-06-08'), aHistory())).toBeNull();
  });
});

test.each([
  ['two cycles are too few', [30, 30], null],
  ['three are enough', [30, 35, 31], 31],
  ['an even number rounds', [29, 30, 33, 34], 32],
  ['only the last six count', [40, 40, 40, 40, 24, 24, 25, 25, 26, 40], 25],
  ['a long gap is no cycle', [30, 60, 30], null],
  ['her own length is not offered', [27, 28, 29], null],
  ['it stays within the limits', [16, 17, 18], 21],
])('learned cycle length: %s', (_, lengths, learned) => {
  let start = profile.lastPeriodStart;
  const logs = lengths.flatMap((length) => logsFrom((start = addDaysTo(start, length)), 2, { flow: 'light' }));
  expect(learnedCycleLength(profile, logs)).toBe(learned);
  expect(learnedCycleLength({ ...profile, periodStatus: 'paused' }, logs)).toBeNull();
});
