import fc from 'fast-check';

import { causeInWords } from '@/components/report/verdictWords';
import { buildSummary } from '@/components/summary/buildSummary';
import { summaryHtml } from '@/components/summary/summaryHtml';
import { summaryText } from '@/components/summary/summaryText';
import { openReplica } from '@/replica/replica';
import {
  describeMark,
  inForce,
  landmarkPoint,
  pointAt,
  readConcerns,
  readReport,
  SIDE_STATES,
  SIDES,
  SIGNS,
} from '@/rules';
import { readHandover } from '@/rules/concerns/handover';

import { aCheck, aHistory, aLesion, aProfile } from '../../../testing/builders';
import { RELEASED_READINGS, RELEASED_TODAY, releasedPhoneDatabase } from '../../../testing/released';
import { mapDrawing } from './mapDrawing';
import { shownAt, storedAt } from './mapViews';
import { markForClinician, placeInWords } from './markWords';
import { signDrawing } from './signDrawings';

// The printed page takes only colours from the theme.
jest.mock('react-native', () => ({ StyleSheet: { create: (styles) => styles } }));

/** What she reads, and what her clinician must then read. */
const SAME_PLACE = {
  'Upper, toward the armpit': 'upper outer quadrant',
  'Upper, in the middle': '12 o’clock, between the upper quadrants',
  'Upper, toward the breastbone': 'upper inner quadrant',
  'Outer, toward the arm': 'between the outer quadrants',
  'Inner, toward the breastbone': 'between the inner quadrants',
  'Lower, toward the arm': 'lower outer quadrant',
  'Lower, in the middle': '6 o’clock, between the lower quadrants',
  'Lower, toward the breastbone': 'lower inner quadrant',
  'At the nipple': 'at or behind the nipple',
};

/** Where a drawing shows this text, in shares of its width and height. */
function placeOfText({ frame: [left, top, width, height], shapes }, text) {
  const [, x, y] = /translate\((\S+) (\S+)\)/.exec(shapes.find((shape) => shape.text === text).transform);
  return { x: (x - left) / width, y: (y - top) / height };
}

const herMap = (side, marks = [], state = 'natural') => mapDrawing({ side, state, marks }, 'mirror');
const share = fc.noBias(fc.integer({ min: 0, max: 1000 })).map((thousandths) => thousandths / 1000);

test('any tap gets the same side and region on her map, in the report and in the clinician’s summary', () => {
  const seen = new Set();
  const taps = fc.property(
    fc.constantFrom(...SIDES),
    fc.constantFrom(...SIDE_STATES),
    share,
    share,
    (side, state, x, y) => {
      const point = storedAt(side, state, { x, y });
      fc.pre(point !== null);
      const mark = { ...aLesion(side, point), number: 1 };
      const place = placeInWords(mark, state);
      seen.add(describeMark(mark).landmark ?? describeMark(mark).quadrant);

      const drawn = placeOfText(herMap(side, [mark], state), '1');
      expect(drawn.x).toBeCloseTo(x);
      if (point.y > 0) expect(drawn.y).toBeCloseTo(y);

      const check = aCheck('2027-01-08', { [side]: { newLump: true, lesionsReported: 1, state }, lesions: [mark] });
      const history = inForce(aHistory({ profile: aProfile({ [`${side}SideState`]: state }), checks: [check] }));
      const concerns = readConcerns(history, '2027-01-08');
      const [cause] = readReport(history.checks[0], history, concerns).concerns;
      expect([cause.side, causeInWords(cause, check).detail]).toEqual([side, place]);

      const summary = buildSummary(readHandover(history, concerns, '2027-01-08', 'none'), history, '2027-01-08');
      const [line] = /Lump 1: .*/.exec(summaryText(summary));
      expect(line.toLowerCase()).toContain(`${side} side, `);
      expect(line).toContain(SAME_PLACE[place] ?? place.toLowerCase());
      if (state === 'flat') expect(`${place} ${line}`).not.toMatch(/nipple|breast\b/);

      // The printed figure is her map seen from the other side.
      const [, herX, herY] = /translate\((\S+) (\S+)\)/.exec(herMap(side, [mark]).shapes.at(-1).transform);
      expect(summaryHtml(summary)).toContain(`translate(${-herX} ${herY})`);
    },
  );
  fc.assert(taps, { seed: 12, numRuns: 400 });
  expect(seen.size).toBeGreaterThanOrEqual(16);
});

describe.each(SIDES)('on her %s side', (side) => {
  const wordsAt = (shown) => placeInWords({ side, ...storedAt(side, 'natural', shown) });

  test('her armpit is on that side of her map, and on the other for a clinician', () => {
    const armpitLies = (view) => {
      const drawing = mapDrawing({ side, state: 'natural', marks: [] }, view);
      return placeOfText(drawing, 'Armpit').x > placeOfText(drawing, 'Breastbone').x ? 'right' : 'left';
    };
    expect(armpitLies('mirror')).toBe(side);
    expect(armpitLies('clinician')).not.toBe(side);
  });

  test.each([
    ['Armpit', 'In the armpit', 0.05, 0.018],
    ['Collarbone', 'By the collarbone', 0.09, 0.018],
    ['Breastbone', 'By the breastbone', 0.015, 0.11],
  ])('every corner of the word "%s" is "%s"', (word, place, across, down) => {
    const { x, y } = placeOfText(herMap(side), word);
    const corners = [-across, across].flatMap((dx) => [-down, down].map((dy) => ({ x: x + dx, y: y + dy })));
    expect(corners.map(wordsAt)).toEqual(Array(4).fill(place));
  });

  test.each([
    ['under her arm', 0.92, 0.8],
    ['above her shoulder', 0.6, 0.05],
    ['on her other breast', 0.1, 0.7],
  ])('a tap %s places nothing', (_, x, y) => {
    for (const state of SIDE_STATES) expect(storedAt(side, state, { x: side === 'right' ? x : 1 - x, y })).toBeNull();
  });
});

test('the marks that version 0.1.0 stored keep their side, their region and their spot on her body', async () => {
  const stamps = { newId: () => 'id', now: () => `${RELEASED_TODAY}T10:00:00.000Z`, today: () => RELEASED_TODAY };
  const { history } = (await openReplica(await releasedPhoneDatabase(), stamps)).snapshot();
  const marks = history.checks.flatMap(({ lesions }) => lesions).filter(({ id }) => id in RELEASED_READINGS.marks);

  expect(Object.fromEntries(marks.map((mark) => [mark.id, describeMark(mark)]))).toEqual(RELEASED_READINGS.marks);
  const underEach = marks.map(({ side, x, y }) => ({ side, ...storedAt(side, 'natural', shownAt(side, { x, y })) }));
  expect(underEach.map((point) => placeInWords(point))).toEqual([
    'Upper, toward the armpit',
    'In the armpit',
    'By the collarbone',
    'At the nipple',
  ]);
});

test.each([
  ['right', pointAt('right', 9, 'midway'), 'Right side, 9 o’clock, between the outer quadrants, midway out'],
  ['left', pointAt('left', 9, 'near_edge'), 'Left side, 9 o’clock, between the inner quadrants, near the edge'],
  ['left', pointAt('left', 4, 'near_nipple'), 'Left side, 4 o’clock, lower outer quadrant, near the nipple'],
  ['left', landmarkPoint('left', 'below_breast'), 'Left side, 6 o’clock, below the breast'],
  // Where version 0.1.0 wrote the names of these three.
  ['right', { x: 0.08, y: 0.44 }, 'Right side, in the armpit (axilla)'],
  ['right', { x: 0.64, y: 0.24 }, 'Right side, by the collarbone'],
  ['left', { x: 0.12, y: 0.9 }, 'Left side, by the breastbone'],
])('a clinician reads a mark on her %s at %j as "%s"', (side, point, words) =>
  expect(markForClinician({ side, ...point })).toBe(words),
);

test('a mark on top of another shows both numbers', () => {
  const marks = [2, 5].map((number) => ({ ...aLesion('left', landmarkPoint('left', 'armpit')), number }));
  expect(herMap('left', marks).shapes.at(-1).text).toBe('2,5');
});

test.each(SIDE_STATES)('no two signs share a drawing on a %s side', (state) => {
  expect(new Set(SIGNS.map((sign) => JSON.stringify(signDrawing(sign, state)))).size).toBe(SIGNS.length);
});
