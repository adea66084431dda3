import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until the system has answered, so nothing moves by mistake. */
export const useReducedMotion = create<boolean>(() => true);

/** Returns the way to stop. */
export function watchReducedMotion(): () => void {
  const note = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(note);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  return () => subscription.remove();
}
