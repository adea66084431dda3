import { advisoriesRaised, logAdvisories } from '..';
import { aHistory, aLog, aProfile, logsFrom } from '../../../testing/builders';

const pain = { symptoms: ['breast_pain'] };
const light = { flow: 'light' };
const menopause = { periodStatus: 'menopause', periodStatusSince: '2027-03-10' };

function advisories(cycleLogs, profile, today) {
  return logAdvisories(aHistory({ cycleLogs, profile: aProfile(profile) }), today).map(
    ({ code, date }) => `${code} ${date}`,
  );
}

test.each([
  ['13 days of pain', logsFrom('2027-03-01', 13, pain), {}, []],
  ['14 days of pain and more', logsFrom('2027-03-01', 20, pain), {}, ['lasting_pain 2027-03-14']],
  ['pain with a day off', [...logsFrom('2027-03-01', 10, pain), ...logsFrom('2027-03-12', 10, pain)], {}, []],
  ['heavy flow, once a period', logsFrom('2027-03-02', 3, { flow: 'heavy' }), {}, ['heavy_flow 2027-03-02']],
  ['spotting', [aLog('2027-03-15', { ...light, spotting: true })], {}, ['spotting 2027-03-15']],
  ['flow between periods', [aLog('2027-03-01', light), aLog('2027-03-12', light)], {}, ['spotting 2027-03-12']],
  ['a period of 7 days', logsFrom('2027-03-01', 7, light), {}, []],
  ['a period of 8 days', logsFrom('2027-03-01', 8, light), {}, ['long_period 2027-03-08']],
  ['5 days that begin after the stated start', logsFrom('2027-03-04', 5, light), {}, []],
  ['only the two ends of a period', [aLog('2027-03-01', light), aLog('2027-03-07', light)], {}, []],
  [
    'any bleeding in pregnancy, and not the period before it',
    [aLog('2027-03-01', light), aLog('2027-03-20', { ...light, spotting: true })],
    { periodStatus: 'paused', pauseReason: 'pregnancy', periodStatusSince: '2027-03-10' },
    ['bleeding_in_pregnancy 2027-03-20'],
  ],
  [
    'bleeding in a pregnancy that has ended, and not after it',
    [aLog('2027-03-12', light), aLog('2027-03-25', light)],
    {
      periodStatus: 'paused',
      pauseReason: 'breastfeeding',
      periodStatusSince: '2027-03-20',
      statusSpans: [{ date: '2027-03-10', periodStatus: 'paused', pauseReason: 'pregnancy' }],
    },
    ['bleeding_in_pregnancy 2027-03-12'],
  ],
  ['a period before menopause', logsFrom('2027-03-01', 5, light), menopause, []],
  [
    'bleeding from the day that menopause was set',
    logsFrom('2027-03-10', 2, light),
    menopause,
    ['bleeding_after_menopause 2027-03-10'],
  ],
  [
    'spotting after menopause',
    [aLog('2027-03-20', { ...light, spotting: true })],
    menopause,
    ['bleeding_after_menopause 2027-03-20', 'spotting 2027-03-20'],
  ],
  [
    'bleeding with menopause undated',
    [aLog('2027-02-01', light), aLog('2027-03-20', light)],
    { periodStatus: 'menopause' },
    ['bleeding_after_menopause 2027-03-20'],
  ],
])('%s', (_, logs, profile, expected) => {
  expect(advisories(logs, profile, '2027-03-31')).toEqual(expected);
});

test.each([
  ['89 days', [], {}, '2027-05-29', []],
  ['90 days', [], {}, '2027-05-30', ['missed_periods 2027-05-30']],
  ['still, later', [], {}, '2027-08-01', ['missed_periods 2027-05-30']],
  ['ended by a period', [aLog('2027-07-20', light)], {}, '2027-08-01', []],
  ['not while paused', [], { periodStatus: 'paused' }, '2027-08-01', []],
  ['counted from the end of a pause', [], { periodStatusSince: '2027-07-01' }, '2027-08-01', []],
  ['not before any period is known', [], { lastPeriodStart: null }, '2027-08-01', []],
])('no period logged: %s', (_, logs, profile, today, expected) => {
  expect(advisories(logs, profile, today)).toEqual(expected);
});

test('a second day of heavy bleeding repeats its advice only in pregnancy', () => {
  const raised = (fields) => {
    const [one, two] = [1, 2].map((days) =>
      aHistory({ profile: aProfile(fields), cycleLogs: logsFrom('2027-03-29', days, { flow: 'heavy' }) }),
    );
    return advisoriesRaised(one, two, '2027-03-30').map(({ code }) => code);
  };
  const pregnant = { periodStatus: 'paused', pauseReason: 'pregnancy', periodStatusSince: '2027-03-10' };
  expect([raised({}), raised(pregnant)]).toEqual([[], ['bleeding_in_pregnancy']]);
});
