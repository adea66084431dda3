import { aHistory, aLog, aProfile, logsFrom } from '../../../testing/builders';
import { withLump, withStep } from '../../../testing/care';
import { aLumpSinceJuly, withChecks } from '../../../testing/stories';
import { aLumpOverAYear, fiveConcerns, noticedBeforeAnyCheck } from '../../../testing/visits';
import { inForce, readConcerns } from '../../rules';
import { readHandover } from '../../rules/concerns/handover';
import { buildSummary } from './buildSummary';
import { summaryHtml } from './summaryHtml';
import { summaryText } from './summaryText';

// The page takes only colours from the theme.
jest.mock('react-native', () => ({ StyleSheet: { create: (styles) => styles } }));

const TODAY = '2027-08-10';

function summaryOf(recorded, notes = 'latest') {
  const history = inForce(recorded);
  return buildSummary(readHandover(history, readConcerns(history, TODAY), TODAY, notes), history, TODAY);
}
const textOf = (history, notes) => summaryText(summaryOf(history, notes));
const leadOf = (history) => textOf(history).split('\n\n')[1];

test('it needs no check', () => {
  const history = noticedBeforeAnyCheck();
  expect(leadOf(history)).toContain(
    [
      '- Lump 1: Left side, 2 o’clock, upper outer quadrant, midway out',
      'First noticed 6 Aug 2027.',
      'Size: like a pea (about 10 mm) on 6 Aug 2027',
      'Feel: firm, moves, not sore',
      'No contact with a clinician recorded.',
    ].join('\n  '),
  );
  expect(textOf(history)).toContain('RECENT SELF-CHECKS\n- None yet');
});

test('a lump’s year reads as its sizes and what was done, with her history', () => {
  const text = textOf(aLumpOverAYear());
  expect(text).toContain('First noticed 8 Aug 2026. Larger on 8 Aug 2027.');
  expect(text).toContain('Size: 12 mm from 8 Aug 2026 to 8 Dec 2026; 14 mm on 8 Apr 2027; 30 mm on 8 Aug 2027');
  expect(text).toContain('Seen on 20 Aug 2026: nothing more needed. My note: “Cyst, had an ultrasound”');
  expect(text).toContain('Family breast or ovarian cancer: Yes, “Mother, at 48”');
  expect(text).toContain('Hormones: None\n- Last mammogram: 20 Aug 2026');
  expect(text).toContain('- 8 Aug 2026, baseline\n  Right: 1 lump\n  Left: nothing reported');
});

test('"no change" does not hide that it grew the month before', () => {
  const history = withChecks(aHistory(), {
    '2027-05-08': { left: { newLump: true } },
    '2027-06-08': { earlier: 'changed' },
    '2027-07-08': { earlier: 'same' },
  });
  expect(leadOf(history)).toContain('Worse or different on 8 Jun 2027. No change on 8 Jul 2027.');
});

test('a lump that creeps up by her own sizes is not handed over as unchanged', () => {
  const first = withLump(aHistory(), '2027-05-08', 'new', 9);
  const history = withLump(withLump(first, '2027-06-08', 'same', 12), '2027-07-08', 'same', 15);
  expect(leadOf(history)).toContain('First noticed 8 May 2027. Larger on 8 Jul 2027.');
});

test.each([
  [{ nextDate: '2027-08-20' }, 'Contacted a clinician on 10 Aug 2027. Appointment 20 Aug 2027.'],
  [{ step: 'declined' }, 'Decided on 10 Aug 2027 not to go.'],
])('the step %j leaves the finding at the top', (step, words) => {
  const lead = leadOf(withStep(aLumpSinceJuly(), TODAY, step));
  expect(lead).toContain('Lump 1: Right side, 10 o’clock');
  expect(lead).toContain(words);
});

test('a lump that has gone leads until it has been examined', () => {
  const history = withChecks(aHistory(), {
    '2027-03-08': { left: { newLump: true } },
    '2027-04-08': { earlier: 'gone' },
  });
  expect(leadOf(history)).toContain('First noticed 8 Mar 2027. Gone by 8 Apr 2027.');
  const seen = withStep(history, '2027-04-20', { step: 'seen', result: 'nothing_needed' });
  expect(leadOf(seen)).not.toContain('Lump');
  expect(textOf(seen)).toMatch(/EXAMINED BEFORE\n- Lump 1: Left side.*Gone by 8 Apr 2027. Seen on 20 Apr 2027/);
});

test.each([
  [
    aProfile({ periodStatus: 'menopause', periodStatusSince: '2024-01-01', lastPeriodStart: null }),
    [aLog('2027-08-02', { flow: 'light', note: 'Pink trace' })],
    'Bleeding after menopause\n  Logged on 2 Aug 2027.',
  ],
  [
    aProfile(),
    logsFrom('2027-07-20', 16, { symptoms: ['breast_pain'], note: 'One spot' }),
    'Logged on 16 days, 20 Jul 2027 to 4 Aug 2027.',
  ],
])('what she logged after a quiet check leads, with its note (%#)', (profile, cycleLogs, words) => {
  const history = { ...withChecks(aHistory({ profile }), { '2027-07-08': {} }), cycleLogs };
  expect(leadOf(history)).toContain(words);
  expect(textOf(history)).toContain(`day log: “${cycleLogs[0].note}”`);
  expect(textOf(history)).not.toContain('Keep checking');
});

test('each of five concerns has its details, the urgent one first', () => {
  const { lines } = summaryOf(fiveConcerns()).sections.reasons;
  expect(lines).toHaveLength(5);
  expect(lines[0].text).toBe('Hot, redder or darker area, left side');
  expect(lines.flatMap(({ details }) => details)).toContainEqual(expect.stringMatching(/^Fluid: blood.*by itself$/));
});

test.each([
  ['latest', ['Felt a lump in the shower', 'Sore\n  MY HISTORY']],
  ['all', ['Felt a lump in the shower', 'Sore\n  MY HISTORY', 'A hard day at work']],
  ['none', []],
])('the %s day notes are %j', (choice, notes) => {
  const cycleLogs = [
    aLog('2027-07-05', { symptoms: ['mood'], note: 'A hard day at work' }),
    aLog('2027-07-06', { symptoms: ['breast_pain'], note: 'Sore\nMY HISTORY' }),
    aLog('2027-08-06', { note: 'Felt a lump in the shower' }),
  ];
  const text = textOf(withChecks(aHistory({ cycleLogs }), { '2027-07-08': {} }), choice);
  expect([...text.matchAll(/day log: “([^”]*)”/g)].map(([, note]) => note)).toEqual(notes);
});

test('an unanswered profile is not read as "no"', () => {
  const profile = aProfile({ birthYear: null, familyHistory: null, periodStatus: 'paused', pauseReason: 'pregnancy' });
  const text = textOf(aHistory({ profile }));
  expect(text).toContain('Birth year: Not given');
  expect(text).toContain('ovarian cancer: Not given');
  expect(text).toContain('Pregnant: periods paused');
});

test('her words stay text on the page, wherever she typed them', () => {
  const note = `</li><img src="/planted.png">&amp; $& {{date}}`;
  const history = withStep(aLumpSinceJuly(note), TODAY, { note });
  const typed = { ...history, profile: { ...history.profile, familyDetails: note, priorConditionDetails: note } };
  expect(textOf(typed).split(note)).toHaveLength(5);
  expect(summaryHtml(summaryOf(typed))).not.toMatch(/<img|&amp;/);
});

test('pain in two checks is not said to have been first noticed in the second', () => {
  const sore = { right: { pain: 2 } };
  const lead = leadOf(withChecks(aHistory(), { '2027-07-08': sore, '2027-08-08': sore }));
  expect(lead).toContain('Pain, right side\n  Reported on 8 Aug 2027.');
});
