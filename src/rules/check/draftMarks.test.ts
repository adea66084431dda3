import fc from 'fast-check';

import {
  agendaFor,
  completeDraft,
  countLumps,
  denySigns,
  editMark,
  firstNoticedFault,
  lumpCount,
  MARK_OUTCOMES,
  mergeWithEarlierLump,
  outcomeOfLump,
  pickSign,
  placeMark,
  readConcerns,
  remainingMarks,
  removeMark,
  reviewEarlierLump,
  stepIsComplete,
  unansweredQuestions,
} from '..';
import { aCheck, aDraft, aHistory, aLesion, aProfile, nextId, noonOf, withCheck } from '../../../testing/builders';
import { RECORD_SCHEMAS } from '../schemas';

const TODAY = '2027-03-20';
const complete = (draft, history = aHistory()) => completeDraft(draft, history, noonOf(TODAY), TODAY);
const after = (draft, history) => ({ ...history, checks: [...history.checks, complete(draft, history)] });
const lumpsIn = (history) => readConcerns(history, TODAY).filter(({ kind }) => kind === 'lump');
const counted = (draft, count) => countLumps(pickSign(draft, 'right', 'lump', true), 'right', count);
const withLumps = (count, fields = {}) => {
  const lesions = Array.from({ length: count }, () => aLesion('right', fields));
  return aHistory({ checks: [aCheck('2027-02-20', { right: { lesionsReported: count }, lesions })] });
};

test('the map is complete only when its marks equal its count', () => {
  const none = counted(aDraft(TODAY), 2);
  const one = placeMark(none, aLesion('right'));
  const two = placeMark(one, aLesion('right'));
  expect([none, one, two].map((draft) => remainingMarks(draft, 'right'))).toEqual([2, 1, 0]);
  expect(() => complete(one)).toThrow('right-map');
  expect(complete(counted(two, 1)).findings[0].lesionsReported).toBe(2);
  expect(complete(placeMark(two, aLesion('right'))).findings[0].lesionsReported).toBe(3);
});

test('removing a mark renumbers no other, and putting it back restores it', () => {
  const draft = aDraft(TODAY, { right: { lesionsReported: 3 } });
  const numbers = (one) => one.lesions.map(agendaFor(one, aHistory()).right.numberOf);
  const [first, second] = draft.lesions;
  const third = removeMark(removeMark(draft, first.id), second.id);
  expect(numbers(third)).toEqual([3]);
  expect(numbers(placeMark(third, second))).toEqual([2, 3]);
  expect(placeMark(placeMark(third, second), first)).toEqual(draft);
});

test('a mark stays on the map, its size within the limits and its date within her life', () => {
  const draft = aDraft(TODAY, { right: { newLump: true } });
  const edit = (patch) => editMark(draft, draft.lesions[0].id, patch).lesions[0];
  expect(edit({ x: 1.02, y: -0.1, sizeMm: 150 })).toMatchObject({ x: 1, y: 0, sizeMm: 150 });
  for (const sizeMm of [0, 151, 2.5, NaN]) expect(() => edit({ sizeMm })).toThrow('from 1 to 150 mm');
  expect(() => edit({ x: NaN })).toThrow('numbers');
  const dates = ['1987-12-31', '1988-01-01', TODAY, '2027-03-21', '0027-03-01'];
  expect(dates.map((date) => firstNoticedFault(date, aProfile({ birthYear: 1988 }), TODAY))).toEqual([
    'beforeBirth',
    null,
    null,
    'tooLate',
    'unreadable',
  ]);
});

describe('a lump that she follows', () => {
  const history = withLumps(1, { sizeMm: 10, sizeLike: 'pea', feel: { firm: true } });
  const [lump] = agendaFor({ lesions: [] }, history).right.lumps;
  const review = (draft, outcome) => reviewEarlierLump(draft, lump, outcome, 'carried');

  test('must be reviewed on its own side', () => {
    const draft = aDraft(TODAY);
    const agenda = agendaFor(draft, history);
    expect(['right', 'left'].map((side) => unansweredQuestions(draft, side, agenda))).toEqual([['earlier'], []]);
  });

  test('keeps its place and first notice, but no size or feel that she did not give today', () => {
    const { x, y, id } = lump.mark;
    expect(complete(review(aDraft(TODAY), 'same'), history).lesions).toEqual([
      { id: 'carried', side: 'right', x, y, continues: id, outcome: 'same', firstNoticed: '2027-02-20', sizeMm: null },
    ]);
  });

  test('keeps a size that she typed when she changes her answer, until she says that it has gone', () => {
    const sized = review(editMark(review(aDraft(TODAY), 'changed'), 'carried', { sizeMm: 14 }), 'smaller');
    expect(sized.lesions).toMatchObject([{ outcome: 'smaller', sizeMm: 14 }]);
    expect(complete(review(sized, 'gone'), history)).toMatchObject({ lesions: [], goneLesionIds: [lump.mark.id] });
  });

  test('adds to her count of new lumps once, whichever she answers first', () => {
    const drafts = [counted(review(aDraft(TODAY), 'same'), 2), review(counted(aDraft(TODAY), 2), 'same')];
    expect(drafts.map((draft) => remainingMarks(draft, 'right'))).toEqual([2, 2]);
  });

  test.each(['same', 'gone'])('stays one lump when she says larger here and another phone then says %s', (there) => {
    const merged = after(review(aDraft(TODAY), 'changed'), withCheck(history, '2027-03-19', { earlier: there }));
    expect(merged.checks.at(-1).findings[0].lesionsReported).toBe(1);
    expect(lumpsIn(merged)).toMatchObject([{ number: 1, present: true }]);
  });

  test('is asked about again if she reports it after her open check called it gone', () => {
    const draft = review(aDraft(TODAY), 'gone');
    const later = withCheck(history, '2027-03-19', { earlier: 'changed' });
    const agenda = agendaFor(draft, later);
    expect(unansweredQuestions(draft, 'right', agenda)).toEqual(['earlier']);
    const again = reviewEarlierLump(draft, agenda.right.lumps[0], 'gone', nextId());
    expect(lumpsIn(after(again, later))).toMatchObject([{ number: 1, present: false }]);
  });

  test('can take the place of the new mark that she made before it arrived', () => {
    const draft = aDraft(TODAY, { right: { newLump: true } });
    const { id } = draft.lesions[0];
    const merged = mergeWithEarlierLump(
      review(editMark(draft, id, { sizeMm: 9, firstNoticed: '2026-12-01' }), 'same'),
      id,
      lump,
    );
    expect(complete(merged, history).findings[0]).toMatchObject({ newLump: false, lesionsReported: 1 });
    expect(lumpsIn(after(merged, history))).toMatchObject([{ number: 1, size: { mm: 9 }, firstNoticed: '2026-12-01' }]);
  });
});

test('a sixth lump is reported beside five that are still there, and the next check recalls it', () => {
  const history = withLumps(5);
  const later = after(pickSign(aDraft(TODAY, {}, history), 'right', 'lump', true), history);
  expect(later.checks[1].findings[0]).toMatchObject({ lesionsReported: 5, newLump: true, furtherLump: true });
  expect(lumpsIn(later).find(({ number }) => number === 6)).toMatchObject({ state: 'act', firstNoticed: TODAY });
  expect(agendaFor({ lesions: [] }, later).right.unmarkedLump).toMatchObject({ number: 6 });
  expect(lumpCount(later.checks[1], 'right')).toBe(6);

  const again = after(pickSign(aDraft(TODAY, {}, later), 'right', 'lump', true), later);
  expect(lumpsIn(again)).toHaveLength(6);
  // Between checks she reports only what is new.
  expect(agendaFor({ side: 'right', lesions: [] }, again).right.numberOf()).toBe(7);
});

test('each of six lumps is recorded, so five that were examined cannot hide one that is overdue', () => {
  const made = { date: '2027-02-21', createdAt: noonOf('2027-02-21') };
  const sixth = { ...made, id: nextId(), localDate: made.date, side: 'right', signs: ['lump'] };
  const found = {
    ...withCheck(aHistory(), '2027-02-20', { both: { lesionsReported: 5 } }),
    sightings: [{ ...sixth, lesions: [aLesion('right')] }],
  };
  const clinicianContacts = lumpsIn(found).map(({ number, keys }) => ({
    ...made,
    id: nextId(),
    flagKeys: keys,
    ...(number === 6 ? { step: 'contacted', nextDate: '2027-03-01' } : { step: 'seen', result: 'nothing_needed' }),
  }));
  const later = withCheck({ ...found, clinicianContacts }, TODAY);
  const check = later.checks[1];
  expect(lumpsIn(later).filter(({ state }) => state === 'act')).toMatchObject([{ number: 6 }]);
  expect([check.findings[0].lesionsReported, lumpCount(check, 'right')]).toEqual([5, 6]);

  const accepts = (lesions) => RECORD_SCHEMAS.checks.isValidSync({ ...check, lesions }, { strict: true });
  expect([check.lesions, check.lesions.map(({ side }) => aLesion(side))].map(accepts)).toEqual([true, false]);
});

test('no run of edits gives a check that is refused, loses a lump or changes the number that she saw', () => {
  const history = withLumps(3);
  const { lumps } = agendaFor({ lesions: [] }, history).right;
  const edits = fc.oneof(
    fc.boolean().map((present) => (draft) => pickSign(draft, 'right', 'lump', present)),
    fc.constant((draft) => denySigns(draft, 'right', [])),
    fc.integer({ min: 1, max: 6 }).map((count) => (draft) => counted(draft, count)),
    fc.constant((draft) => placeMark(draft, aLesion('right'))),
    fc.nat(4).map((index) => (draft) => removeMark(draft, draft.lesions.filter((mark) => !mark.continues)[index]?.id)),
    fc.tuple(fc.constantFrom(...lumps), fc.constantFrom(...MARK_OUTCOMES)).map(
      ([lump, outcome]) =>
        (draft) =>
          reviewEarlierLump(draft, lump, outcome, nextId()),
    ),
  );
  let finished = 0;
  fc.assert(
    fc.property(fc.array(edits, { maxLength: 30, size: 'max' }), (run) => {
      let draft = run.reduce((current, edit) => edit(current), aDraft(TODAY, {}, history));
      while (remainingMarks(draft, 'right') > 0) draft = placeMark(draft, aLesion('right'));
      const agenda = agendaFor(draft, history);
      if (!stepIsComplete(draft, 'review', agenda)) return;
      finished++;
      const later = after(draft, history);
      const check = later.checks[1];
      RECORD_SCHEMAS.checks.validateSync(check, { strict: true });
      expect(check.lesions).toHaveLength(draft.lesions.length);
      expect(check.findings[0].lesionsReported).toBe(Math.min(check.lesions.length, 5));
      const present = lumpsIn(later).filter((lump) => lump.present);
      for (const lump of lumps) {
        expect(present.some(({ number }) => number === lump.number)).toBe(outcomeOfLump(draft, lump) !== 'gone');
      }
      for (const mark of draft.lesions.filter(({ continues }) => !continues)) {
        const kept = present.find((lump) => lump.mark?.id === mark.id);
        expect(kept.number).toBe(agenda.right.numberOf(mark));
      }
    }),
    { seed: 5, numRuns: 400 },
  );
  expect(finished).toBeGreaterThan(200);
});
