import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { watchNetwork } from '@/platform/network';
import { serverAddress } from '@/platform/serverAddress';

import { createClient, type ApiClient } from './client';

const PROBE_EVERY_MS = 5000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false },
    // A paused action would go through later, when she no longer expects it.
    mutations: { networkMode: 'always' },
  },
});

/** A client for our server whose calls also tell the app whether it is online. */
export function serverClient(token?: string, onUnauthorized?: () => void): ApiClient {
  return createClient({
    address: serverAddress(),
    token,
    onOutcome: (failure) => {
      if (failure !== 'timeout') onlineManager.setOnline(failure !== 'offline');
      if (failure === 'unauthorized') onUnauthorized?.();
    },
  });
}

/** Online means that our server answers. Returns the way to stop watching. */
export function watchConnection(): () => void {
  const probe = (): void => void serverClient()('/health').catch(() => undefined);
  const stopWatching = watchNetwork((connected) => {
    if (!connected) onlineManager.setOnline(false);
    else if (!onlineManager.isOnline()) probe();
  });
  const timer = setInterval(() => onlineManager.isOnline() || probe(), PROBE_EVERY_MS);
  // Lists on screen are downloaded again when she comes back to the app.
  const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
  return () => {
    focus.remove();
    stopWatching();
    clearInterval(timer);
  };
}

export const onConnectionChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export const isOnline = (): boolean => onlineManager.isOnline();

/** Holds until the server next answers. */
export const reportOffline = (): void => onlineManager.setOnline(false);

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
