import {
  addMark,
  agendaFor,
  concernsOfSighting,
  editMark,
  identifyLump,
  moveSighting,
  newSighting,
  noticeSign,
  sightingLacks,
  sightingSoFar,
  SIGNS,
} from '..';
import { aHistory, aLesion, nextId, noonOf, withCheck } from '../../../testing/builders';
import { RECORD_SCHEMAS } from '../schemas';

const TODAY = '2027-03-20';
const noticed = (...signs) =>
  signs.reduce((draft, sign) => noticeSign(draft, sign, true), newSighting(nextId(), 'right', noonOf(TODAY), TODAY));

test.each(SIGNS)('%s is advised on before she has saved it, with no check', (sign) => {
  const level = sign === 'heat' || sign === 'fever' ? 'urgent' : 'book';
  expect(concernsOfSighting(noticed(sign), aHistory())).toMatchObject([
    { kind: sign, side: 'right', state: 'act', level },
  ]);
});

test('a lump needs its mark, and becomes a record that the server takes', () => {
  const onMap = { ...noticed('lump'), step: 'map' };
  const marked = addMark(onMap, aLesion('right'));
  expect([noticed(), noticed('lump'), onMap, marked].map((draft) => sightingLacks(draft, []))).toEqual([
    'signs',
    null,
    'mark',
    null,
  ]);
  const sighting = sightingSoFar({ ...marked, fluid: { colour: 'clear' } });
  expect(RECORD_SCHEMAS.sightings.validateSync(sighting, { stripUnknown: true })).toEqual(sighting);
  expect(sighting).not.toHaveProperty('fluid');
  expect(noticeSign(marked, 'lump', false).lesions).toEqual([]);
});

test('a lump that she follows stays one concern, and a new one takes the next number', () => {
  const history = withCheck(aHistory(), '2027-03-08', { right: { newLump: true } });
  const { lumps } = agendaFor({ lesions: [] }, history).right;
  const known = identifyLump(noticed('lump'), lumps[0], 'again');
  const fresh = identifyLump(known, null, nextId());
  expect([noticed('lump'), known, fresh].map((draft) => sightingLacks(draft, lumps))).toEqual([
    'which',
    'outcome',
    null,
  ]);
  expect(concernsOfSighting(editMark(known, 'again', { outcome: 'changed' }), history)).toMatchObject([
    { number: 1, firstNoticed: '2027-03-08' },
  ]);
  expect(concernsOfSighting(fresh, history)).toMatchObject([{ number: 2, firstNoticed: TODAY }]);
});

test('changing sides keeps the signs that apply there, and no mark', () => {
  const draft = addMark(noticed('lump', 'nipple_in'), aLesion('right'));
  expect(moveSighting(draft, 'left', 'flat')).toMatchObject({ side: 'left', signs: ['lump'], lesions: [] });
});

test('she is asked which lump it is when a check has recorded one since she marked it', () => {
  const left = { ...addMark(noticed('lump'), aLesion('right')), step: 'map' };
  const { lumps } = agendaFor(left, withCheck(aHistory(), TODAY, { right: { newLump: true } })).right;
  expect(sightingLacks(left, lumps)).toBe('which');
  expect(identifyLump(left, null, nextId()).lesions).toEqual(left.lesions);
});
