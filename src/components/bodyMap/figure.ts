/** The body map's drawing, as plain data for the app and the clinician's summary. */
import { MAP_GEOMETRY } from '../../rules/mapGeometry';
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
  '772,0 C770,40 752,66 704,82 C630,106 520,120 440,128 C396,104 340,92 280,98 C230,102 190,104 140,94 C90,84 44,72 0,58';
const UNDER_ARM = '0,286 C50,300 104,312 142,340 C186,374 206,430 228,490';
const WAIST = 'C332,880 340,940 346,1000';
const FLANK = `C256,566 296,700 318,820 ${WAIST}`;
const FLANK_ROUND_BREAST = 'C240,524 256,560 272,592 C262,670 276,744 318,796';
const BREAST =
  'M318,440 C296,490 278,540 272,592 C262,670 276,744 318,796 C366,856 446,884 540,884 C676,884 790,820 830,700';
const CHEST_FOLD = 'M168,236 C236,256 290,310 316,392';
const ARMPIT_CREASES = 'M176,300 C208,314 232,344 244,384';
const COLLARBONES = 'M452,166 C530,150 600,168 680,182 C750,194 810,190 868,206 M972,206 C982,203 992,201 1000,199';
const THROAT = 'M818,64 C836,108 856,144 880,172 M892,204 C904,226 936,226 948,204 M960,172 C974,156 988,134 1000,112';
const SCAR = 'M340,560 C450,622 620,648 780,628';
const SCAR_MARKS = 'M404,574 L392,604 M476,598 L468,630 M552,613 L548,645 M630,619 L629,651 M708,618 L710,650';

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
  const hands = Array.from({ length: 12 }, (_, hour) => {
    const angle = (hour * Math.PI) / 6;
    const at = (distance: number): string =>
      `${Math.round(CENTRE.x + distance * Math.sin(angle))},${Math.round(CENTRE.y - distance * Math.cos(angle))}`;
    return `M${at(hour % 3 === 0 ? 84 : RADIUS - 26)} L${at(RADIUS)}`;
  });
  return `${circle(CENTRE.x, CENTRE.y, RADIUS)} ${hands.join(' ')}`;
}

function rightSide(state: SideState): FigurePath[] {
  const flat = state === 'flat';
  const lowerEdge = `${UNDER_ARM} ${flat ? FLANK : `${FLANK_ROUND_BREAST} ${WAIST}`}`;
  const areola = circle(CENTRE.x, CENTRE.y, 56);
  const centre = {
    natural: `${areola} ${circle(CENTRE.x, CENTRE.y, 16)}`,
    // A reconstructed breast may have no nipple, so only its place is shown.
    reconstructed: areola,
    flat: `${SCAR} ${SCAR_MARKS}`,
  }[state];
  return [
    { kind: 'body', d: `M1000,1000 L1000,0 L${NECK_AND_SHOULDER} L${lowerEdge} Z` },
    { kind: 'guide', d: `${clockGuides()} M${toUnits(breastboneX)},260 L${toUnits(breastboneX)},800` },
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
    { name: 'breastbone', x: across(980), y: 912, anchor: right ? 'end' : 'start' },
  ];
}
