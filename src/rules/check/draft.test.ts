import {
  adviceTakenBack,
  agendaFor,
  answerQuestion,
  carryDraftTo,
  completeDraft,
  concernsOfDraft,
  denyOtherSigns,
  denySigns,
  isStaleDraft,
  newDraft,
  pickSign,
  readConcerns,
  reportedSigns,
  reviewEarlierSign,
  SIGN_FIELDS,
  stepAfter,
  stepBefore,
  unansweredQuestions,
} from '..';
import { aCheck, aCompletedCheck, aDraft, aHistory, aProfile, noonOf, withCheck } from '../../../testing/builders';

const TODAY = '2027-03-20';
const blank = newDraft('draft', noonOf(TODAY), TODAY);
const open = (draft, history = aHistory()) => unansweredQuestions(draft, 'right', agendaFor(draft, history));
const pick = (draft, sign, present = true) => pickSign(draft, 'right', sign, present);
const complete = (draft, history = aHistory()) => completeDraft(draft, history, noonOf(TODAY), TODAY);

test('nothing is preselected, and a count is asked only after a lump', () => {
  expect(open(blank)).toEqual(['signs', 'tenderness', 'swelling', 'pain']);
  expect(open(answerQuestion(pick(blank, 'rash'), 'right', { pain: 0 }))).toEqual(['tenderness', 'swelling']);
  expect(open(pick(aDraft(TODAY), 'lump'))).toEqual(['newLumps']);
  expect(() => complete(blank)).toThrow('right-questions');
});

test('taking back her only sign does not answer "none" for her', () => {
  expect(open(pick(pick(aDraft(TODAY), 'rash'), 'rash', false))).toEqual(['signs']);
});

test('a sign that a stored draft was never asked is asked, and her yeses stay', () => {
  const draft = aDraft(TODAY, { right: { signs: ['rash'] } });
  delete draft.answers.right.signs.fever;
  expect(open(draft)).toEqual(['signs']);
  expect(complete(denyOtherSigns(draft, 'right')).findings[0].signs).toEqual(['rash']);
});

test.each([
  ['lump', 'newLump'],
  ['dimpling', 'skinChange'],
  ['rash', 'skinChange'],
  ['shape', 'skinChange'],
  ['nipple_in', 'skinChange'],
  ['fluid', 'discharge'],
  ['heat', 'hotOrFever'],
  ['fever', 'hotOrFever'],
])('%s is stored as %s and as itself', (sign, field) => {
  const [right] = aCompletedCheck(TODAY, { right: { signs: [sign] } }).findings;
  expect([right.signs, SIGN_FIELDS.filter((name) => right[name])]).toEqual([[sign], [field]]);
});

test('"None of these" takes the marks and the details with it, and the advice that goes is known', () => {
  const draft = aDraft(TODAY, { right: { signs: ['lump', 'fluid'], fluid: { colour: 'clear' } } });
  const none = denySigns(draft, 'right', []);
  expect(complete(none)).toMatchObject({ lesions: [], findings: aCompletedCheck(TODAY).findings });
  expect(complete(none).findings[0]).not.toHaveProperty('fluid');
  const lost = adviceTakenBack(concernsOfDraft(draft, aHistory()), concernsOfDraft(none, aHistory()));
  expect(lost.map(({ kind }) => kind)).toEqual(['lump', 'fluid']);
});

test('the map is met, either way, only with a lump to place or one that has changed', () => {
  const history = withCheck(aHistory(), '2027-02-20', { right: { newLump: true } });
  const route = (answers) => {
    const draft = aDraft(TODAY, answers, history);
    const agenda = agendaFor(draft, history);
    return [
      stepAfter({ ...draft, step: 'right-questions' }, agenda, false),
      stepBefore({ ...draft, step: 'left-video' }),
    ];
  };
  for (const earlier of ['gone', 'same']) expect(route({ earlier })).toEqual(['left-video', 'right-questions']);
  expect(route({ earlier: 'changed' })).toEqual(['right-map', 'right-map']);
  expect(route({ right: { newLump: true } })).toEqual(['right-map', 'right-map']);
});

describe('a sign that was last seen present', () => {
  const history = withCheck(aHistory(), '2027-02-20', { right: { signs: ['nipple_in'] } });

  test('is asked about by itself, and "None of these" does not answer for it', () => {
    const draft = denySigns(aDraft(TODAY), 'right', ['nipple_in']);
    expect(open(draft, history)).toEqual(['earlier']);
    const stillThere = denySigns(reviewEarlierSign(draft, 'right', 'nipple_in', 'same'), 'right', ['nipple_in']);
    expect(complete(stillThere, history)).toMatchObject({
      recommendation: 'see_clinician',
      findings: [{ signs: ['nipple_in'], signOutcomes: { nipple_in: 'same' } }, {}],
    });
  });

  test('is asked about again if she reports it after her open check called it gone', () => {
    const draft = aDraft(TODAY, {}, history);
    expect(open(draft, history)).toEqual([]);
    expect(open(draft, withCheck(history, '2027-03-19', { right: { signs: ['nipple_in'] } }))).toEqual(['earlier']);
  });

  test('is not asked about once it has gone, nor a nipple once the side is flat', () => {
    expect(agendaFor(blank, withCheck(history, TODAY)).right.earlierSigns).toEqual([]);
    const { earlierSigns, otherSigns } = agendaFor(blank, {
      ...history,
      profile: aProfile({ rightSideState: 'flat' }),
    }).right;
    expect([...earlierSigns, ...otherSigns]).not.toContain('nipple_in');
  });

  test('goes on as it was answered when its check named no sign', () => {
    const old = aHistory({ checks: [aCheck('2027-02-20', { right: { skinChange: true } })] });
    const check = complete(pick(reviewEarlierSign(aDraft(TODAY), 'right', 'skinChange', 'same'), 'rash'), old);
    expect(reportedSigns(check.findings[0])).toEqual(['rash', 'skinChange']);
    const concerns = readConcerns({ ...old, checks: [...old.checks, check] }, TODAY);
    expect(concerns.find(({ kind }) => kind === 'skinChange').sightings).toHaveLength(2);
  });
});

test('a draft is stale 48 hours after its latest answer', () => {
  expect(isStaleDraft(blank, '2027-03-22T11:59:59.000Z')).toBe(false);
  expect(isStaleDraft(blank, '2027-03-22T12:00:00.000Z')).toBe(true);
});

test('a lump in a draft that is finished weeks later keeps the day on which she marked it', () => {
  const draft = carryDraftTo(aDraft('2027-03-08', { right: { newLump: true } }), TODAY);
  expect(complete(draft)).toMatchObject({ localDate: TODAY, lesions: [{ firstNoticed: '2027-03-08' }] });
});

test('a completed check records all that its report rests on', () => {
  const history = withCheck(aHistory({ profile: aProfile({ leftSideState: 'flat' }) }), '2027-03-08');
  const [first] = history.checks;
  expect(first).toMatchObject({ isBaseline: true, baseline: null });
  expect(aCompletedCheck(TODAY, { left: { pain: 2, textureNote: ' Firm ' } }, history)).toMatchObject({
    localDate: TODAY,
    cycleDay: 20,
    phase: 'luteal',
    cycleEstimated: false,
    cycleProfile: { cycleLength: 28, periodLength: 5, lastPeriodStart: '2027-03-01', periodStatus: 'periods' },
    isBaseline: false,
    baseline: { id: first.id, localDate: '2027-03-08', cycleDay: 8, phase: 'follicular', findings: first.findings },
    recommendation: 'monitor',
    reasons: [{ code: 'above_baseline', side: 'left', symptom: 'pain' }],
    advisories: [{ code: 'moderate_symptom' }, { code: 'texture_note' }],
    findings: [{ state: 'natural' }, { state: 'flat', textureNote: 'Firm', hotOrFever: false }],
    goneLesionIds: [],
  });
});
