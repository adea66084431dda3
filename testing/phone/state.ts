import { EventEmitter } from 'node:events';
import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import type { ImagePickerAsset } from 'expo-image-picker';
import { version } from '../../package.json';

/** `ask` has not been put to her yet; `answer` then says what she will choose. */
type Permission = 'ask' | 'granted' | 'denied';
type Scheduled = NotificationRequestInput & { identifier: string };

const factorySettings = () => ({
  appVersion: version,
  online: true,
  storage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  /** By file name, the key that each database was made with. */
  databases: new Map<string, string>(),
  /** Every write to a database or to AsyncStorage fails while this is set. */
  diskFull: false,
  /** Reading her records waits for this, and fails with any error that it gives. */
  beforeReadingRecords: undefined as Promise<Error | undefined> | undefined,
  answer: 'granted' as Exclude<Permission, 'ask'>,
  permissions: { notifications: 'ask', photos: 'ask' } as Record<'notifications' | 'photos', Permission>,
  /** What she picks from her library; null cancels. */
  photo: null as (Partial<ImagePickerAsset> & { bytes?: Buffer; tenBit?: boolean }) | null,
  channels: [] as string[],
  scheduled: [] as Scheduled[],
  /** Notifications that had no time to wait for. */
  delivered: [] as Scheduled[],
  lastTap: null as NotificationResponse | null,
  awakeTags: new Set<string>(),
  spoken: [] as string[],
  vibrations: 0,
  clipboard: '',
  /** Where she has travelled since the launch. */
  timeZone: undefined as string | undefined,
  pickerHadMaximum: false,
  presentedDialogs: new Set<symbol>(),
  /** Android's FLAG_SECURE, which belongs to the activity's window. */
  secureWindow: false,
  blursWhenInactive: false,
  /** Each file's content, by its URI. */
  files: new Map<string, string | Buffer>(),
  shared: [] as { uri: string; mimeType?: string; content: string }[],
  printed: [] as string[],
  /** She closes the print sheet, which iOS reports as an error. */
  cancelsPrinting: false,
});

/** The pretend phone, which a test reads and sets. It outlasts a relaunch of the app, and is new for each test. */
export const phone = factorySettings();

/** Carries what the system tells a running app. */
export const system = new EventEmitter().setMaxListeners(0);

export function listen<Value>(event: string, listener: (value: Value) => void) {
  system.on(event, listener);
  return { remove: () => void system.off(event, listener) };
}

export function resetPhone(): void {
  Object.assign(phone, factorySettings());
}

export function permission(name: keyof typeof phone.permissions) {
  const state = phone.permissions[name];
  return {
    status: state === 'ask' ? 'undetermined' : state,
    granted: state === 'granted',
    canAskAgain: state !== 'denied',
    expires: 'never',
  };
}

export function askPermission(name: keyof typeof phone.permissions) {
  if (phone.permissions[name] === 'ask') phone.permissions[name] = phone.answer;
  return permission(name);
}
