import { AppState } from 'react-native';
import { create } from 'zustand';

import { ApiError } from '@/api/client';
import { isOnline, onConnectionChange, reportOffline } from '@/api/connection';
import { HEALTHY, Scheduler, type SyncStatus } from '@/sync/scheduler';

import { memberLink } from './member';

export const useSyncStatus = create<SyncStatus>(() => HEALTHY);

let current: Scheduler | null = null;

/** Resolves after a round that began after this call, so it covers all that was saved before it. */
export const syncNow = (): Promise<void> => current?.syncNow() ?? Promise.reject(new ApiError('unauthorized'));

/** A failure shows in `useSyncStatus` and is tried again. */
export const requestSync = (): void => void syncNow().catch(() => undefined);

/** Keeps the open account in step with the server while the app is in front and online. Returns the way to stop. */
export function keepInSync(): () => void {
  const { replica, api } = memberLink();
  const scheduler: Scheduler = new Scheduler(replica, api, {
    onStatus: (status) => current === scheduler && useSyncStatus.setState(status),
    onSilence: () => current === scheduler && reportOffline(),
  });
  current = scheduler;

  const follow = (): void =>
    isOnline() && AppState.currentState !== 'background' ? scheduler.resume() : scheduler.pause();
  const stopListening = onConnectionChange(follow);
  const subscription = AppState.addEventListener('change', follow);
  follow();
  return () => {
    stopListening();
    subscription.remove();
    scheduler.pause();
    current = null;
    useSyncStatus.setState(HEALTHY);
  };
}
