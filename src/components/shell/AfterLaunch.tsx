import { useEffect, useState, type ReactNode } from 'react';

const SETTLE_MS = 400;

/** Mounts its children shortly after the screen around it is drawn, so that their work does not slow the launch. */
export function AfterLaunch({ children }: { children: ReactNode }): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return painted && children;
}
