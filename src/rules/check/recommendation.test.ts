import { advisoryLevel, answerAdvisories, findingOf, reasonsFor, recommend } from '..';
import { aCheck } from '../../../testing/builders';

const check = (answers) => answers && aCheck('2027-03-08', answers);

test.each([
  ['nothing found', {}, {}, {}, 'routine'],
  ['a new lump', { left: { newLump: true } }, null, null, 'see_clinician'],
  ['discharge', { right: { discharge: true } }, {}, {}, 'see_clinician'],
  [
    'a skin change, though the baseline had it',
    { left: { skinChange: true } },
    { left: { skinChange: true } },
    null,
    'see_clinician',
  ],
  ['a lesion', { right: { lesionsReported: 1 } }, null, null, 'see_clinician'],
  ['pain twice on one side', { left: { pain: 2 } }, null, { left: { pain: 3 } }, 'see_clinician'],
  ['pain twice on both sides', { both: { pain: 2 } }, null, { both: { pain: 2 } }, 'see_clinician'],
  ['pain that changed sides', { left: { pain: 2 } }, null, { right: { pain: 2 } }, 'routine'],
  ['pain that was mild before', { left: { pain: 2 } }, null, { left: { pain: 1 } }, 'routine'],
  ['two steps above the baseline', { left: { tenderness: 3 } }, { left: { tenderness: 1 } }, null, 'monitor'],
  ['one step above', { left: { tenderness: 2 } }, { left: { tenderness: 1 } }, null, 'routine'],
  ['two steps above on its own side', { left: { swelling: 2 } }, { right: { swelling: 2 } }, null, 'monitor'],
  ['severe pain in a first check', { left: { pain: 3 } }, null, null, 'routine'],
])('recommendation: %s', (_, answers, baseline, previous, expected) => {
  expect(recommend(check(answers), check(baseline), check(previous))).toBe(expected);
});

test('every reason is listed with its side', () => {
  expect(
    reasonsFor(check({ right: { discharge: true }, left: { pain: 2 } }), check({}), check({ left: { pain: 2 } })),
  ).toEqual([
    { code: 'discharge', side: 'right' },
    { code: 'repeated_pain', side: 'left' },
    { code: 'above_baseline', side: 'left', symptom: 'pain' },
  ]);
});

const swelling = (right, left) => ({ right: { swelling: right }, left: { swelling: left } });
const sore = { left: { tenderness: 2 } };

test.each([
  ['mild symptoms', { both: { tenderness: 1, swelling: 1, pain: 1 } }, null, null, []],
  ['heat or fever', { left: { hotOrFever: true } }, null, null, ['urgent hot_or_fever']],
  ['a scale at 3', { left: { pain: 3 } }, { left: { pain: 3 } }, null, ['book severe_symptom']],
  ['a scale at 2', sore, null, null, ['info moderate_symptom']],
  ['a texture note', { left: { textureNote: 'Ropey' } }, null, null, ['info texture_note']],
  ['a blank note', { left: { textureNote: ' \n' } }, null, null, []],
  ['one-sided swelling with no baseline', swelling(1, 0), null, null, ['book one_sided_swelling']],
  ['one-sided swelling above the baseline', swelling(1, 0), swelling(0, 1), null, ['book one_sided_swelling']],
  ['mild one-sided swelling as in the baseline', swelling(1, 0), swelling(1, 0), null, []],
  [
    'moderate, as in the baseline',
    swelling(2, 1),
    swelling(2, 1),
    null,
    ['book one_sided_swelling', 'info moderate_symptom'],
  ],
  ['monitor twice', sore, {}, { recommendation: 'monitor' }, ['book monitor_twice', 'info moderate_symptom']],
  ['monitor once', sore, {}, {}, ['info moderate_symptom']],
  ['routine after monitor', {}, {}, { recommendation: 'monitor' }, []],
  [
    'the most pressing first',
    { right: { pain: 2 }, left: { pain: 3, hotOrFever: true } },
    null,
    null,
    ['urgent hot_or_fever', 'book severe_symptom', 'info moderate_symptom'],
  ],
])('advisories: %s', (_, answers, baseline, previous, expected) => {
  const advisories = answerAdvisories(check(answers), check(baseline), check(previous));
  expect(advisories.map((advisory) => `${advisoryLevel(advisory)} ${advisory.code}`)).toEqual(expected);
});

test('a missing side is an error, never a clear side', () => {
  expect(() => findingOf({ findings: [] }, 'left')).toThrow('no answers for the left side');
});
