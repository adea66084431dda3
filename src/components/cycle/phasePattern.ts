import type { Phase } from '@/rules';

export const PATTERN_HEIGHT = 6;
const TILE_WIDTH = 8;

/** One tile of each pattern, drawn from its top left corner: stripes, dots, crosses and a wave. */
const TILES: Record<Phase, string> = {
  menstrual: 'm2 5.5l4 -5',
  follicular: 'm3.3 3a0.7 0.7 0 1 0 1.4 0a0.7 0.7 0 1 0 -1.4 0',
  ovulatory: 'm2 1l4 4m0 -4l-4 4',
  luteal: 'm0 3q2 -4 4 0t4 0',
};

/** A strip of whole tiles, centred in `width`. A plain path needs no SVG ids, which clash between screens. */
export function patternPath(phase: Phase, x: number, y: number, width: number): string {
  const tiles = Math.floor(width / TILE_WIDTH);
  const start = x + (width - tiles * TILE_WIDTH) / 2;
  return Array.from({ length: tiles }, (_, tile) => `M${start + tile * TILE_WIDTH} ${y}${TILES[phase]}`).join('');
}
