import { aHistory, logsFrom, withCheck } from '../../../testing/builders';
import { withLump, withNoticed, withStep } from '../../../testing/care';
import { readConcerns, readReport } from '../../rules';
import { changeSummary } from '../home/changeSummary';
import { verdictInWords } from '../report/verdictWords';
import { adviceFor, statusOf } from './concernWords';

const TODAY = '2027-03-10';
const reportOf = (history) => readReport(history.checks.at(-1), history, readConcerns(history, TODAY));

const SEVERE = { left: { pain: 3 } };
const seen = (history) => withStep(history, '2027-02-16', { step: 'seen', result: 'nothing_needed' });
const painFor = (days) => ({ cycleLogs: logsFrom('2027-02-01', days, { symptoms: ['breast_pain'] }) });
const marked = withLump(aHistory(), '2027-02-08', 'new', 12);
const booked = withStep(marked, '2027-02-09', { nextDate: '2027-03-16' });
const examined = seen(marked);
const rash = withNoticed(aHistory(), '2027-02-08', 'left', ['rash']);
const rashAgain = (step) => withCheck(withStep(rash, '2027-02-09', step), '2027-03-08', { left: { signs: ['rash'] } });

test.each([
  ['First noticed 8 February', withLump(marked, '2027-03-08', 'same')],
  ['Gone on 8 March, but still to be mentioned', withLump(marked, '2027-03-08', 'gone')],
  ['Appointment on 16 March', booked],
  ['Examined on 16 February', examined],
  [
    'Larger than when it was examined on 16 February: about 30 mm, from about 12',
    withLump(examined, '2027-03-08', 'changed', 30),
  ],
  ['Larger or different since it was examined on 16 February', withLump(examined, '2027-03-08', 'changed')],
  ['No change. You are booked for 16 March', rashAgain({ nextDate: '2027-03-16' })],
  ['No change since it was examined on 9 February', rashAgain({ step: 'seen', result: 'nothing_needed' })],
  ['Still there, and your appointment of 1 March has passed', rashAgain({ nextDate: '2027-03-01' })],
  ['Severe on 8 March', withCheck(aHistory(), '2027-03-08', SEVERE)],
  [
    'Severe, in two checks in a row on 8 March. You were seen on 16 February',
    withCheck(seen(withCheck(aHistory(), '2027-02-08', SEVERE)), '2027-03-08', SEVERE),
  ],
  ['Still there since it was examined on 16 February', { ...seen(aHistory(painFor(14))), ...painFor(20) }],
  ['Logged from 20 December 2026', aHistory({ cycleLogs: logsFrom('2026-12-20', 14, { symptoms: ['breast_pain'] }) })],
])('a concern reads: %s', (words, history) => {
  expect(statusOf(readConcerns(history, TODAY)[0], TODAY)).toBe(words);
});

test('two urgent concerns each keep their own advice', () => {
  expect(adviceFor([{ kind: 'lump' }, { kind: 'heat' }, { kind: 'bleeding_in_pregnancy' }]).text).toMatch(
    /should not wait.*emergency/,
  );
});

test.each([
  ['Keep your appointment on Tuesday 16 March.', booked],
  ['Mention the lump at your next visit.', examined],
])('the report of a quiet lump says: %s', (nextStep, before) => {
  const history = withLump(before, '2027-03-08', 'same');
  expect(verdictInWords(reportOf(history), history, TODAY)).toMatchObject({
    nextStep,
    caution: expect.stringContaining('Go sooner'),
  });
});

test('a report keeps "today" for what is urgent', () => {
  const wordsFor = (signs) => {
    const history = withCheck(aHistory(), TODAY, { left: { signs } });
    return verdictInWords(reportOf(history), history, TODAY);
  };
  expect(wordsFor(['heat']).nextStep).toBe('Next step: call today, 10 March');
  expect(wordsFor(['rash'])).toMatchObject({
    title: 'Contact a clinician',
    nextStep: 'Next step: book an appointment as soon as you can',
    caution: 'Do not wait for your next check or mammogram.',
  });
});

const USUAL = 'Tenderness, swelling and pain match your baseline.';
test.each([
  [
    { earlier: 'gone', left: { textureNote: 'Ropey' } },
    `Gone: lump 1, right side. Note about texture, left side. ${USUAL}`,
  ],
  [{ left: { newLump: true } }, `New: lump 1, left side. No change: lump 1, right side. ${USUAL}`],
  [
    { both: { tenderness: 1 } },
    'No change: lump 1, right side. Since your baseline: tenderness up from none to mild, both sides.',
  ],
  [{ right: { pain: 3 } }, 'Severe: pain, right side. No change: lump 1, right side.'],
])('Home sums up %j', (answers, sentence) => {
  expect(changeSummary(reportOf(withCheck(examined, '2027-03-08', answers)), examined.profile)).toBe(sentence);
});
