import fc from 'fast-check';

import {
  addMonthsTo,
  awardKey,
  completedSections,
  currentStreak,
  DEFAULT_PROFILE,
  earningDays,
  examAward,
  ledgerBalance,
  missingProfileFields,
  quizAward,
  reckonChecks,
  scoreQuiz,
  sectionAwards,
  streakBonusesOwed,
} from '..';
import { aProfile } from '../../../testing/builders';

describe('the profile', () => {
  test('starts with nothing answered and no welcome bonus', () => {
    expect(missingProfileFields(DEFAULT_PROFILE)).toEqual([
      'birthYear',
      'lastPeriodStart',
      'familyHistory',
      'priorBreastCondition',
    ]);
    expect(sectionAwards(DEFAULT_PROFILE)).toEqual([]);
  });

  test('takes "no" as an answer, and needs both for the history section', () => {
    expect(missingProfileFields(aProfile())).toEqual([]);
    expect(completedSections(aProfile({ familyHistory: null }))).toEqual(['about', 'cycle']);
  });

  test.each(['paused', 'menopause'])('needs no cycle field when %s', (periodStatus) => {
    expect(missingProfileFields(aProfile({ periodStatus, lastPeriodStart: null }))).toEqual([]);
  });

  test('earns 10 for each section', () => {
    expect(sectionAwards(aProfile())).toEqual(
      ['about', 'cycle', 'history'].map((name) => ({ amount: 10, source: 'questionnaire', refId: `profile:${name}` })),
    );
  });
});

test('a check earns 50', () => {
  expect(examAward('id')).toEqual({ amount: 50, source: 'exam', refId: 'id' });
});

test('a quiz earns 5 for each correct answer, and no entry for none', () => {
  const quiz = { id: 'q', title: 'Signs', questions: [0, 2, 1].map((correctIndex) => ({ correctIndex })) };
  expect([[0, 2, 0], [0], [0, 2, 1, 1], []].map((answers) => scoreQuiz(quiz, answers))).toEqual([2, 1, 3, 0]);
  expect(quizAward(quiz, 2)).toEqual({ amount: 10, source: 'quiz', refId: 'q', title: 'Signs' });
  expect(quizAward(quiz, 0)).toBeNull();
});

test('an entry is known by source and refId, and the balance is the sum', () => {
  expect(awardKey(examAward('id'))).not.toBe(awardKey({ source: 'quiz', refId: 'id' }));
  expect(ledgerBalance([{ amount: 60 }, { amount: -50 }])).toBe(10);
});

test.each([
  ['no check', [], 0],
  ['a first check', ['03-02'], 1],
  ['two in one month', ['03-02', '03-09'], 1],
  ['three months in any order', ['03-02', '01-31', '02-01'], 3],
  ['this month still to do', ['01-31', '02-01'], 2],
  ['a skipped month', ['01-31'], 0],
  ['a check after the skipped month', ['01-31', '03-02'], 1],
  ['a check from a clock set ahead', ['02-01', '03-02', '04-20'], 2],
])('streak on 15 March: %s', (_, days, streak) => {
  const checks = days.map((day) => ({ localDate: `2027-${day}` }));
  expect(currentStreak(checks, '2027-03-15')).toBe(streak);
});

describe('which checks are paid', () => {
  const days = earningDays('2027-03-10T00:30:00.000Z', '2027-04-20');
  const on = (...dates) => dates.map((date, index) => ({ id: String(index), localDate: `2027-${date}` }));
  const outcomes = (checks, before = {}) => {
    const { due, unpaid } = reckonChecks(checks, days, before);
    return checks.map((check) => (due.includes(check) ? 'due' : unpaid.get(check.id)));
  };

  test('those from a day before the account to a day ahead of the server', () => {
    expect(outcomes(on('03-08', '03-09', '04-21', '04-22'))).toEqual(['before_account', 'due', 'due', 'dated_ahead']);
  });

  test('five in a calendar month', () => {
    const checks = on('03-08', '03-11', '03-11', '03-12', '03-13', '03-31', '03-31', '04-01');
    expect(outcomes(checks).slice(5)).toEqual(['due', 'check_limit', 'due']);
  });

  test('what was paid stays paid, and takes its place among the five', () => {
    const paidIds = new Set('123456');
    const checks = on('03-11', '03-01', '03-02', '03-13', '03-14', '03-15', '03-16');
    expect(outcomes(checks, { paidIds })).toEqual(['check_limit', ...Array(6)]);
  });

  test('no correction, which counts toward neither the five nor a streak', () => {
    const corrections = on('04-02').map((check) => ({ ...check, corrects: 'another' }));
    expect(reckonChecks(corrections, days, {})).toEqual(reckonChecks([], days, {}));
    expect(currentStreak(corrections, '2027-04-02')).toBe(0);
  });
});

describe('streak bonuses', () => {
  const months = (offsets) => offsets.map((offset) => addMonthsTo('2026-11', offset));

  test('come at every third month in a row, across a new year', () => {
    expect(streakBonusesOwed(months([0, 1, 1, 3]), [])).toEqual([]);
    expect(streakBonusesOwed(months([0, 1, 2, 3, 4, 5]), [])).toEqual([
      { amount: 30, source: 'streak', refId: 'streak:2027-01' },
      { amount: 30, source: 'streak', refId: 'streak:2027-04' },
    ]);
  });

  test('are not paid again when a late check shifts the run', () => {
    expect(streakBonusesOwed(months([0, 1, 2, 3]), ['streak:2027-02'])).toEqual([]);
    expect(streakBonusesOwed(months([0, 1, 2, 3, 4, 5]), ['streak:2027-02'])).toMatchObject([
      { refId: 'streak:2027-04' },
    ]);
  });

  test('total floor(n / 3) for each run, in any order of arrival', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 17 }), { maxLength: 60, size: 'max' }), (arrivals) => {
        const paid = [];
        arrivals.forEach((_, index) => {
          const arrived = arrivals.slice(0, index + 1);
          paid.push(...streakBonusesOwed(months(arrived), paid).map((award) => award.refId));
          const calendar = Array.from({ length: 18 }, (__, month) => (arrived.includes(month) ? 'x' : '-')).join('');
          expect(paid).toHaveLength(calendar.match(/xxx/g)?.length ?? 0);
        });
        expect(new Set(paid).size).toBe(paid.length);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
