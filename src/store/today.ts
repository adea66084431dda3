import { AppState } from 'react-native';
import { create } from 'zustand';

import { today } from '@/platform/stamps';
import type { LocalDate } from '@/rules';

const CHECK_EVERY_MS = 30_000;

/** Her calendar day. Screens read it here, so that they turn over at midnight. */
export const useToday = create<LocalDate>(today);

export function watchToday(): () => void {
  const refresh = (): void => useToday.setState(today(), true);
  refresh();
  const timer = setInterval(refresh, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', refresh);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
