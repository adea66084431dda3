import { aHistory } from '../../../testing/builders';
import { withChecks } from '../../../testing/stories';
import { addDaysTo, ADVISORY_LEVELS, openFlags, readReport, REASON_CODES } from '../../rules';
import { changeSummary } from './changeSummary';
import { findingInWords, flagLines } from './findingWords';

const TODAY = '2030-06-01';
const flagsOf = (checks) => openFlags(withChecks(aHistory(), checks), null, TODAY);

function summaryOf(checks) {
  const history = withChecks(aHistory(), checks);
  return changeSummary(readReport(history.checks.at(-1), history, [], TODAY));
}

test('every finding has words of its own', () => {
  const codes = [...REASON_CODES, ...Object.keys(ADVISORY_LEVELS)];
  const words = codes.map((code) => findingInWords({ code, side: 'left', symptom: 'pain' }));
  expect(new Set(words).size).toBe(codes.length);
  for (const text of words) expect(text).toMatch(/^[A-Z][\w ,]+, left side$/);
});

test('three years of one lump make two lines', () => {
  const months = Array.from({ length: 36 }, (_, month) => [
    addDaysTo('2027-03-08', 30 * month),
    { right: { newLump: month === 0 } },
  ]);
  expect(flagLines(flagsOf(Object.fromEntries(months)))).toEqual([
    { text: 'Marked lump or spot, right side', when: '35 times since 7 Apr 2027' },
    { text: 'New lump or thickening, right side', when: '8 Mar 2027' },
  ]);
});

test('the two sides share a line only when they share their dates', () => {
  expect(flagLines(flagsOf({ '2027-03-08': { both: { discharge: true } } }))).toEqual([
    { text: 'Nipple discharge, both sides', when: '8 Mar 2027' },
  ]);
  const apart = flagsOf({ '2027-03-08': { left: { discharge: true } }, '2027-04-08': { right: { discharge: true } } });
  expect(flagLines(apart)).toHaveLength(2);
});

test.each([
  [{}, 'Tenderness, swelling and pain match your baseline.'],
  [{ both: { tenderness: 1 } }, 'Since your baseline: tenderness up from none to mild, both sides.'],
  [{ left: { skinChange: true } }, 'You reported: change in skin, nipple or shape, left side.'],
  [
    { right: { pain: 3 } },
    'You reported: severe pain, right side. Since your baseline: pain up from none to severe, right side.',
  ],
])('the change summary of %j', (answers, sentence) => {
  expect(summaryOf({ '2027-03-08': {}, '2027-04-08': answers })).toBe(sentence);
});
