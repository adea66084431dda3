import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { addDaysTo, addMonthsTo, dayNumber, daysBetween, isLocalDate, monthOf } from '.';

test.each(['2027-03-08', '2028-02-29', '2011-12-30'])('%s is a date', (text) => {
  expect(isLocalDate(text)).toBe(true);
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '2027-3-8',
  '0027-03-08',
  '2027-03-08T00:00',
  '',
  null,
])('%p is not a date', (text) => expect(isLocalDate(text)).toBe(false));

test('days and months carry over their ends', () => {
  expect(dayNumber('1970-01-02')).toBe(1);
  expect(addDaysTo('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-01-01', '2026-12-31')).toBe(-1);
  expect(monthOf('2027-01-31')).toBe('2027-01');
  expect([-13, -1, 0, 11, 12].map((months) => addMonthsTo('2027-01', months))).toEqual([
    '2025-12',
    '2026-12',
    '2027-01',
    '2027-12',
    '2028-01',
  ]);
});

test('adding days and counting them are inverses', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (days) => {
      const date = addDaysTo('2027-03-08', days);
      expect([isLocalDate(date), daysBetween('2027-03-08', date)]).toEqual([true, days]);
    }),
    { seed: 1 },
  );
});

// Jest cannot change its own zone, so each one gets a process.
const IN_ZONE = `
  const rules = require(${JSON.stringify(require.resolve('.'))});
  const profile = { cycleLength: 28, periodLength: 5, lastPeriodStart: '2027-01-01' };
  const year = Array.from({ length: 365 }, (_, day) => rules.addDaysTo('2027-01-01', day));
  const logs = [{ id: 'a', date: '2027-10-27', flow: 'light', symptoms: [], note: '' }];
  console.log(JSON.stringify({
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    year,
    cycleDays: year.map((date) => rules.cycleOn(date, profile, []).cycleDay),
    everyHourKeepsItsDay: year.every((date, day) =>
      [0, 1, 12, 23].every((hour) => rules.localDateOf(new Date(2027, 0, 1 + day, hour, 30)) === date)),
    eveningInLosAngeles: rules.localDateOf(new Date('2027-10-27T19:00:00-07:00')),
    loggedStart: rules.readCycle(logs[0].date, profile, logs).start,
    streak: rules.currentStreak([{ localDate: '2026-12-01' }, { localDate: '2027-01-31' }], '2027-02-02'),
  }));
`;

test.each([
  ['America/Los_Angeles', '2027-10-27'],
  ['America/Santiago', '2027-10-27'],
  ['Europe/London', '2027-10-28'],
  ['Pacific/Auckland', '2027-10-28'],
])('in %s no clock change moves a day', (zone, eveningInLosAngeles) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', IN_ZONE], {
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
  });
  const year = Array.from({ length: 365 }, (_, day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10));
  expect(JSON.parse(output)).toEqual({
    zone,
    year,
    cycleDays: year.map((_, day) => (day % 28) + 1),
    everyHourKeepsItsDay: true,
    eveningInLosAngeles,
    loggedStart: '2027-10-27',
    streak: 2,
  });
});
