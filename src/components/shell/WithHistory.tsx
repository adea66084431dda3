import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useMember } from '@/store/member';
import { askForHistory, isPreviewing } from '@/store/preview';

/** Mounts its children once her records are in memory, and has those read as soon as a frame is drawn without them. */
export function WithHistory({ children }: { children: ReactNode }): ReactNode {
  const waiting = useMember(isPreviewing);
  useEffect(() => {
    if (waiting) requestAnimationFrame(askForHistory);
  }, [waiting]);
  return !waiting && children;
}

/** A navigator's `screenLayout`. A link, or a quick tap, reaches no screen but Home before her history does. */
export function homeFirst({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return route.name === '(tabs)' || route.name === 'index' ? children : <WithHistory>{children}</WithHistory>;
}
