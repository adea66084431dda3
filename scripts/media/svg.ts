import type { Point } from './motion';

/** Frames are square, with x from -360 to 360 so that the left side is the right one mirrored. */
export const FRAME = 720;

// Blues rather than a skin tone, so that the figure is nobody in particular.
export const INK = {
  ground: '#141b24',
  panel: '#0d1218',
  bed: '#1c2733',
  linen: '#27374a',
  scenery: '#51677f',
  body: '#35506d',
  hair: '#10161e',
  line: '#d5e5f5',
  workingArm: '#2f83cf',
  accent: '#4facfe',
  touch: '#ffe08a',
  forbid: '#ff7b72',
  text: '#ffffff',
} as const;

export const xy = ([x, y]: Point): string => `${x.toFixed(1)},${y.toFixed(1)}`;
export const polyline = (points: Point[]): string => `M${points.map(xy).join(' ')}`;

export const stroke = (d: string, colour: string, width: number, extra = ''): string =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" ${extra}/>`;
export const shape = (d: string, fill: string, edge = 'none', width = 3): string =>
  `<path d="${d}" fill="${fill}" stroke="${edge}" stroke-width="${width}"/>`;
export const group = (transform: string, art: string): string => `<g transform="${transform}">${art}</g>`;
export const faded = (opacity: number, art: string): string =>
  opacity > 0 ? `<g opacity="${opacity}">${art}</g>` : '';
export const mirrored = (art: string): string => group('scale(-1 1)', art);
export const bothSides = (art: string): string => art + mirrored(art);

export const disc = ([x, y]: Point, radius: number, height = radius): string =>
  `M${xy([x - radius, y])}a${radius},${height} 0 1 0 ${2 * radius},0a${radius},${height} 0 1 0 ${-2 * radius},0Z`;

export const box = (x: number, y: number, width: number, height: number, corner: number): string =>
  `M${x + corner},${y}H${x + width - corner}q${corner},0 ${corner},${corner}V${y + height - corner}` +
  `q0,${corner} ${-corner},${corner}H${x + corner}q${-corner},0 ${-corner},${-corner}V${y + corner}q0,${-corner} ${corner},${-corner}Z`;

/** Overlapping shapes under one outline: every edge is drawn first, then every fill covers the inner ones. */
export function merged(paths: string[], fill: string, width = 3): string {
  return paths.map((d) => stroke(d, INK.line, 2 * width)).join('') + paths.map((d) => shape(d, fill)).join('');
}
