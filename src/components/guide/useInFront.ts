import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while another app, or the lock screen, has taken the app's place. */
export function useInFront(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
}
