import {
  baselineResetNeedsWarning,
  flagsClosedOn,
  standingOf,
  currentBaseline,
  educationTopics,
  nextDueDate,
  openFlags,
  readReport,
} from '..';
import { aCheck, aContact, aHistory, aLog, aProfile, logsFrom, noonOf, withCheck } from '../../../testing/builders';

const TODAY = '2027-06-30';
const PERIODS = ['03-01', '03-29', '04-26', '05-24', '06-21'].map((day) => aLog(`2027-${day}`, { flow: 'medium' }));

/** Checks by day of 2027, over 28-day cycles from 1 March. */
function story(checks, fields = {}) {
  const start = aHistory({ cycleLogs: PERIODS, ...fields });
  return Object.entries(checks).reduce((history, [day, answers]) => withCheck(history, `2027-${day}`, answers), start);
}

const report = (history, index = -1) =>
  readReport(history.checks.at(index), history, openFlags(history, null, TODAY), TODAY);
const resetTo = (history, index, day) => ({
  ...history,
  baselineResets: [
    ...history.baselineResets,
    { id: day, checkId: history.checks[index].id, createdAt: noonOf(`2027-${day}`) },
  ],
});

describe('a report', () => {
  test('of a first check has nothing to compare with', () => {
    expect(report(story({ '03-08': {} }))).toMatchObject({
      calm: true,
      baseline: null,
      changes: [],
      differentPhases: false,
    });
  });

  test('of a first check with severe pain is routine but not calm, and says it once', () => {
    expect(report(story({ '03-08': { left: { pain: 3 } } }))).toMatchObject({
      recommendation: 'routine',
      advisories: [{ code: 'severe_symptom', side: 'left', symptom: 'pain' }],
      openFlags: [],
      calm: false,
    });
  });

  test('shows every change, even of one step, and that the phases differ', () => {
    expect(report(story({ '03-08': { right: { pain: 1 } }, '04-20': { left: { tenderness: 1 } } }))).toMatchObject({
      changes: [
        { side: 'right', symptom: 'pain', from: 1, to: 0 },
        { side: 'left', symptom: 'tenderness', from: 0, to: 1 },
      ],
      cycle: { cycleDay: 23, phase: 'luteal' },
      baselineCycle: { cycleDay: 8, phase: 'follicular' },
      differentPhases: true,
    });
  });

  test('repeats an open flag and is not calm until she records a contact', () => {
    const history = story({ '03-08': { left: { newLump: true } }, '04-08': { earlier: 'gone' } });
    const { openFlags: open, calm, goneLesions } = report(history);
    expect([open.length, calm, goneLesions]).toEqual([2, false, history.checks[0].lesions]);
    expect(report({ ...history, clinicianContacts: [aContact(TODAY, open)] }).calm).toBe(true);
  });

  test('is never softer than its record or than its own answers', () => {
    const shown = (fields) => report(aHistory({ checks: [aCheck('2027-03-08', fields)] }));
    expect(shown({ recommendation: 'monitor' })).toMatchObject({ recommendation: 'monitor', calm: false });
    expect(shown({ left: { discharge: true }, recommendation: 'routine', reasons: [] })).toMatchObject({
      recommendation: 'see_clinician',
      reasons: [{ code: 'discharge', side: 'left' }],
    });
  });

  test('works out the baseline and reasons that a bare record lacks', () => {
    const checks = [aCheck('2027-03-08'), aCheck('2027-04-08', { left: { tenderness: 2 } })];
    const { baseline, recommendation } = report(resetTo(aHistory({ checks }), 1, '04-09'));
    expect([baseline.id, recommendation]).toEqual([checks[0].id, 'monitor']);
  });

  test('works without periods', () => {
    const profile = aProfile({ periodStatus: 'menopause', periodStatusSince: '2025-01-01', lastPeriodStart: null });
    const tender = { both: { tenderness: 1 } };
    const history = story({ '03-20': tender, '04-20': tender }, { profile, cycleLogs: [] });
    expect(report(history)).toMatchObject({ calm: true, cycle: null, hints: [], advisories: [] });
  });

  test('covers the day logs since the previous check', () => {
    const cycleLogs = [
      aLog('2027-03-02', { flow: 'heavy' }),
      ...logsFrom('2027-03-20', 25, { symptoms: ['breast_pain'] }),
    ];
    const history = story({ '03-08': {}, '04-08': {}, '05-08': {}, '05-20': {} }, { cycleLogs });
    const codes = (index) => report(history, index).advisories.map((advisory) => advisory.code);
    expect([0, 1, 2, 3].map(codes)).toEqual([['heavy_flow'], ['lasting_pain'], ['lasting_pain'], []]);
    expect([1, 3].map((index) => report(history, index).openFlags.length)).toEqual([0, 1]);
  });

  test('sums up 90 days of logs', () => {
    const pain = (first, days) => logsFrom(`2027-${first}`, days, { symptoms: ['breast_pain'] });
    const logs = [...pain('03-24', 3), ...pain('04-05', 1), ...pain('04-20', 2), ...pain('05-19', 3)];
    const cycleLogs = [...PERIODS, ...logs, aLog('2027-04-27', { flow: 'heavy' })];
    expect(report(story({ '05-30': {} }, { cycleLogs })).logSummary).toEqual({
      days: 90,
      breastPainDays: 9,
      lutealPainDays: 8,
      cyclesWithPain: 3,
      cycles: 3,
      heavyFlowDays: 1,
      longestPainRun: 3,
    });
  });
});

describe('the cyclical label', () => {
  const tender = { both: { tenderness: 1 } };

  test.each([
    ['confirmed by a check in another phase', { '03-22': tender, '04-05': {}, '04-20': tender }, ['likely']],
    ['not yet confirmed', { '03-22': tender, '04-20': tender }, ['unconfirmed']],
    ['below the baseline', { '03-22': { both: { tenderness: 2 } }, '04-20': tender }, ['unconfirmed']],
    ['above the baseline', { '03-08': {}, '04-20': tender }, ['recheck']],
    ['above it on one side', { '03-22': tender, '04-20': { ...tender, left: { tenderness: 2 } } }, ['recheck']],
    ['a first check', { '03-22': tender }, []],
    ['one side only', { '03-22': tender, '04-20': { left: { tenderness: 1 } } }, []],
    ['not luteal', { '03-22': tender, '04-05': tender }, []],
    ['seen in another phase', { '03-22': tender, '04-05': { left: { tenderness: 1 } }, '04-20': tender }, []],
    ['an estimated phase', { '03-22': tender, '08-10': tender }, []],
    ['pain', { '03-22': { both: { pain: 1 } }, '04-20': { both: { pain: 1 } } }, []],
  ])('%s', (_, checks, kinds) => {
    expect(report(story(checks)).hints).toEqual(kinds.map((kind) => ({ symptom: 'tenderness', kind })));
  });

  test('is confirmed or withdrawn by the check after her period', () => {
    const after = (answers) => report(story({ '03-22': tender, '04-20': tender, '05-03': answers }), 1).hints;
    expect([after({}), after(tender)]).toEqual([[{ symptom: 'tenderness', kind: 'likely' }], []]);
  });

  test.each([
    ['is given to a check begun and finished in one luteal phase', 2, '04-13', ['likely']],
    ['is kept from a check begun in another phase', 2, '04-12', []],
    ['is kept from a check begun in the cycle before', 2, '03-23', []],
    ['is not confirmed by a check begun in the luteal phase', 1, '03-27', ['unconfirmed']],
    ['is withdrawn by a luteal check that was begun earlier and shows it', 0, '03-08', []],
  ])('%s', (_, index, begun, kinds) => {
    const history = story({ '03-22': tender, '04-05': {}, '04-20': tender });
    const checks = history.checks.with(index, { ...history.checks[index], startedAt: noonOf(`2027-${begun}`) });
    expect(report({ ...history, checks }).hints.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('is kept from a check left overnight as the luteal phase began', () => {
    const history = story({ '03-22': tender, '04-05': {}, '04-13': tender });
    const hintsIfBegun = (begun) => {
      const [startedAt, completedAt] = [begun, '2027-04-13T08:00'].map((time) => new Date(time).toISOString());
      return report({ ...history, checks: history.checks.with(2, { ...history.checks[2], startedAt, completedAt }) })
        .hints;
    };
    expect([hintsIfBegun('2027-04-13T07:00').length, hintsIfBegun('2027-04-12T21:00').length]).toEqual([1, 0]);
  });

  test('looks back 12 months and no further', () => {
    const old = (date) => aCheck(date, { ...tender, cycleDay: 8, phase: 'follicular' });
    const hints = (date) => report(story({ '04-20': tender }, { checks: [old(date)] })).hints;
    expect([hints('2026-04-19').length, hints('2026-04-20').length]).toEqual([1, 0]);
  });

  test('softens nothing', () => {
    const { hints, recommendation } = report(
      story({ '03-22': tender, '04-20': { ...tender, left: { newLump: true } } }),
    );
    expect([hints.length, recommendation]).toEqual([1, 'see_clinician']);
  });
});

describe('the baseline', () => {
  const history = story({ '03-08': {}, '04-08': { left: { pain: 2 } }, '05-08': { left: { pain: 1 } } });

  test('is the earliest check until the latest reset names another', () => {
    expect(currentBaseline(aHistory())).toBeNull();
    expect(currentBaseline(history)).toBe(history.checks[0]);
    expect(currentBaseline(resetTo(resetTo(history, 1, '06-02'), 2, '06-01'))).toBe(history.checks[1]);
  });

  test('ignores a reset whose check has not synced yet', () => {
    const baselineResets = [{ id: 'r', checkId: 'absent', createdAt: noonOf(TODAY) }];
    expect(currentBaseline({ ...history, baselineResets })).toBe(history.checks[0]);
  });

  test('is reset without changing an old report or restarting the pain rule', () => {
    const reset = resetTo(history, 1, '06-01');
    expect([0, 1, 2].map((index) => report(reset, index))).toEqual([0, 1, 2].map((index) => report(history, index)));
    const painful = resetTo(story({ '03-08': {}, '04-08': { left: { pain: 2 } } }), 1, '04-09');
    expect(report(withCheck(painful, '2027-05-08', { left: { pain: 2 } })).reasons).toEqual([
      { code: 'repeated_pain', side: 'left' },
    ]);
  });

  test.each([
    [{ both: { tenderness: 1 } }, false],
    [{ left: { tenderness: 2 } }, true],
    [{ left: { skinChange: true } }, true],
    [{ left: { textureNote: 'Ropey' } }, true],
  ])('warns before a reset to %j: %p', (answers, warns) => {
    const tried = story({ '03-08': { both: { tenderness: 1 } }, '04-08': answers });
    expect(baselineResetNeedsWarning(tried.checks[1], tried)).toBe(warns);
  });
});

test.each([
  ['now, before the first check', [], '2027-12-20'],
  ['overdue this month', ['2027-09-10'], '2027-12-05'],
  ['next month once this one is done', ['2027-12-01'], '2028-01-05'],
  ['past every month that has a check', ['2027-12-01', '2028-01-01'], '2028-02-05'],
])('the next check is due %s', (_, dates, due) => {
  const history = aHistory({ profile: aProfile({ reminderDay: 5 }), checks: dates.map((date) => aCheck(date)) });
  expect(nextDueDate(history, '2027-12-20')).toBe(due);
});

test('education topics run from her findings to her profile', () => {
  expect(educationTopics(story({}), TODAY)).toEqual(['periods', 'everyone']);
  const profile = aProfile({
    birthYear: 1987,
    familyHistory: true,
    leftSideState: 'flat',
    periodStatus: 'paused',
    pauseReason: 'pregnancy',
  });
  const cycleLogs = [aLog('2027-06-01', { flow: 'heavy', symptoms: ['breast_pain'] })];
  expect(educationTopics(story({ '03-08': { right: { newLump: true } } }, { profile, cycleLogs }), TODAY)).toEqual([
    'lump',
    'heavy_flow',
    'breast_pain',
    'pregnancy',
    'surgery',
    'family_history',
    'screening_age',
    'everyone',
  ]);
});

describe('a check’s standing', () => {
  const standing = (history, index = -1) =>
    standingOf(history.checks.at(index), history, openFlags(history, null, TODAY));

  test.each([
    [{}, 'calm'],
    [{ left: { tenderness: 2 } }, 'monitor'],
    [{ left: { tenderness: 3 } }, 'book'],
    [{ left: { tenderness: 3, discharge: true } }, 'see_clinician'],
    [{ left: { hotOrFever: true, discharge: true } }, 'urgent'],
  ])('after %j is %s', (answers, expected) => {
    const history = story({ '03-08': {}, '04-08': answers });
    expect(standing(history)).toBe(expected);
    expect(report(history).calm).toBe(expected === 'calm');
  });

  test('is not calm beside an open flag, or beside pain that her logs show', () => {
    expect(standing(story({ '03-08': { left: { discharge: true } }, '04-08': {} }))).toBe('flag_open');
    const cycleLogs = logsFrom('2027-03-20', 14, { symptoms: ['breast_pain'] });
    expect(standing(story({ '03-08': {}, '04-08': {} }, { cycleLogs }))).toBe('book');
  });
});

describe('a clinician contact', () => {
  const history = story({ '03-08': { left: { discharge: true } }, '04-08': { both: { skinChange: true } } });
  const flags = openFlags(history, null, TODAY);
  const after = (closed) => ({ ...history, clinicianContacts: [aContact('2027-04-10', closed)] });

  test('closes only what she had found by its date', () => {
    expect(flagsClosedOn('2027-03-07', flags, TODAY)).toEqual([]);
    expect(flagsClosedOn('2027-03-08', flags, TODAY).map((flag) => flag.finding.code)).toEqual(['discharge']);
    expect(flagsClosedOn('2027-04-08', flags, TODAY)).toEqual(flags);
  });

  test('made today closes a flag that travel has dated tomorrow', () => {
    expect(flagsClosedOn('2027-04-07', flags, '2027-04-07')).toEqual(flags);
  });

  test('shows on a report once all of that report’s flags are closed', () => {
    expect(report(after(flags.slice(0, 1))).contactDate).toBeNull();
    expect(report(after(flags.slice(0, 2))).contactDate).toBe('2027-04-10');
    expect(report(after(flags.slice(0, 2)), 0).contactDate).toBeNull();
  });
});
