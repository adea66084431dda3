/**
 * Her right side as someone facing her sees it, with the arm raised. A stored point (x, y) of that side lies at
 * (x * UNITS, y * UNITS), and every other view is a mirror image of this one.
 */
import { MAP_GEOMETRY, type SideState } from '@/rules';

import { circle, flippedAbout, type Stroke } from './drawing';

export const UNITS = 1000;

const { nipple, breastboneX } = MAP_GEOMETRY.right;
const MIDLINE = breastboneX * UNITS;
const aroundNipple = (radius: number): string => circle(nipple.x * UNITS, nipple.y * UNITS, radius);

const NECK_TO_ELBOW =
  '750,-200 C758,-130 760,-60 742,-18 C720,32 610,58 512,70 C470,62 446,22 384,4 C326,-12 274,-14 212,-46 C140,-82 70,-110 -20,-140';
const UNDER_ARM = '-20,244 C40,272 116,294 156,350 C190,398 206,458 232,520';
const WAIST = 'C334,856 348,930 350,1020';
const FLAT_FLANK = `C264,598 300,690 318,784 ${WAIST}`;
const BREAST_SIDE = 'C242,544 252,566 262,586 C256,664 278,732 318,784';
const BREAST =
  'M310,440 C284,484 266,534 262,586 C256,664 278,732 318,784 C372,856 456,900 550,900 C680,900 792,822 826,696';
const UNDER_BREAST =
  'M318,784 C372,856 456,900 550,900 C680,900 792,822 826,696 C812,846 696,940 556,940 C466,940 384,904 332,846 Z';
const ARMPIT_HOLLOW =
  'M128,196 C226,226 300,310 310,440 C290,474 276,508 268,546 C232,478 224,408 198,340 C180,292 160,240 128,196 Z';
const CHEST_FOLD = 'M128,196 C178,211 222,241 254,284';
const SHOULDER_CREASE = 'M512,70 C488,78 466,94 452,116';
const COLLARBONE = 'M506,146 C570,136 630,156 700,168 C764,179 822,174 866,196';
const THROAT = 'M812,-10 C826,56 848,112 878,156 M896,196 C902,208 910,213 920,213';
const JAW = 'M730,-200 C770,-130 850,-76 920,-76';
const UNDER_JAW = 'M754,-164 C796,-112 862,-76 920,-76 L920,-22 C860,-22 800,-58 757,-110 Z';
const SCAR = 'M352,552 C456,612 620,644 776,632';

const flankOf = (state: SideState): string =>
  `${UNDER_ARM} ${state === 'flat' ? FLAT_FLANK : `${BREAST_SIDE} ${WAIST}`}`;

/** This side of her body, as far across as `innerEdge`. */
export const silhouette = (state: SideState, innerEdge: number): string =>
  `M${innerEdge},1020 L${innerEdge},-200 L${NECK_TO_ELBOW} L${flankOf(state)} Z`;

const outline = (d: string): Stroke => ({ d, stroke: 'figureLine', width: 8 });
const detail = (d: string): Stroke => ({ d, stroke: 'figureLine', width: 7, opacity: 0.6 });
const shade = (d: string): Stroke => ({ d, fill: 'figureShade' });

const CHESTS: Record<SideState, Stroke[]> = {
  natural: [
    { d: aroundNipple(54), fill: 'figureLine', opacity: 0.14 },
    outline(BREAST),
    { ...detail(aroundNipple(54)), width: 4 },
    { d: aroundNipple(15), fill: 'figureLine', opacity: 0.8 },
  ],
  // It may have no nipple, so only the place of one is shown.
  reconstructed: [outline(BREAST), { ...detail(aroundNipple(48)), dash: '1 19' }],
  flat: [{ d: SCAR, stroke: 'figureLine', width: 26, opacity: 0.12 }, detail(SCAR)],
};

const half = (state: SideState, onSkin: Stroke[] = []): Stroke[] => [
  // A little past the midline, so that no seam shows between the halves.
  { d: silhouette(state, MIDLINE + 2), fill: 'figure' },
  shade(`${ARMPIT_HOLLOW} ${UNDER_JAW} ${state === 'flat' ? '' : UNDER_BREAST}`),
  ...onSkin,
  // Trims what was laid on the skin.
  { d: `M${flankOf(state)} L-20,1020 Z M${NECK_TO_ELBOW} L-20,-200 Z`, fill: 'figureGround' },
  detail(`${THROAT} ${COLLARBONE} ${SHOULDER_CREASE} ${CHEST_FOLD}`),
  ...CHESTS[state],
  outline(`M${NECK_TO_ELBOW} M${flankOf(state)}`),
  { d: `${JAW} L${MIDLINE},-200 Z`, fill: 'figure' },
  outline(JAW),
];

/** Her whole chest, with the other side veiled. `onSkin` goes on this side, under the figure's lines. */
export const torso = (state: SideState, otherState: SideState, onSkin?: Stroke[]): Stroke[] => [
  ...flippedAbout(MIDLINE, half(otherState)),
  ...half(state, onSkin),
  { d: `M${MIDLINE},-200 h${UNITS} v1220 h${-UNITS} Z`, fill: 'figureGround', opacity: 0.6 },
];
