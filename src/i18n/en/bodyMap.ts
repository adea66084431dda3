export const bodyMap = {
  figure_zero: '{{side}} side, as someone facing you sees it, with no marks',
  figure_one: '{{side}} side, as someone facing you sees it, with 1 mark',
  figure_other: '{{side}} side, as someone facing you sees it, with {{count}} marks',
  labels: { armpit: 'Armpit', collarbone: 'Collarbone', breastbone: 'Breastbone' },
  side: { right: 'Right side', left: 'Left side' },
  hour: '{{hour}} o’clock',
  quadrants: {
    upper_outer: 'upper outer quadrant',
    lower_outer: 'lower outer quadrant',
    upper_inner: 'upper inner quadrant',
    lower_inner: 'lower inner quadrant',
    upper: 'between the upper quadrants',
    lower: 'between the lower quadrants',
    outer: 'between the outer quadrants',
    inner: 'between the inner quadrants',
  },
  // The `flat` wording names no nipple.
  places: {
    nipple: 'at or behind the nipple',
    nipple_flat: 'at the centre of the chest wall',
    near_nipple: 'near the nipple',
    near_nipple_flat: 'near the centre',
    midway: 'midway out',
    near_edge: 'near the edge',
    armpit: 'in the armpit',
    collarbone: 'by the collarbone',
  },
} as const;
