import { act } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { listen, system } from './state';

export const appState = {
  currentState: 'active' as AppStateStatus,
  addEventListener: (event: string, listener: () => void) => listen(`appState ${event}`, listener),
};

export const backHandler = {
  exitApp: jest.fn(),
  addEventListener: (_event: string, listener: () => void) => listen('back', listener),
};

/** She leaves the app, or comes back to it. */
export function setAppState(state: AppStateStatus): void {
  appState.currentState = state;
  listen('close', () => (appState.currentState = 'active'));
  act(() => void system.emit('appState change', state));
}

/** Android's back button: the newest handler hears it first, and one that returns true keeps it. */
export function pressBack(): void {
  act(() => void (system.listeners('back').findLast((handler) => handler()) ?? backHandler.exitApp()));
}
