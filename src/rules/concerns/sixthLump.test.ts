/** Five marks in February, and in March a lump that the map cannot hold. */
import {
  agendaFor,
  completeDraft,
  concernsWithDraft,
  correctionOf,
  countLumps,
  pickSign,
  placeMark,
  remainingMarks,
  reviewEarlierLump,
} from '..';
import { aDraft, aHistory, aLesion, nextId, noonOf, withCheck } from '../../../testing/builders';
import { withNoticed, withWithdrawn } from '../../../testing/care';

const dayIn = (month: number) => `2027-0${month}-01`;

/** `gone` of her marked lumps have gone, and she counts `others` besides the rest, marking all that fit. */
function draftIn(month, history, { gone = 0, others = 0 }) {
  let draft = aDraft(dayIn(month), {}, history);
  for (const lump of agendaFor(draft, history).right.lumps.slice(0, gone)) {
    draft = reviewEarlierLump(draft, lump, 'gone', nextId());
  }
  if (others) draft = countLumps(pickSign(draft, 'right', 'lump', true), 'right', others);
  while (remainingMarks(draft, 'right') > 0) draft = placeMark(draft, aLesion('right'));
  return draft;
}

const adding = (check, history) => ({ ...history, checks: [...history.checks, check] });
const saved = (draft, history) => adding(completeDraft(draft, history, draft.startedAt, draft.localDate), history);
const checkIn = (month, history, answers) => saved(draftIn(month, history, answers), history);
const correcting = ({ checks }) => correctionOf(checks.at(-1), checks, nextId(), noonOf(checks.at(-1).localDate));

const beyondFive = (history, draft = null) =>
  concernsWithDraft(history, draft, dayIn(9))
    .filter(({ number }) => number > 5)
    .map(({ number, present, mark, firstNoticed }) => {
      const state = present ? `${mark ? '' : 'un'}marked` : 'gone';
      return `${number} ${state}, from month ${firstNoticed[6]}`;
    })
    .sort();

const february = withCheck(aHistory(), dayIn(2), { right: { lesionsReported: 5 } });
const march = checkIn(3, february, { others: 1 });
const marked = checkIn(4, march, { gone: 1, others: 1 });

test('it keeps its number and first notice as she marks it, and through a correction and a later check', () => {
  const draft = draftIn(4, march, { gone: 2, others: 2 });
  const expected = ['6 marked, from month 3', '7 marked, from month 4'];
  expect(draft.lesions.filter((mark) => !mark.continues).map(agendaFor(draft, march).right.numberOf)).toEqual([6, 7]);
  expect(beyondFive(march, draft)).toEqual(expected);
  const beforeTheMap = { ...draft, lesions: draft.lesions.filter((mark) => mark.continues) };
  expect(beyondFive(march, beforeTheMap)).toEqual(['6 unmarked, from month 3', '7 unmarked, from month 4']);

  const april = saved(draft, march);
  const corrected = saved(correcting(april), april);
  for (const later of [april, corrected, checkIn(5, corrected, {})]) expect(beyondFive(later)).toEqual(expected);
});

test('it is not taken for another that the map cannot hold in turn', () => {
  const both = checkIn(4, march, { gone: 1, others: 2 });
  expect(beyondFive(both)).toEqual(['6 marked, from month 3', '7 unmarked, from month 4']);
});

test('a check with a full map does not end it by silence, and one with room does', () => {
  const silent = checkIn(4, march, {});
  const mays = [{ others: 1 }, { gone: 2, others: 1 }, { gone: 1 }];
  expect(mays.flatMap((answers) => beyondFive(checkIn(5, silent, answers)))).toEqual([
    '6 unmarked, from month 3',
    '6 marked, from month 3',
    '6 gone, from month 3',
  ]);
});

test('once marked, it outlasts a check from a phone that never knew of it', () => {
  const elsewhere = checkIn(5, february, { gone: 1 }).checks.at(-1);
  expect(beyondFive(adding(elsewhere, marked))).toEqual(['6 marked, from month 3']);
});

test('a withdrawal neither splits it nor merges it with another', () => {
  const without = (month, history) => withWithdrawn(history, dayIn(5), history.checks[month - 2]);
  const markedLate = checkIn(5, checkIn(4, march, { others: 1 }), { gone: 2, others: 1 });
  expect(beyondFive(without(3, markedLate))).toEqual(['6 marked, from month 4']);
  expect(beyondFive(checkIn(6, without(4, marked), { gone: 1, others: 1 }))).toEqual(['6 marked, from month 3']);
  expect(beyondFive(without(4, checkIn(5, marked, { others: 1 })))).toEqual([
    '6 marked, from month 3',
    '7 unmarked, from month 5',
  ]);
});

test('added by a correction, it keeps its number from a lump that she notices later', () => {
  const silent = checkIn(3, february, {});
  const corrected = saved(pickSign(correcting(silent), 'right', 'lump', true), silent);
  expect(beyondFive(withNoticed(corrected, dayIn(4), 'right', ['lump']))).toEqual([
    '6 unmarked, from month 3',
    '7 marked, from month 4',
  ]);
});
