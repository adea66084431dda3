import { openSettings } from 'expo-linking';

/** Opens this app's page in the phone's Settings, and resolves to whether it could. */
export const openSystemSettings = (): Promise<boolean> =>
  openSettings().then(
    () => true,
    () => false,
  );
