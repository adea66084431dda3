import type * as SentrySdk from '@sentry/react-native';
import { Platform } from 'react-native';

import { appVersion } from './appVersion';
import { safeEvent } from './crashEvent';

let sdk: typeof SentrySdk | undefined;

export function startCrashReports(): void {
  // Written out in the condition, so that a build with no DSN leaves the SDK out of the bundle.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN && !sdk) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    sdk = require('@sentry/react-native') as typeof SentrySdk;
    sdk.init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `breast-health@${appVersion()}`,
      // The native SDK sends its own reports, which `beforeSend` never sees, and keeps unsent ones on disk.
      enableNative: false,
      enableNativeNagger: false,
      sendClientReports: false,
      // With a stack, a plain message would pass for an error.
      attachStacktrace: false,
      // The defaults add breadcrumbs, addresses, sessions and details of the device.
      defaultIntegrations: false,
      integrations: [
        Platform.OS === 'web' ? sdk.browserGlobalHandlersIntegration() : sdk.reactNativeErrorHandlersIntegration(),
      ],
      beforeSend: safeEvent,
    });
  }
}

/** For an error that the app has caught. It may come before the reports have started. */
export function reportCrash(error: unknown): void {
  startCrashReports();
  sdk?.captureException(error);
}
