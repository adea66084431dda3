import { landmarkPoint, pointAt } from '@/rules';

import { markForClinician } from './markWords';

test.each([
  ['right', pointAt('right', 9, 'midway'), 'Right side, 9 o’clock, between the outer quadrants, midway out'],
  ['left', pointAt('left', 9, 'near_edge'), 'Left side, 9 o’clock, between the inner quadrants, near the edge'],
  ['left', pointAt('left', 4, 'near_nipple'), 'Left side, 4 o’clock, lower outer quadrant, near the nipple'],
  ['right', landmarkPoint('right', 'armpit'), 'Right side, in the armpit (axilla)'],
  ['right', landmarkPoint('right', 'nipple'), 'Right side, at or behind the nipple'],
])('a mark on her %s at %j reads "%s"', (side, point, words) =>
  expect(markForClinician({ side, ...point })).toBe(words),
);

test('a flat side has no nipple to name', () => {
  const points = [landmarkPoint('left', 'nipple'), pointAt('left', 2, 'near_nipple')];
  expect(points.map((point) => markForClinician({ side: 'left', ...point }, 'flat'))).toEqual([
    'Left side, at the centre of the chest wall',
    'Left side, 2 o’clock, upper outer quadrant, near the centre',
  ]);
});
