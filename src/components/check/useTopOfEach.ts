import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a screen's scroller, which goes back to its top whenever the step changes. */
export function useTopOfEach(step: unknown): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  return scroller;
}
