import { cyclicalHints } from '..';
import { aCheck, aHistory, aLog, noonOf, withCheck } from '../../../testing/builders';

const flowOn = (...days) => days.map((day) => aLog(`2027-${day}`, { flow: 'medium' }));

/** Checks by day of 2027, over 28-day cycles from 1 March. */
function story(checks, fields = {}) {
  const start = aHistory({ cycleLogs: flowOn('03-01', '03-29', '04-26', '05-24', '06-21'), ...fields });
  return Object.entries(checks).reduce((history, [day, answers]) => withCheck(history, `2027-${day}`, answers), start);
}

const kindsOf = (history, index = -1) =>
  cyclicalHints(history.checks.at(index), history, '2027-08-31').map(({ kind }) => kind);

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
    [
      'seen in another phase',
      { '03-22': tender, '04-05': { left: { tenderness: 1 } }, '04-20': tender },
      ['other_phase'],
    ],
    ['a period that is late', { '03-22': tender, '07-21': tender }, ['unconfirmed']],
    ['an estimated phase', { '03-22': tender, '08-10': tender }, []],
    ['pain', { '03-22': { both: { pain: 1 } }, '04-20': { both: { pain: 1 } } }, []],
  ])('%s', (_, checks, kinds) => {
    expect(kindsOf(story(checks))).toEqual(kinds);
  });

  test('is confirmed or withdrawn by the check after her period', () => {
    const after = (answers) => kindsOf(story({ '03-22': tender, '04-20': tender, '05-03': answers }), 1);
    expect([after({}), after(tender)]).toEqual([['likely'], ['other_phase']]);
  });

  test('is withdrawn by her answer that it was still there after her period', () => {
    const answered = (answer, symptoms) => {
      const followUps = [{ id: 'f', date: '2027-05-01', createdAt: noonOf('2027-05-01'), answer, symptoms }];
      return kindsOf(story({ '03-22': tender, '04-20': tender }, { followUps }));
    };
    expect(answered('still_there', ['soreness'])).toEqual(['other_phase']);
    expect([answered('still_there', ['swelling']), answered('gone')]).toEqual([['unconfirmed'], ['unconfirmed']]);
  });

  test.each([
    ['is given to a check begun and finished in one luteal phase', 2, '04-13', ['likely']],
    ['is kept from a check begun in another phase', 2, '04-12', []],
    ['is kept from a check begun in the cycle before', 2, '03-23', []],
    ['is not confirmed by a check begun in the luteal phase', 1, '03-27', ['unconfirmed']],
    ['is withdrawn by a luteal check that was begun earlier and shows it', 0, '03-08', ['other_phase']],
  ])('%s', (_, index, begun, kinds) => {
    const history = story({ '03-22': tender, '04-05': {}, '04-20': tender });
    const checks = history.checks.with(index, { ...history.checks[index], startedAt: noonOf(`2027-${begun}`) });
    expect(kindsOf({ ...history, checks })).toEqual(kinds);
  });

  test('is kept from a check left overnight as the luteal phase began', () => {
    const history = story({ '03-22': tender, '04-05': {}, '04-13': tender });
    const hintsIfBegun = (begun) => {
      const [startedAt, completedAt] = [begun, '2027-04-13T08:00'].map((time) => new Date(time).toISOString());
      return kindsOf({ ...history, checks: history.checks.with(2, { ...history.checks[2], startedAt, completedAt }) });
    };
    expect([hintsIfBegun('2027-04-13T07:00').length, hintsIfBegun('2027-04-12T21:00').length]).toEqual([1, 0]);
  });

  test('counts the baseline however old it is, and other checks for 12 months', () => {
    const old = (date, cycleDay) => aCheck(date, { ...tender, cycleDay });
    const after = (...checks) => kindsOf(story({ '04-20': tender }, { checks }));
    expect(after(old('2025-01-10', 8))).toEqual(['other_phase']);
    expect(after(old('2025-01-10', 22), old('2026-04-19', 8))).toEqual(['unconfirmed']);
    expect(after(old('2025-01-10', 22), old('2026-04-20', 8))).toEqual(['other_phase']);
  });

  test('says so when a late period has moved the check out of the luteal phase', () => {
    const periodOn = (day) => kindsOf(story({ '03-22': tender, '04-20': tender }, { cycleLogs: flowOn('03-29', day) }));
    expect([periodOn('04-30'), periodOn('05-08')]).toEqual([['unconfirmed'], ['period_late']]);
  });
});
