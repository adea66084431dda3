import 'react-native-gesture-handler/jestSetup';
import './timers';
import { configure } from '@testing-library/react-native';
import { randomBytes, randomUUID } from 'node:crypto';
import * as localization from '../localization';
import { datePicker } from './datePicker';
import { fileSystem, print, sharing } from './documents';
import { appState, backHandler, screenCapture } from './lifecycle';
import { av, imagePicker, keepAwake, speech } from './media';
import { Modal } from './modal';
import { netInfo } from './network';
import { notifications } from './notifications';
import { phone, resetPhone, system } from './state';
import { asyncStorage, eraseDatabases, secureStore, sqlite } from './storage';

const FAKES = {
  '@react-native-async-storage/async-storage': { default: asyncStorage },
  '@react-native-community/datetimepicker': datePicker,
  '@react-native-community/netinfo': netInfo,
  'expo-av': av,
  'expo-clipboard': { setStringAsync: async (text: string) => Boolean((phone.clipboard = text)) },
  'expo-constants': {
    ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
    default: {
      executionEnvironment: 'bare',
      get expoConfig() {
        return { version: phone.appVersion, scheme: 'breasthealth' };
      },
    },
  },
  'expo-crypto': {
    randomUUID,
    getRandomBytes: (count: number) => Uint8Array.from(randomBytes(count)),
  },
  'expo-file-system': fileSystem,
  'expo-haptics': {
    ...jest.requireActual('expo-haptics/src/Haptics.types'),
    notificationAsync: async () => void (phone.vibrations += 1),
  },
  'expo-image-picker': imagePicker,
  'expo-localization': localization,
  'expo-keep-awake': keepAwake,
  'expo-notifications': notifications,
  'expo-print': print,
  'expo-screen-capture/build/ExpoScreenCapture': { default: screenCapture },
  'expo-secure-store': secureStore,
  'expo-sharing': sharing,
  'expo-speech': speech,
  'expo-sqlite': sqlite,
  'react-native/Libraries/AppState/AppState': { default: appState },
  'react-native/Libraries/Modal/Modal': { default: Modal },
  'react-native/Libraries/Utilities/BackHandler': { default: backHandler },
};
for (const [name, fake] of Object.entries(FAKES)) jest.doMock(name, () => ({ __esModule: true, ...fake }));

// The bundles leave it out too.
jest.doMock('react-native-reanimated', () => ({}));

// Nothing has a size here, and FlashList draws no row until it has measured.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Each of React Native's exports is a getter that calls `require`, which is slow in Jest.
const native = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(native))) {
  let loaded: unknown;
  if (get) Object.defineProperty(native, name, { get: () => (loaded ??= get()) });
}

// React takes a stack for every element, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 10;

// The first sight of a screen can include compiling it.
configure({ asyncUtilTimeout: 20_000 });

afterEach(() => {
  system.emit('close');
  system.removeAllListeners();
  eraseDatabases();
  resetPhone();
  jest.clearAllMocks().restoreAllMocks();
});
