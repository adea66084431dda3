import fc from 'fast-check';

import {
  answerQuestion,
  completeDraft,
  earlierMarks,
  editMark,
  isStaleDraft,
  MARK_OUTCOMES,
  marksOn,
  newDraft,
  placeMark,
  remainingMarks,
  removeMark,
  reviewEarlierMark,
  stepIsComplete,
  unansweredQuestions,
} from '..';
import {
  aCompletedCheck,
  aDraft,
  aHistory,
  aLesion,
  aProfile,
  nextId,
  noonOf,
  withCheck,
} from '../../../testing/builders';

const TODAY = '2027-03-20';
const blank = newDraft('draft', noonOf(TODAY), TODAY);
const count = (draft) => draft.answers.right.lesionsReported;
const answer = (draft, patch) => answerQuestion(draft, 'right', patch);
const complete = (draft, history = aHistory()) => completeDraft(draft, history, noonOf(TODAY), TODAY);

test('nothing is preselected, and only the note is optional', () => {
  const draft = answer(blank, { pain: 0, discharge: false });
  expect(unansweredQuestions(draft, 'right', [])).toEqual([
    'tenderness',
    'swelling',
    'skinChange',
    'newLump',
    'hotOrFever',
    'lesionsReported',
  ]);
  expect(unansweredQuestions(draft, 'left', [])).toHaveLength(8);
  expect(stepIsComplete(draft, 'right-video', [])).toBe(true);
  expect(stepIsComplete(draft, 'right-questions', [])).toBe(false);
  expect(() => complete(draft)).toThrow('right-questions');
});

test('a new lump makes the count at least 1', () => {
  const draft = answer(blank, { newLump: true });
  expect([count(draft), count(answer(draft, { lesionsReported: 0 }))]).toEqual([1, 1]);
  expect(count(answer(blank, { newLump: false }))).toBeNull();
});

test('taking back a new lump reopens the count, unless she has counted more or marked it', () => {
  const lump = answer(blank, { newLump: true });
  const drafts = [lump, answer(lump, { lesionsReported: 2 }), placeMark(lump, aLesion('right'))];
  expect(drafts.map((draft) => count(answer(draft, { newLump: false })))).toEqual([null, 2, 1]);
});

test('the map is complete only when its marks equal its count', () => {
  const none = answer(aDraft(TODAY), { lesionsReported: 2 });
  const one = placeMark(none, aLesion('right'));
  const two = placeMark(one, aLesion('right'));
  expect([none, one, two].map((draft) => remainingMarks(draft, 'right'))).toEqual([2, 1, 0]);
  expect([none, one, two].map((draft) => stepIsComplete(draft, 'right-map', []))).toEqual([false, false, true]);
  expect(stepIsComplete(one, 'left-map', [])).toBe(true);
  expect(() => complete(one)).toThrow('right-map');
  expect(placeMark(two, aLesion('right'))).toBe(two);
  expect(count(answer(two, { lesionsReported: 1 }))).toBe(2);
  expect(remainingMarks(removeMark(two, two.lesions[0].id), 'right')).toBe(1);
});

test('a mark stays on the map, and its size within the limits', () => {
  const draft = aDraft(TODAY, { right: { newLump: true } });
  const edit = (patch) => editMark(draft, draft.lesions[0].id, patch).lesions[0];
  expect(edit({ x: 1.02, y: -0.1, sizeMm: 150 })).toMatchObject({ x: 1, y: 0, sizeMm: 150 });
  for (const sizeMm of [0, 151, 2.5, NaN]) expect(() => edit({ sizeMm })).toThrow('from 1 to 150 mm');
  expect(() => edit({ x: NaN })).toThrow('numbers');
});

test('a draft is stale 48 hours after its latest answer', () => {
  expect(isStaleDraft(blank, '2027-03-22T11:59:59.000Z')).toBe(false);
  expect(isStaleDraft(blank, '2027-03-22T12:00:00.000Z')).toBe(true);
});

describe('an earlier mark', () => {
  const history = withCheck(aHistory(), '2027-02-20', { right: { newLump: true } });
  const mark = { ...earlierMarks(history)[0], sizeMm: 8 };
  const review = (draft, outcome) => reviewEarlierMark(draft, mark, outcome, 'carried');

  test('must be reviewed on its own side', () => {
    const draft = aDraft(TODAY);
    expect(unansweredQuestions(draft, 'right', [mark])).toEqual(['earlierMarks']);
    expect(unansweredQuestions(draft, 'left', [mark])).toEqual([]);
    expect(() => complete(draft, history)).toThrow('right-questions');
  });

  test('that remains is marked already, raises the count and keeps its first-noticed date', () => {
    const check = complete(review(aDraft(TODAY), 'same'), history);
    expect(check.lesions).toEqual([
      { ...mark, id: 'carried', continues: mark.id, outcome: 'same', firstNoticed: '2027-02-20' },
    ]);
    expect(check).toMatchObject({ recommendation: 'see_clinician', reasons: [{ code: 'lesions', side: 'right' }] });
  });

  test('does not stand in for a new lump, whichever she answers first', () => {
    expect(count(answer(review(blank, 'same'), { newLump: true }))).toBe(2);
    expect(count(review(answer(blank, { newLump: true }), 'same'))).toBe(2);
  });

  test('lets her change her mind', () => {
    const changed = review(review(aDraft(TODAY), 'same'), 'changed');
    expect(changed.lesions).toMatchObject([{ outcome: 'changed', sizeMm: null }]);
    expect(count(changed)).toBe(1);
    const check = complete(review(changed, 'gone'), history);
    expect(check).toMatchObject({ lesions: [], goneLesionIds: [mark.id], recommendation: 'routine' });
  });

  test('is asked about again when she removes it from the map', () => {
    const draft = removeMark(review(aDraft(TODAY), 'same'), 'carried');
    expect([count(draft), unansweredQuestions(draft, 'right', [mark])]).toEqual([0, ['earlierMarks']]);
  });

  test('that a full side cannot hold waits for the next check', () => {
    const check = complete(review(aDraft(TODAY, { right: { lesionsReported: 5 } }), 'same'), history);
    expect(check.lesions).toHaveLength(5);
    expect(earlierMarks({ checks: [...history.checks, check] }).map(({ id }) => id)).toContain(mark.id);
  });
});

test('no run of edits breaks the count or loses a known lump', () => {
  const history = withCheck(aHistory(), '2027-02-20', { right: { lesionsReported: 3 } });
  const earlier = earlierMarks(history);
  const edits = fc.oneof(
    fc.boolean().map((newLump) => (draft) => answer(draft, { newLump })),
    fc.nat(7).map((lesionsReported) => (draft) => answer(draft, { lesionsReported })),
    fc.constant((draft) => placeMark(draft, aLesion('right'))),
    fc.nat(4).map((index) => (draft) => removeMark(draft, draft.lesions[index]?.id)),
    fc.tuple(fc.constantFrom(...earlier), fc.constantFrom(...MARK_OUTCOMES)).map(
      ([mark, outcome]) =>
        (draft) =>
          reviewEarlierMark(draft, mark, outcome, nextId()),
    ),
  );
  fc.assert(
    fc.property(fc.array(edits, { maxLength: 40, size: 'max' }), (run) => {
      const draft = run.reduce((current, edit) => edit(current), aDraft(TODAY, {}, history));
      expect(count(draft) ?? 0).toBeGreaterThanOrEqual(
        Math.max(marksOn(draft, 'right').length, +draft.answers.right.newLump),
      );
      expect(count(draft) ?? 0).toBeLessThanOrEqual(5);
      if (!stepIsComplete(draft, 'review', earlier)) return;
      const next = earlierMarks({ checks: [...history.checks, complete(draft, history)] });
      for (const { id } of earlier) {
        expect(next.some((mark) => mark.id === id || mark.continues === id)).toBe(draft.markOutcomes[id] !== 'gone');
      }
    }),
    { seed: 5, numRuns: 500 },
  );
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
