import { cyclePatterns, openFollowUp, readConcerns, reportedPatterns } from '..';
import { aCheck, aHistory, aLog, aProfile, nextId, noonOf, withCheck } from '../../../testing/builders';
import { periodsFrom } from '../../../testing/stories';

const tender = { both: { tenderness: 1 } };
const raised = { both: { tenderness: 2 } };
const PAIN = 'pain';

/** By day of 2027: a check's answers, logged pain, or an answer to "Has it settled?". Periods come every 28 days from 1 March. */
function story(days, { periods = 9, ...fields } = {}) {
  let history = aHistory({ cycleLogs: periodsFrom('2027-03-01', periods), ...fields });
  for (const [day, said] of Object.entries(days)) {
    const date = `2027-${day}`;
    if (said === PAIN) {
      const cycleLogs = [...history.cycleLogs, aLog(date, { symptoms: ['breast_pain'] })];
      history = { ...history, cycleLogs: cycleLogs.sort((a, b) => a.date.localeCompare(b.date)) };
    } else if (typeof said === 'string') {
      const { checkId, symptoms } = openFollowUp(history, date);
      const followUp = { id: nextId(), date, createdAt: noonOf(date), checkId, symptoms, answer: said };
      history = { ...history, followUps: [...history.followUps, followUp] };
    } else history = withCheck(history, date, said);
  }
  return history;
}

const twice = { '03-22': tender, '04-05': {}, '04-20': tender, '05-03': {} };

test.each([
  ['nothing reported', { '03-22': {} }, null],
  ['once', { '03-22': tender, '04-05': {} }, 'too_early'],
  ['twice, in checks', twice, 'follows_cycle'],
  [
    'twice, in logs and follow-ups',
    { '03-22': PAIN, '04-03': 'gone', '04-20': PAIN, '05-01': 'usual' },
    'follows_cycle',
  ],
  ['with no word on what became of it', { '03-22': tender, '04-20': tender, '05-18': tender }, 'too_early'],
  [
    'absent only on a day that counts for nothing',
    { '03-22': tender, '04-05': {}, '04-20': tender, '05-08': {} },
    'too_early',
  ],
  ['absent only after a later period', { '03-22': tender, '04-05': {}, '04-20': tender, '05-31': {} }, 'too_early'],
  ['on a day that counts for nothing', { ...twice, '05-08': PAIN }, 'follows_cycle'],
  ['logged after a period', { ...twice, '05-04': PAIN }, 'other_times_too'],
  ['still there after a period', { '03-22': tender, '04-03': 'still_there' }, 'other_times_too'],
  ['on one side, whatever else', { ...twice, '05-04': { left: { pain: 1 } } }, 'one_sided'],
  [
    'tender on one side and painful on the other',
    { '03-22': { left: { pain: 1 }, right: { tenderness: 1 } } },
    'too_early',
  ],
])('soreness %s', (_, days, pattern) => {
  expect(cyclePatterns(story(days), '2027-06-10')).toEqual(pattern ? [{ symptom: 'soreness', pattern }] : []);
});

test('each symptom has its own pattern, from records with no optional field, over six cycles', () => {
  const checks = [aCheck('2027-03-22', { ...tender, left: { swelling: 1 } })];
  const history = story({}, { checks });
  expect(cyclePatterns(history, '2027-08-15')).toEqual([
    { symptom: 'soreness', pattern: 'too_early' },
    { symptom: 'swelling', pattern: 'one_sided' },
  ]);
  expect(cyclePatterns(history, '2027-08-16')).toEqual([]);
  expect(cyclePatterns(history, '2027-03-21')).toEqual([]);
});

const tells = (day, ifItReturns) => ({ tells: { date: `2027-${day}`, ifItReturns } });

test.each([
  ['the day that would tell', { '03-22': tender }, { isNews: true, ...tells('04-03', false) }],
  ['that day, for pain logged before the check', { '03-22': PAIN, '03-30': {} }, tells('04-03', false)],
  ['that it must first return', { '03-22': tender, '04-05': {} }, { isNews: false, ...tells('05-01', true) }],
  ['the dates of a pattern that a quiet check decides', twice, { isNews: true, dates: ['2027-03-29', '2027-04-26'] }],
  ['no news in the next quiet check', { ...twice, '05-18': PAIN, '06-01': {} }, { isNews: false }],
  ['the pattern whenever the check shows the symptom', { ...twice, '05-18': tender }, { isNews: true }],
])('a report gives %s', (_, days, expected) => {
  const history = story(days);
  const check = history.checks.at(-1);
  expect(reportedPatterns(check, history, check.localDate)).toMatchObject([expected]);
});

describe('"Has it settled?"', () => {
  const monitor = { '03-08': {}, '03-22': raised };
  const longPeriod = ['03-29', '04-01', '04-03', '04-04'].map((day) => aLog(`2027-${day}`, { flow: 'light' }));
  const menopause = aProfile({ periodStatus: 'menopause', periodStatusSince: '2025-01-01' });

  test.each([
    ['waits for the expected period', { '03-22': tender }, {}, '03-25', ['04-03', 'early']],
    ['asks on the first day after it', { '03-22': tender }, {}, '04-03', ['04-03', 'due']],
    ['asks about logged pain too', { '03-22': PAIN }, {}, '04-03', ['04-03', 'due']],
    ['waits while she bleeds', { '03-22': tender }, { cycleLogs: longPeriod }, '04-04', ['04-05', 'early']],
    ['looks back once those days have passed', monitor, {}, '04-20', ['04-03', 'missed']],
    ['waits for a late period', monitor, { periods: 1 }, '04-03', ['04-08', 'no_period']],
    ['stops waiting for one after 45 days', monitor, { periods: 1 }, '04-16', ['04-05', 'due']],
    [
      'asks after 14 days when it was not before a period',
      { '03-08': {}, '04-05': raised },
      {},
      '04-19',
      ['04-19', 'due'],
    ],
    ['asks after 14 days without periods', monitor, { profile: menopause, periods: 0 }, '04-04', ['04-05', 'early']],
    ['is not asked twice', { ...monitor, '04-03': 'gone' }, {}, '04-04', null],
    ['is answered by a check after her period', { '03-22': tender, '04-05': {} }, {}, '04-06', null],
    ['is not asked once the pattern is known', { ...twice, '05-18': tender }, {}, '05-30', null],
    ['is not asked about mild soreness on one side', { '03-22': { left: { pain: 1 } } }, {}, '04-03', null],
  ])('%s', (_, days, fields, today, expected) => {
    const open = openFollowUp(story(days, fields), `2027-${today}`);
    expect(open && [open.askOn.slice(5), open.stage]).toEqual(expected);
  });

  test('asks about mild swelling after raised tenderness, and that answer says nothing of the tenderness', () => {
    const days = { '03-08': {}, '03-22': { both: { tenderness: 2, swelling: 1 } }, '04-03': 'gone' };
    expect(openFollowUp(story(days), '2027-04-03')).toMatchObject({ symptoms: ['swelling'], stage: 'due' });
    const answered = story({ ...days, '04-04': 'still_there' });
    expect([readConcerns(answered, '2027-04-04'), openFollowUp(answered, '2027-04-04')]).toEqual([[], null]);
  });

  test.each([
    ['still there after monitor', { ...monitor, '04-03': 'still_there' }, true],
    ['still there after mild soreness', { '03-22': tender, '04-03': 'still_there' }, false],
    ['monitor twice', { ...monitor, '04-20': raised }, true],
    ['monitor twice, gone in between', { ...monitor, '04-03': 'gone', '04-20': raised }, false],
    ['monitor twice, back to usual in between', { ...monitor, '04-03': 'usual', '04-20': raised }, false],
  ])('%s calls for an appointment: %s', (_, days, books) => {
    expect(readConcerns(story(days), '2027-04-21').some(({ state }) => state === 'act')).toBe(books);
  });
});
