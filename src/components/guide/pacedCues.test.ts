import { alongPath, surrounds } from '@/components/bodyMap/drawing';
import { silhouette, UNITS } from '@/components/bodyMap/figure';
import { describeMark, landmarkPoint, SIDES } from '@/rules';

import { pacedCues } from './pacedCues';
import { guideSteps, pacedSteps } from './wording';

const regions = pacedCues('right').flatMap(({ region }) => region ?? []);
const isLit = (x: number, y: number) => regions.some(({ area }) => surrounds(area, x, y));

test.each(SIDES)('her %s side is felt for three minutes, from collarbone to armpit', (side) => {
  const feeling = pacedCues(side).filter(({ region }) => region);
  expect(feeling.reduce((sum, { seconds }) => sum + seconds, 0)).toBe(180);
  expect([feeling[0].id, feeling.at(-1).id]).toEqual(['collarbone', 'armpitLowered']);
});

test('the lit regions leave out no part of the breast, and reach all round it', () => {
  const grid = Array.from({ length: 2500 }, (_, index) => [(index % 50) * 20 + 3, Math.floor(index / 50) * 20 + 3]);
  const onBreast = ([x, y]) =>
    [null, 'nipple'].includes(describeMark({ side: 'right', x: x / UNITS, y: y / UNITS }).landmark);
  expect(grid.filter(onBreast).filter(([x, y]) => !isLit(x, y))).toEqual([]);

  const around = ['armpit', 'collarbone', 'upper_chest', 'breastbone', 'below_breast', 'flank'];
  const points = around.map((landmark) => landmarkPoint('right', landmark));
  expect(points.filter(({ x, y }) => !isLit(x * UNITS + 1, y * UNITS))).toEqual([]);
});

test('the fingers stay on her body and inside the lit region', () => {
  for (const { area, route } of regions) {
    const points = alongPath(route, 40);
    expect(points).toHaveLength(40);
    expect(points.filter(([x, y]) => !surrounds(area, x, y) || !surrounds(silhouette('flat', UNITS), x, y))).toEqual(
      [],
    );
  }
});

test.each(SIDES)('a flat %s side is told of no nipple or breast, and every step has its words', (side) => {
  for (const { title, caption } of [...pacedSteps(side, 'flat'), ...guideSteps(side, 'flat')]) {
    expect(`${title}: ${caption}`).toMatch(/^\w.+: \w.+\.$/);
    expect(`${title} ${caption}`).not.toMatch(/nipple|breasts?\b/i);
  }
});
