/** The body map's drawing, as plain data for the app and the clinician's summary. */
import { MAP_GEOMETRY } from '../../rules/check/mapGeometry';
import type { Side, SideState } from '../../rules/types';

/** The side of the square viewBox. A mark at (x, y) is drawn at (x * FIGURE_SIZE, y * FIGURE_SIZE). */
export const FIGURE_SIZE = 1000;

export interface FigurePath {
  d: string;
  /** `body` is filled and not stroked. The rest are stroked and not filled, each fainter than the last. */
  kind: 'body' | 'outline' | 'detail' | 'guide';
}

/** Stroke widths that suit the drawing, in its own units. */
export const FIGURE_STROKES = { outline: 7, detail: 5, guide: 2.5 } as const;

export interface FigureLabel {
  name: 'armpit' | 'collarbone' | 'breastbone';
  x: number;
  /** The text's baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

// Her right side, in absolute `x,y` pairs so that the left is its mirror image.
const NECK_AND_SHOULDER =
  '776,0 C774,40 756,62 708,78 C636,102 540,118 462,118 C404,118 366,96 296,96 C240,96 196,102 140,92 C90,82 44,70 0,56';
const UNDER_ARM = '0,286 C50,300 104,312 142,340 C186,374 206,430 228,490';
const WAIST = 'C330,850 340,930 346,1000';
const FLANK = `C254,562 294,664 316,774 ${WAIST}`;
const FLANK_ROUND_BREAST = 'C240,524 254,560 271,596 C266,670 282,728 316,774';
const BREAST =
  'M306,456 C286,500 274,548 271,596 C266,670 282,728 316,774 C366,850 452,900 550,900 C672,900 776,822 814,712';
const CHEST_FOLD = 'M150,226 C236,246 300,306 314,384';
const ARMPIT_CREASES = 'M178,304 C208,318 230,344 240,378';
const COLLARBONES = 'M452,166 C530,150 600,168 680,182 C750,194 810,190 868,206 M972,206 C982,203 992,201 1000,199';
const THROAT = 'M818,64 C836,108 856,144 880,172 M892,204 C904,226 936,226 948,204 M960,172 C974,156 988,134 1000,112';
const SCAR = 'M346,548 C450,616 620,648 776,630';

function circle(x: number, y: number, radius: number): string {
  const pull = radius * 0.5523;
  const quarters = [
    [x + pull, y - radius, x + radius, y - pull, x + radius, y],
    [x + radius, y + pull, x + pull, y + radius, x, y + radius],
    [x - pull, y + radius, x - radius, y + pull, x - radius, y],
    [x - radius, y - pull, x - pull, y - radius, x, y - radius],
  ].map((curve) => `C${curve.map((value, index) => `${Math.round(value)}${index % 2 ? ' ' : ','}`).join('')}`);
  return `M${x},${y - radius} ${quarters.join('')}Z`;
}

const { nipple, breastRadius, breastboneX } = MAP_GEOMETRY.right;
const toUnits = (share: number): number => Math.round(share * FIGURE_SIZE);
const CENTRE = { x: toUnits(nipple.x), y: toUnits(nipple.y) };
const RADIUS = toUnits(breastRadius);

function clockGuides(): string {
  const ticks = Array.from({ length: 12 }, (_, hour) => {
    const angle = (hour * Math.PI) / 6;
    const at = (distance: number): string =>
      `${Math.round(CENTRE.x + distance * Math.sin(angle))},${Math.round(CENTRE.y - distance * Math.cos(angle))}`;
    return `M${at(RADIUS - (hour % 3 === 0 ? 48 : 24))} L${at(RADIUS)}`;
  });
  return `${circle(CENTRE.x, CENTRE.y, RADIUS)} ${ticks.join(' ')}`;
}

function rightSide(state: SideState): FigurePath[] {
  const flat = state === 'flat';
  const lowerEdge = `${UNDER_ARM} ${flat ? FLANK : `${FLANK_ROUND_BREAST} ${WAIST}`}`;
  const areola = circle(CENTRE.x, CENTRE.y, 56);
  const centre = {
    natural: `${areola} ${circle(CENTRE.x, CENTRE.y, 16)}`,
    // A reconstructed breast may have no nipple, so only its place is shown.
    reconstructed: areola,
    flat: SCAR,
  }[state];
  return [
    { kind: 'body', d: `M1000,1000 L1000,0 L${NECK_AND_SHOULDER} L${lowerEdge} Z` },
    { kind: 'guide', d: `${clockGuides()} M${toUnits(breastboneX)},260 L${toUnits(breastboneX)},856` },
    { kind: 'detail', d: `${THROAT} ${COLLARBONES} ${CHEST_FOLD} ${ARMPIT_CREASES} ${centre}` },
    { kind: 'outline', d: `M${NECK_AND_SHOULDER} M${lowerEdge}${flat ? '' : ` ${BREAST}`}` },
  ];
}

/** One side of the chest as someone facing her sees it, in drawing order. */
export function figurePaths(side: Side, state: SideState): FigurePath[] {
  const paths = rightSide(state);
  if (side === 'right') return paths;
  return paths.map(({ d, kind }) => ({ kind, d: d.replace(/\d+(?=,)/g, (x) => `${FIGURE_SIZE - Number(x)}`) }));
}

/** Where each landmark's name fits, for text up to about 42 units high. */
export function figureLabels(side: Side): FigureLabel[] {
  const right = side === 'right';
  const across = (x: number): number => (right ? x : FIGURE_SIZE - x);
  return [
    { name: 'armpit', x: across(24), y: 452, anchor: right ? 'start' : 'end' },
    { name: 'collarbone', x: across(640), y: 252, anchor: 'middle' },
    { name: 'breastbone', x: across(984), y: 916, anchor: right ? 'end' : 'start' },
  ];
}
