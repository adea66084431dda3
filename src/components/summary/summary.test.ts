import { aHistory, aLog, aProfile } from '../../../testing/builders';
import { aLumpSinceJuly, withChecks } from '../../../testing/stories';
import { openFlags, readReport } from '../../rules';
import { buildSummary } from './buildSummary';
import { summaryText } from './summaryText';

const TODAY = '2027-08-10';

function textOf(history, index = -1) {
  const report = readReport(history.checks.at(index), history, openFlags(history, null, TODAY), TODAY);
  return summaryText(buildSummary(report, history, TODAY));
}

test('both sides stand beside the baseline', () => {
  expect(textOf(aLumpSinceJuly())).toContain('- Tenderness – Right: Mild (baseline none); Left: None (baseline mild)');
});

test('the summary of an old quiet check still names what is open, and that later checks exist', () => {
  const text = textOf(aLumpSinceJuly(), 1);
  expect(text).toContain('4 later checks are not included');
  expect(text).toContain('New lump or thickening, right side (8 Jul 2027)');
  expect(text).not.toContain('Keep checking monthly');
});

test('a day’s note is handed over only beside breast pain or unusual bleeding', () => {
  const cycleLogs = [
    aLog('2027-03-05', { symptoms: ['mood'], note: 'A hard day at work' }),
    aLog('2027-03-06', { symptoms: ['breast_pain'], note: 'Sore\nMY HISTORY' }),
  ];
  const text = textOf(withChecks(aHistory({ cycleLogs }), { '2027-03-08': {} }));
  expect(text).toContain('- Day log, 6 Mar 2027: “Sore\n  MY HISTORY”');
  expect(text).not.toContain('hard day');
});

test('an unanswered profile is not read as "no"', () => {
  const profile = aProfile({ birthYear: null, familyHistory: null, periodStatus: 'paused', pauseReason: 'pregnancy' });
  const text = textOf(withChecks(aHistory({ profile }), { '2027-03-08': {} }));
  expect(text).toContain('Birth year: Not given');
  expect(text).toContain('ovarian cancer: Not given');
  expect(text).toContain('Periods: Paused, pregnant');
  expect(text).toContain('No cycle day for this check');
});

test('a mark that she called gone is told as gone', () => {
  const history = withChecks(aHistory(), {
    '2027-03-08': { left: { newLump: true } },
    '2027-04-08': { earlier: 'gone' },
  });
  expect(textOf(history)).toMatch(/- Left side, 12 o’clock.* \(Gone\. First noticed 8 Mar 2027\)/);
});
