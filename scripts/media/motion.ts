export type Point = readonly [x: number, y: number];

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const degrees = (angle: number): number => (angle * 180) / Math.PI;
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;
export const mixPoints = (from: Point, to: Point, share: number): Point => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
];

/** Mixes two sets of numbers key by key: a pose, or a camera. */
export function blend<Key extends string>(
  from: Record<Key, number>,
  to: Record<Key, number>,
  share: number,
): Record<Key, number> {
  const mixed = { ...from };
  for (const key in from) mixed[key] = mix(from[key], to[key], share);
  return mixed;
}

/** 0 until `start` and 1 from `end`, at a steady rate between. */
export function progress(time: number, start: number, end: number): number {
  return Math.min(1, Math.max(0, (time - start) / (end - start)));
}

/** Like `progress`, but it starts and stops gently. */
export function ease(time: number, start: number, end: number): number {
  return (1 - Math.cos(Math.PI * progress(time, start, end))) / 2;
}

/** The point at a distance from another. 0 degrees is straight down and 90 is toward +x. */
export function toward([x, y]: Point, angle: number, distance: number): Point {
  return [x + distance * Math.sin(radians(angle)), y + distance * Math.cos(radians(angle))];
}

/** The point at a share of a polyline's length. */
export function along(points: Point[], share: number): Point {
  const legs = points.slice(1).map((to, index) => {
    const from = points[index] ?? to;
    return { from, to, length: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });
  let left = share * legs.reduce((sum, leg) => sum + leg.length, 0);
  for (const { from, to, length } of legs) {
    if (left < length) return mixPoints(from, to, left / length);
    left -= length;
  }
  return points.at(-1) ?? [0, 0];
}

/** Where a moving point has been from time 0 until `time`. */
export function trace(position: (time: number) => Point, time: number): Point[] {
  const samplesPerSecond = 60;
  return Array.from({ length: Math.floor(time * samplesPerSecond) + 1 }, (_, step) =>
    position(step / samplesPerSecond),
  );
}
