import type { GestureResponderEvent } from 'react-native';

/** Longer than a slow double tap, and shorter than reading what the first tap brought up. */
const DOUBLE_TAP_MS = 400;
/** A finger that bounces lands this near, and the middle of the next control is further. */
const SAME_SPOT = 24;

export interface Tap {
  x: number;
  y: number;
  /** When the finger touched, which on a busy phone is well before the app hears of it. */
  at: number;
}

/** Null for a press by key or by screen reader, which has no place on the screen. */
export function tapOf(event?: GestureResponderEvent): Tap | null {
  if (!event?.nativeEvent.pageX) return null;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  return { x: pageX, y: pageY, at: timestamp ?? event.timeStamp };
}

let latest: (Tap & { repeater?: string }) | null = null;

/**
 * False for the second half of a double tap, whichever control is under the finger by then.
 * A control that is meant to be tapped again and again names itself as the `repeater`.
 */
export function acceptTap(tap: Tap | null, repeater?: string): boolean {
  if (tap && latest && !(repeater && repeater === latest.repeater)) {
    const soon = Math.abs(tap.at - latest.at) < DOUBLE_TAP_MS;
    if (soon && Math.hypot(tap.x - latest.x, tap.y - latest.y) < SAME_SPOT) return false;
  }
  latest = tap && { ...tap, repeater };
  return true;
}
