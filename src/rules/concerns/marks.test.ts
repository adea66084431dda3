import { describeMark, earlierMarks, landmarkPoint, MAP_GEOMETRY, markHistory, pointAt, SIDES } from '..';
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
  expect(earlierMarks({ checks: [later, ...found.checks] })).toEqual(later.lesions);
});

test('a mark that continues itself does not hang', () => {
  const lesions = [aLesion('left', { id: 'a', continues: 'a' })];
  expect(markHistory(lesions[0], { checks: [aCheck('2027-01-08', { lesions })] })).toHaveLength(1);
});

test.each([
  ['right', 'outer'],
  ['left', 'inner'],
])('level with the nipple and left of it is nine o’clock, on her %s %s', (side, quadrant) => {
  const { x, y } = MAP_GEOMETRY[side].nipple;
  expect(describeMark({ side, x: x - 0.14, y })).toEqual({
    side,
    hour: 9,
    quadrant,
    distance: 'midway',
    landmark: null,
  });
});

test.each([
  [[12], 'upper', 'upper'],
  [[1, 2], 'upper_inner', 'upper_outer'],
  [[3], 'inner', 'outer'],
  [[4, 5], 'lower_inner', 'lower_outer'],
  [[6], 'lower', 'lower'],
  [[7, 8], 'lower_outer', 'lower_inner'],
  [[9], 'outer', 'inner'],
  [[10, 11], 'upper_outer', 'upper_inner'],
])('a mark placed by words at %j is described in the same words', (hours, right, left) => {
  for (const [side, quadrant] of Object.entries({ right, left })) {
    for (const hour of hours) {
      for (const distance of ['near_nipple', 'midway', 'near_edge']) {
        const position = describeMark({ side, ...pointAt(side, hour, distance) });
        expect(position).toEqual({ side, hour, quadrant, distance, landmark: null });
      }
    }
  }
});

test.each(['nipple', 'armpit', 'collarbone'])('a mark placed at the %s is described as there', (landmark) => {
  for (const side of SIDES) expect(describeMark({ side, ...landmarkPoint(side, landmark) }).landmark).toBe(landmark);
});
