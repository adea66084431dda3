import { draftFlags, completeDraft, openFlags, readReport, SCALES, SIDES } from '..';
import { aCheck, aDraft, aHistory, noonOf, withCheck } from '../../../testing/builders';

const TODAY = '2027-03-20';
const YES_NO = [false, true];

const EVERY_ANSWER = Object.entries({
  tenderness: SCALES,
  swelling: SCALES,
  pain: SCALES,
  discharge: YES_NO,
  skinChange: YES_NO,
  newLump: YES_NO,
  hotOrFever: YES_NO,
  lesionsReported: [0, 1, 2, 3, 4, 5],
}).reduce(
  (combinations, [question, answers]) =>
    combinations.flatMap((combination) => answers.map((answer) => ({ ...combination, [question]: answer }))),
  [{}],
);

const all = (level) => ({ both: { tenderness: level, swelling: level, pain: level } });

// Baseline and previous check, as the level of every scale. A high baseline is what could hide a sign.
const PASTS = [[], [0], [1], [3], [0, 2], [3, 0]];

/** The warning signs that the check asks about, stated apart from the rules under test. */
function warningLevel(answers, [baseline = 0, previous = baseline]) {
  if (answers.hotOrFever) return 'urgent';
  const signs = [
    answers.newLump || answers.lesionsReported > 0,
    answers.discharge,
    answers.skinChange,
    answers.swelling >= 2 || answers.swelling > baseline,
    answers.pain >= 2 && previous >= 2,
    [answers.tenderness, answers.swelling, answers.pain].includes(3),
  ];
  return signs.some(Boolean) ? 'book' : null;
}

function faultsOf(check, past, expected) {
  const history = { ...past, checks: [...past.checks, check] };
  const flags = openFlags(history, null, TODAY).filter((flag) => flag.checkId === check.id);
  // Without her open flags, so that the report must give the advice itself.
  const report = readReport(check, history, [], TODAY);
  const codes = report.advisories.map((advisory) => advisory.code);
  const advises =
    report.recommendation === 'see_clinician' ||
    ['hot_or_fever', 'severe_symptom', 'one_sided_swelling'].some((code) => codes.includes(code));
  return [
    !advises && 'no advice',
    report.calm && 'calm',
    flags[0]?.level !== expected && 'no flag at its level',
    expected === 'urgent' && codes[0] !== 'hot_or_fever' && 'urgent advice not first',
  ].filter(Boolean);
}

// The sides take turns, since each past runs through all 6,144 sets of answers.
test.each(PASTS.map((levels, index) => [SIDES[index % 2], levels]))(
  'no warning sign on the %s gives a report without advice, after checks at levels %j',
  (side, levels) => {
    const past = levels.reduce(
      (history, level, month) => withCheck(history, `2027-0${month + 1}-08`, all(level)),
      aHistory(),
    );
    const failures = [];
    let signs = 0;
    for (const answers of EVERY_ANSWER) {
      const expected = warningLevel(answers, levels);
      if (!expected) continue;
      signs++;
      const draft = aDraft(TODAY, { [side]: answers }, past);
      const faults = [
        ...faultsOf(completeDraft(draft, past, noonOf(TODAY), TODAY), past, expected),
        // The same answers from a client that sends no reasons and wrongly calls them routine.
        ...faultsOf(aCheck(TODAY, { [side]: answers, recommendation: 'routine' }), past, expected),
        ...(draftFlags(draft, past).length > 0 ? [] : ['no flag in the draft']),
      ];
      if (faults.length > 0) failures.push({ answers, faults });
    }
    expect(failures.slice(0, 3)).toEqual([]);
    expect(signs).toBeGreaterThan(6100);
  },
);
