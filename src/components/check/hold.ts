import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useHolds = create<string[]>(() => []);

/** Holds Next back, with this reason, while a field shows something that the draft cannot take. */
export function useHold(reason: string | null): void {
  useLayoutEffect(() => {
    if (!reason) return;
    useHolds.setState((holds) => [...holds, reason], true);
    return () => useHolds.setState((holds) => holds.filter((hold) => hold !== reason), true);
  }, [reason]);
}

export const useFirstHold = (): string | undefined => useHolds((holds) => holds[0]);
