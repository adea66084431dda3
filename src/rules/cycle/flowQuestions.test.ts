import { aHistory, aLog, aProfile } from '../../../testing/builders';
import { flowQuestion, mayBeAfterMenopause, periodFaults, periodUnderWay } from '..';

test.each([
  [{ birthYear: null, lastPeriodStart: null }, true],
  [{ birthYear: 1960, lastPeriodStart: '2026-01-01' }, true],
  [{ birthYear: 1975, lastPeriodStart: '2027-02-01' }, false],
  [{ birthYear: 1975, lastPeriodStart: '2027-04-01' }, false],
  [{ birthYear: 1995, lastPeriodStart: null }, false],
  [{ birthYear: 1960, lastPeriodStart: null, periodStatus: 'paused' }, false],
] as const)('with %j, flow raises the question of menopause: %s', (fields, asked) => {
  expect(mayBeAfterMenopause('2027-03-20', aHistory({ profile: aProfile(fields) }))).toBe(asked);
});

const withFlow = (...days) => aHistory({ cycleLogs: days.map((day) => aLog(`2027-${day}`, { flow: 'medium' })) });

test.each([
  ['the stated start itself', [], '03-01', null],
  ['a day after it', [], '03-02', 'firstDay'],
  ['four days after it', [], '03-05', 'firstDay'],
  ['five days after it', [], '03-06', 'shortCycle'],
  ['a 20-day cycle', [], '03-21', 'shortCycle'],
  ['a 21-day cycle', [], '03-22', null],
  ['the other end of a period', ['03-01'], '03-07', null],
  ['perhaps the end of a long one', ['03-01'], '03-09', 'samePeriod'],
  ['too soon after a logged start to be one', ['03-01'], '03-12', null],
  ['the second day of a period', ['03-19'], '03-20', null],
  ['a day that is a start already', ['03-19'], '03-19', null],
  ['the first day, logged after the last', ['04-02'], '03-29', null],
  ['filled in ten days before a logged period', ['04-10'], '03-31', 'shortCycle'],
])('the question about flow on %s', (_, logged, day, about) => {
  expect(flowQuestion(`2027-${day}`, withFlow(...logged))?.about ?? null).toBe(about);
});

test.each([
  ['breastfeeding', [], '09-10', 'returned'],
  ['breastfeeding', ['09-08'], '09-10', null],
  ['breastfeeding', [], '03-29', null],
  ['pregnancy', [], '09-10', null],
])('paused for %s, with flow on %j, the question about %s is %s', (pauseReason, logged, day, about) => {
  const profile = aProfile({ periodStatus: 'paused', pauseReason, periodStatusSince: '2027-04-10' });
  expect(flowQuestion(`2027-${day}`, { ...withFlow(...logged), profile })?.about ?? null).toBe(about);
});

test.each([
  ['03-07', [], '2027-03-01'],
  ['03-08', [], null],
  ['03-08', ['03-01', '03-07'], '2027-03-01'],
])('on %s, with flow on %j, the period under way is %s', (day, logged, start) => {
  expect(periodUnderWay(withFlow(...logged), `2027-${day}`)).toBe(start);
});

test.each([
  ['2027-03-01', '2027-03-01', {}],
  ['', '', { first: 'no_date' }],
  ['1987-12-31', '1988-01-02', { first: 'before_birth' }],
  ['2027-03-18', '2027-03-21', { last: 'future_date' }],
  ['2027-03-05', '2027-03-01', { last: 'ends_before_start' }],
  ['2027-02-01', '2027-03-05', { last: 'range_too_long' }],
])('a period from %j to %j', (first, last, faults) => {
  expect(periodFaults(first, last, aProfile(), '2027-03-20')).toEqual(faults);
});
