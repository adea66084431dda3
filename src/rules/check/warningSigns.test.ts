import { completeDraft, concernsOfDraft, readConcerns, SCALES, SIDES, SIGNS, verdictOf } from '..';
import { aCheck, aCompletedCheck, aDraft, aHistory, noonOf, withCheck } from '../../../testing/builders';

const TODAY = '2027-03-20';

const everyCombination = (choices) =>
  Object.entries(choices).reduce(
    (combinations, [question, answers]) =>
      combinations.flatMap((combination) => answers.map((answer) => ({ ...combination, [question]: answer }))),
    [{}],
  );

const EVERY_SET_OF_SIGNS = SIGNS.reduce((sets, sign) => sets.flatMap((set) => [set, [...set, sign]]), [[]]);
const SCALE_ANSWERS = { tenderness: SCALES, swelling: SCALES, pain: SCALES };
const EVERY_ANSWER = everyCombination({ signs: EVERY_SET_OF_SIGNS, ...SCALE_ANSWERS });
const SIGNS_ALONE = EVERY_ANSWER.filter(({ tenderness, swelling, pain }) => tenderness + swelling + pain === 0);
const ONE_SIGN_AT_MOST = [
  ...EVERY_ANSWER.filter(({ signs }) => signs.length <= 1),
  ...everyCombination({ signs: [[], ['lump']], lesionsReported: [1, 2, 3, 4, 5] }),
];

const all = (level) => ({ both: { tenderness: level, swelling: level, pain: level } });

/** The warning signs that the check asks about, stated apart from the rules under test. */
function warningLevel({ signs, tenderness, swelling, pain, lesionsReported }, [baseline = 0, previous = baseline]) {
  if (signs.includes('heat') || signs.includes('fever')) return 'urgent';
  const warnings = [
    signs.length > 0 || lesionsReported > 0,
    swelling >= 2 || swelling > baseline,
    pain >= 2 && previous >= 2,
    [tenderness, swelling, pain].includes(3),
  ];
  return warnings.some(Boolean) ? 'book' : null;
}

const ADVICE = { urgent: ['urgent'], book: ['see_clinician', 'book'] };

function faultsOf(check, past, level, named = []) {
  const history = { ...past, checks: [...past.checks, check] };
  const raised = readConcerns(history, TODAY).filter(
    ({ state, latest }) => state === 'act' && latest.recordId === check.id,
  );
  return [
    !ADVICE[level].includes(verdictOf(check, history).standing) && 'no advice in the report',
    raised[0]?.level !== level && 'no banner at its level',
    !named.every((sign) => raised.some(({ kind }) => kind === sign)) && 'a sign is not followed',
  ].filter(Boolean);
}

test('every set of signs with every reading of the scales has its advice from the answers alone', () => {
  const history = aHistory();
  const failures = EVERY_SET_OF_SIGNS.flatMap((signs) => {
    const saved = aCompletedCheck(TODAY, { right: { signs } });
    const [right, left] = saved.findings;
    // What a check stores at completion can only make its verdict firmer, so none of that is given.
    const unjudged = { ...saved, recommendation: 'routine', reasons: [], advisories: [], concerns: [] };
    return everyCombination(SCALE_ANSWERS).flatMap((scales) => {
      const level = warningLevel({ signs, ...scales }, []);
      const { standing } = verdictOf({ ...unjudged, findings: [{ ...right, ...scales }, left] }, history);
      return level && !ADVICE[level].includes(standing) ? { signs, scales, standing } : [];
    });
  });
  expect(EVERY_SET_OF_SIGNS).toHaveLength(2 ** SIGNS.length);
  expect(failures.slice(0, 3)).toEqual([]);
});

// Baseline and previous check, as the level of every scale. A high baseline could hide a sign, most easily a lone one.
const PASTS = [[], [0], [1], [3], [0, 2], [3, 0]];

test.each(PASTS.map((levels, index) => [SIDES[index % 2], levels]))(
  'no warning sign on the %s gives a report without advice, after checks at levels %j',
  (side, levels) => {
    const past = levels.reduce(
      (history, level, month) => withCheck(history, `2027-0${month + 1}-08`, all(level)),
      aHistory(),
    );
    const tried = levels.length === 0 ? [...ONE_SIGN_AT_MOST, ...SIGNS_ALONE] : ONE_SIGN_AT_MOST;
    const warning = tried.filter((answers) => warningLevel(answers, levels));
    const failures = warning.flatMap((answers) => {
      const level = warningLevel(answers, levels);
      const draft = aDraft(TODAY, { [side]: answers }, past);
      const check = completeDraft(draft, past, noonOf(TODAY), TODAY);
      const faults = faultsOf(check, past, level, answers.signs);
      if (answers.signs.length <= 1) {
        // The same from a client that names no sign, sends no reasons and wrongly calls it routine.
        const bare = { ...check.findings[SIDES.indexOf(side)], signs: undefined };
        faults.push(...faultsOf(aCheck(TODAY, { [side]: bare, recommendation: 'routine' }), past, level));
        if (concernsOfDraft(draft, past).length === 0) faults.push('no advice in the draft');
      }
      return faults.length > 0 ? { answers, faults } : [];
    });
    expect(failures.slice(0, 3)).toEqual([]);
    expect(warning.length).toBeGreaterThan(tried.length - 30);
  },
);
