import {
  adviceTakenBack,
  agendaFor,
  carryDraftTo,
  completeDraft,
  concernsOfDraft,
  correctionOf,
  correctsNothing,
  denySigns,
  editMark,
  firstUnfinishedStep,
  inForce,
  isStaleDraft,
  pickSign,
  placeMark,
  readConcerns,
  readStoredDraft,
  remainingMarks,
  stepBefore,
  unansweredQuestions,
} from '..';
import { aCheck, aHistory, aLesion, nextId, noonOf, withCheck } from '../../../testing/builders';
import { RELEASED_TODAY, releasedPhoneDatabase } from '../../../testing/released';
import { openReplica } from '../../replica/replica';

const TODAY = '2027-03-20';
const complete = (draft, history = aHistory()) =>
  completeDraft(carryDraftTo(draft, TODAY), history, noonOf(TODAY), TODAY);

describe('a draft stored with yes-or-no questions', () => {
  const NO = {
    tenderness: 0,
    swelling: 0,
    pain: 0,
    textureNote: '',
    discharge: false,
    skinChange: false,
    newLump: false,
    hotOrFever: false,
    lesionsReported: 0,
  };
  const stored = (right, fields = {}, checks = []) =>
    readStoredDraft(
      {
        id: 'old',
        startedAt: noonOf(TODAY),
        updatedAt: noonOf(TODAY),
        localDate: TODAY,
        step: 'review',
        answers: { right: { ...NO, ...right }, left: NO },
        lesions: [],
        markOutcomes: {},
        ...fields,
      },
      checks,
    );
  const open = (draft) => unansweredQuestions(draft, 'right', agendaFor(draft, aHistory()));
  const advised = (draft) => concernsOfDraft(draft, aHistory());

  test('keeps each yes with its advice, and never takes an unanswered question for a no', () => {
    const KINDS = { newLump: 'lump', discharge: 'fluid', skinChange: 'skinChange', hotOrFever: 'hotOrFever' };
    const fields = Object.keys(KINDS);
    for (let way = 0; way < 3 ** fields.length; way++) {
      const given = Object.fromEntries(
        fields.map((field, index) => [field, [null, false, true][Math.floor(way / 3 ** index) % 3]]),
      );
      const draft = stored({ ...given, lesionsReported: given.newLump ? 1 : 0 });
      const yeses = fields.filter((field) => given[field]).map((field) => KINDS[field]);
      expect(
        advised(draft)
          .map(({ kind }) => kind)
          .sort(),
      ).toEqual(yeses.sort());
      expect(open(draft).includes('signs')).toBe(
        Object.values(given).includes(null) || given.skinChange || given.hotOrFever,
      );
    }
  });

  test('opens whole from the first release’s database', async () => {
    const stamps = { now: () => noonOf(RELEASED_TODAY), today: () => RELEASED_TODAY, newId: nextId };
    const replica = await openReplica(await releasedPhoneDatabase(), stamps);
    const { history, documents } = replica.snapshot();
    await replica.close();
    const { draft } = documents;
    const lacks = (side) => unansweredQuestions(draft, side, agendaFor(draft, history));
    expect(draft).toMatchObject({
      step: 'left-questions',
      answers: { right: { tenderness: 1 }, left: { tenderness: 2 } },
      lesions: [
        { outcome: 'same', sizeMm: null },
        { outcome: 'same', sizeMm: null },
      ],
    });
    expect(concernsOfDraft(draft, history).map(({ kind }) => kind)).toEqual(['lump', 'lump', 'fluid']);
    // That release never asked whether December's skin change was still there.
    expect([lacks('right'), lacks('left')]).toEqual([['earlier'], ['earlier', 'signs', 'swelling', 'pain']]);
  });

  test('asks which sign a broad yes was, and naming it takes no advice back', () => {
    const draft = pickSign(stored({ skinChange: true, pain: 2, textureNote: 'Ropy' }), 'right', 'fluid', true);
    expect(open(draft)).toEqual(['signs']);
    const named = pickSign(draft, 'right', 'rash', true);
    expect(adviceTakenBack(advised(draft), advised(named))).toEqual([]);
    expect(complete(named).findings[0]).toMatchObject({
      signs: ['rash', 'fluid'],
      skinChange: true,
      pain: 2,
      textureNote: 'Ropy',
    });
  });

  test('keeps its marks, its count and what has gone, but not a size that it had copied', () => {
    const [copied, typed, gone] = [8, 12, 5].map((sizeMm) => aLesion('right', { sizeMm }));
    const checks = [aCheck('2027-02-20', { right: { lesionsReported: 3 }, lesions: [copied, typed, gone] })];
    const lesions = [
      aLesion('right', { continues: copied.id, outcome: 'same', sizeMm: 8 }),
      aLesion('right', { continues: typed.id, outcome: 'same', sizeMm: 13 }),
      aLesion('right', { sizeMm: 20 }),
    ];
    const markOutcomes = { [copied.id]: 'same', [typed.id]: 'same', [gone.id]: 'gone' };
    const draft = stored({ lesionsReported: 4 }, { lesions, markOutcomes }, checks);
    expect(remainingMarks(draft, 'right')).toBe(1);
    expect(readStoredDraft(draft, checks)).toBe(draft);
    expect(complete(placeMark(draft, aLesion('right')), aHistory({ checks }))).toMatchObject({
      findings: [{ lesionsReported: 4, newLump: false }, {}],
      lesions: [null, 13, 20, null].map((sizeMm) => ({ sizeMm })),
      goneLesionIds: [gone.id],
    });
  });
});

describe('a correction', () => {
  const february = withCheck(aHistory(), '2027-02-08', { right: { signs: ['lump', 'rash'] } });
  const history = withCheck(february, '2027-03-08', { right: { newLump: true }, left: { signs: ['fluid'] } });
  const latest = history.checks[1];
  const draft = correctionOf(latest, history.checks, nextId(), noonOf('2027-03-10'));
  const saved = (edited, before = history) =>
    inForce({ ...before, checks: [...before.checks, complete(edited, before)] });

  test('starts whole and unchanged at the review, has no guide and never goes stale', () => {
    expect(correctsNothing(draft, history)).toBe(true);
    expect(complete(draft, history)).toMatchObject({ findings: latest.findings, lesions: latest.lesions });
    expect(stepBefore({ ...draft, step: 'left-questions' })).toBe('right-map');
    expect(isStaleDraft(draft, noonOf(TODAY))).toBe(false);
  });

  test('replaces the check under its date and cycle day', () => {
    const edited = denySigns(draft, 'left', []);
    expect(correctsNothing(edited, history)).toBe(false);
    expect(saved(edited).checks).toMatchObject([
      {},
      { id: draft.id, corrects: latest.id, localDate: '2027-03-08', cycleDay: 8 },
    ]);
    expect(readConcerns(saved(edited), TODAY).map(({ kind }) => kind)).not.toContain('fluid');
  });

  test('keeps each lump’s number, and gives one that she had forgotten the next', () => {
    const edited = placeMark(editMark(draft, latest.lesions[1].id, { sizeMm: 7 }), aLesion('right'));
    expect(edited.lesions.map(agendaFor(edited, history).right.numberOf)).toEqual([1, 2, 3]);
    const lumps = readConcerns(saved(edited), TODAY).filter(({ kind }) => kind === 'lump');
    expect(lumps).toMatchObject([
      { number: 1 },
      { number: 2, size: { mm: 7 } },
      { number: 3, firstNoticed: '2027-03-08' },
    ]);
  });

  test('does not ask about what she noticed after the check', () => {
    const noticed = { id: nextId(), localDate: TODAY, createdAt: noonOf(TODAY), side: 'left' };
    const later = { ...history, sightings: [{ ...noticed, signs: ['lump', 'heat'], lesions: [aLesion('left')] }] };
    expect(firstUnfinishedStep(draft, agendaFor(draft, later))).toBeUndefined();
  });

  test('takes nothing from a later check that arrives while it is open', () => {
    const later = withCheck(history, '2027-03-15', { left: { signs: ['lump', 'heat'] } });
    expect(complete(draft, later)).toMatchObject({ findings: latest.findings, lesions: latest.lesions });
  });

  test('does not turn a size that the first release copied into a measurement', () => {
    const first = aLesion('right', { sizeMm: 12 });
    const checks = [first, aLesion('right', { sizeMm: 12, continues: first.id, outcome: 'same' })].map((mark, month) =>
      aCheck(`2027-0${month + 1}-08`, { right: { lesionsReported: 1 }, lesions: [mark] }),
    );
    expect(correctionOf(checks[1], checks, nextId(), noonOf(TODAY)).lesions).toMatchObject([{ sizeMm: null }]);
  });

  test('of her first check is her baseline', () => {
    const first = denySigns(correctionOf(february.checks[0], february.checks, nextId(), noonOf(TODAY)), 'right', []);
    expect(saved(first, february).checks).toMatchObject([
      { id: first.id, isBaseline: true, recommendation: 'routine' },
    ]);
  });
});
