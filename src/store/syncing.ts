import { AppState } from 'react-native';
import { create } from 'zustand';

import { onConnectionChange } from '@/api/connection';
import { synchronize } from '@/sync/synchronize';

import { currentLink, memberLink } from './member';

const FIRST_RETRY_MS = 2000;
const REFRESH_MS = 60_000;

interface SyncStatus {
  /** Rounds that have failed in a row. */
  failures: number;
  lastError: unknown;
}

const HEALTHY: SyncStatus = { failures: 0, lastError: null };

export const useSyncStatus = create<SyncStatus>(() => HEALTHY);

let lastRound: Promise<unknown> = Promise.resolve();
let waitingRound: Promise<void> | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

async function runRound(): Promise<void> {
  waitingRound = null;
  const link = memberLink();
  let status = HEALTHY;
  try {
    await synchronize(link.replica, link.api);
  } catch (error) {
    status = { failures: useSyncStatus.getState().failures + 1, lastError: error };
    throw error;
  } finally {
    if (currentLink() === link) {
      useSyncStatus.setState(status);
      clearTimeout(timer);
      const backoff = FIRST_RETRY_MS * 2 ** (status.failures - 1);
      timer = setTimeout(syncWhileActive, status.failures > 0 ? Math.min(backoff, REFRESH_MS) : REFRESH_MS);
    }
  }
}

/** Resolves after a round that began after this call, so it covers all that was saved before it. */
export function syncNow(): Promise<void> {
  const round = (waitingRound ??= lastRound.then(runRound));
  lastRound = round.catch(() => undefined);
  return round;
}

/** A failure shows in `useSyncStatus` and is tried again. */
export const requestSync = (): void => void syncNow().catch(() => undefined);

function syncWhileActive(): void {
  if (AppState.currentState !== 'background') requestSync();
}

/** Keeps the open account in step with the server. Returns the way to stop. */
export function keepInSync(): () => void {
  const stopListening = onConnectionChange((online) => online && requestSync());
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && requestSync());
  return () => {
    stopListening();
    subscription.remove();
    clearTimeout(timer);
    useSyncStatus.setState(HEALTHY);
  };
}
