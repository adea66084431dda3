import type { GestureResponderEvent } from 'react-native';

/** Longer than a slow double tap, and shorter than reading what the first tap brought up. */
const DOUBLE_TAP_MS = 400;
/** A finger that bounces lands this near, and the middle of the next control is further. */
const SAME_SPOT = 24;

export interface Tap {
  /** A press by key or by screen reader has none. */
  spot?: { x: number; y: number };
  /** When the finger touched, which on a busy phone is well before the app hears of it. */
  at: number;
}

export function tapOf(event?: GestureResponderEvent): Tap | null {
  if (!event) return null;
  const { pageX, pageY, timestamp, touches } = event.nativeEvent;
  const at = timestamp ?? event.timeStamp;
  if (pageX) return { spot: { x: pageX, y: pageY }, at };
  return touches ? null : { at };
}

type Press = Tap & { control?: string };

function isSamePlace(a: Press, b: Press): boolean {
  if (!a.spot || !b.spot) return a.control === b.control;
  return Math.hypot(a.spot.x - b.spot.x, a.spot.y - b.spot.y) < SAME_SPOT;
}

let latest: Press | null = null;

/**
 * False for the second half of a double tap, whichever control is under the finger by then, and for a key struck twice
 * on one control. A `repeatable` control takes each of its own.
 */
export function acceptTap(tap: Tap | null, control?: string, repeatable = false): boolean {
  const press = tap && { ...tap, control };
  if (press && latest && !(repeatable && control === latest.control)) {
    if (Math.abs(press.at - latest.at) < DOUBLE_TAP_MS && isSamePlace(press, latest)) return false;
  }
  latest = press;
  return true;
}
