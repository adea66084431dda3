import { earlierMarks, markHistory } from '..';
import { aCheck, aCompletedCheck, aDraft, aHistory, aLesion, withCheck } from '../../../testing/builders';

const found = withCheck(aHistory(), '2027-01-08', { right: { newLump: true } });
const merged = (...checks) => aHistory({ checks: [...found.checks, ...checks] });

test('a mark is followed from check to check until she calls it gone', () => {
  const history = withCheck(withCheck(found, '2027-02-08'), '2027-03-08', { earlier: 'changed' });
  const [first, second, third] = history.checks;
  const sightings = [
    { date: '2027-01-08', checkId: first.id, sizeMm: null },
    { date: '2027-02-08', checkId: second.id, sizeMm: null, outcome: 'same' },
    { date: '2027-03-08', checkId: third.id, sizeMm: null, outcome: 'changed' },
  ];
  expect(earlierMarks(history)).toMatchObject([{ id: third.lesions[0].id, firstNoticed: '2027-01-08' }]);
  expect(markHistory(second.lesions[0], history)).toEqual(sightings.slice(0, 2));
  expect(markHistory(aDraft('2027-04-08', {}, history).lesions[0], history)).toEqual(sightings);
  expect(markHistory(aLesion('left'), history)).toEqual([]);
  expect(earlierMarks(withCheck(history, '2027-04-08', { earlier: 'gone' }))).toEqual([]);
});

test('a mark without a first-noticed date takes the day of its check', () => {
  const checks = [aCheck('2027-01-08', { left: { lesionsReported: 1 } })];
  expect(earlierMarks({ checks })).toMatchObject([{ firstNoticed: '2027-01-08' }]);
});

describe('with two phones offline', () => {
  test('a later check that never saw a mark does not drop it', () => {
    expect(earlierMarks(merged(aCompletedCheck('2027-02-08')))).toEqual(found.checks[0].lesions);
  });

  test('a lump that both continued is asked about once, and one "gone" ends it', () => {
    const history = merged(aCompletedCheck('2027-02-08', {}, found), aCompletedCheck('2027-02-09', {}, found));
    expect(earlierMarks(history)).toEqual(history.checks[2].lesions);
    expect(markHistory(history.checks[2].lesions[0], history)).toHaveLength(3);
    expect(earlierMarks(withCheck(history, '2027-03-08', { earlier: 'gone' }))).toEqual([]);
  });

  test('"still there" on one outlives "gone" on the other', () => {
    const still = aCompletedCheck('2027-02-08', {}, found);
    expect(earlierMarks(merged(still, aCompletedCheck('2027-02-09', { earlier: 'gone' }, found)))).toEqual(
      still.lesions,
    );
  });
});

test('a clock set back does not double a lump', () => {
  const later = aCompletedCheck('2026-12-08', {}, found);
  expect(earlierMarks(aHistory({ checks: [later, ...found.checks] }))).toEqual(later.lesions);
});

test('a mark that continues itself does not hang', () => {
  const lesions = [aLesion('left', { id: 'a', continues: 'a' })];
  expect(markHistory(lesions[0], { checks: [aCheck('2027-01-08', { lesions })] })).toHaveLength(1);
});
