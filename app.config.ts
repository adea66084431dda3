import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.breasthealth.app';
const DARK_GROUND = '#121212';
const LIGHT_GROUND = '#f4f6f8';
const ACCENT = '#0b63b6';

const config: ExpoConfig = {
  // An onlooker sees this beside every reminder, so it is not the name that the app has inside.
  name: 'Monthly Check',
  slug: 'breast-health',
  version,
  scheme: 'breasthealth',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: DARK_GROUND },
    edgeToEdgeEnabled: true,
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    './scripts/withFewestPermissions',
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_GROUND,
        dark: { backgroundColor: DARK_GROUND },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-av', { microphonePermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'This app opens your photos only so that you can choose a profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
