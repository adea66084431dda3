import { useDeferredValue, type ReactNode } from 'react';

/** Drawn just after the rest of its screen, so that the first frame comes sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
