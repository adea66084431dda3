import { describeMark, DISTANCES, LANDMARKS, MAP_GEOMETRY, pointAt, pointIn, SIDES } from '..';

test.each([
  ['right', 'outer'],
  ['left', 'inner'],
])('level with the nipple and left of it is nine o’clock, on her %s %s', (side, quadrant) => {
  const { x, y } = MAP_GEOMETRY[side].nipple;
  expect(describeMark({ side, x: x - 0.14, y })).toEqual({
    side,
    hour: 9,
    quadrant,
    distance: 'midway',
    landmark: null,
  });
});

test.each([
  [[12], 'upper', 'upper'],
  [[1, 2], 'upper_inner', 'upper_outer'],
  [[3], 'inner', 'outer'],
  [[4, 5], 'lower_inner', 'lower_outer'],
  [[6], 'lower', 'lower'],
  [[7, 8], 'lower_outer', 'lower_inner'],
  [[9], 'outer', 'inner'],
  [[10, 11], 'upper_outer', 'upper_inner'],
])('a mark placed by words at %j is described in the same words', (hours, right, left) => {
  for (const [side, quadrant] of Object.entries({ right, left })) {
    for (const hour of hours) {
      for (const distance of ['near_nipple', 'midway', 'near_edge']) {
        const position = describeMark({ side, ...pointAt(side, hour, distance) });
        expect(position).toEqual({ side, hour, quadrant, distance, landmark: null });
      }
    }
  }
});

const QUADRANTS = ['upper', 'lower', 'inner', 'outer', 'upper_inner', 'upper_outer', 'lower_inner', 'lower_outer'];

test.each([...QUADRANTS, ...LANDMARKS])('a mark placed in the region %s is described as there', (region) => {
  for (const side of SIDES) {
    for (const distance of DISTANCES) {
      const { landmark, quadrant } = describeMark({ side, ...pointIn(side, region, distance) });
      expect(landmark ?? quadrant).toBe(region);
    }
  }
});
