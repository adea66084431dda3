import { act, screen } from '@testing-library/react-native';
import { Platform, type AppStateStatus } from 'react-native';
import { listen, phone, system } from './state';

export const appState = {
  currentState: 'active' as AppStateStatus,
  addEventListener: (event: string, listener: () => void) => listen(`appState ${event}`, listener),
};

export const backHandler = {
  exitApp: jest.fn(),
  addEventListener: (_event: string, listener: () => void) => listen('back', listener),
};

/** The native module alone, so that the library's own bookkeeping runs. */
export const screenCapture = {
  preventScreenCapture: async () => void (phone.secureWindow = Platform.OS === 'android'),
  enableAppSwitcherProtection: Platform.OS === 'ios' ? async () => void (phone.blursWhenInactive = true) : undefined,
};

/** On iOS, expo-screen-capture blurs the root view, which lies under any modal. An overlay lies over them all. */
export function switcherShowsScreen(): boolean {
  const shows = (wanted: (type: unknown, props: Record<string, unknown>) => boolean): boolean =>
    screen.UNSAFE_root.findAll(({ type, props }) => wanted(type, props)).length > 0;
  const inModal = shows((type, props) => type === 'Modal' || props.stackPresentation === 'fullScreenModal');
  const covered = shows((type) => type === 'RNSFullWindowOverlay');
  return !(phone.secureWindow || covered || (phone.blursWhenInactive && !inModal));
}

/** She leaves the app, or comes back to it. */
export function setAppState(state: AppStateStatus): void {
  appState.currentState = state;
  listen('close', () => (appState.currentState = 'active'));
  act(() => void system.emit('appState change', state));
}

/** As in Hermes, a Date's own getters keep the zone of the launch, and only Intl asks the system again. */
export function travelTo(timeZone: string): void {
  phone.timeZone = timeZone;
  jest.spyOn(Date.prototype, 'toLocaleDateString').mockImplementation(function (this: Date, locale, options) {
    return new Intl.DateTimeFormat(locale, { timeZone: phone.timeZone, ...options }).format(this);
  });
}

/** Android's back button: the newest handler hears it first, and one that returns true keeps it. */
export function pressBack(): void {
  act(() => void (system.listeners('back').findLast((handler) => handler()) ?? backHandler.exitApp()));
}
