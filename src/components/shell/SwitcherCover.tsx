import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { newId } from '@/platform/stamps';
import { useColors } from '@/theme';

const FULL_BLUR = 1;

/**
 * Android blanks a secure window in its switcher. A recreated activity has a new window, and the library ignores a key
 * that it has seen. Without an activity this rejects, and her return to the app asks again.
 */
const secureWindow = (): void => void preventScreenCaptureAsync(newId()).catch(() => undefined);

/** Keeps her screen out of the app switcher. */
export function SwitcherCover(): ReactElement | null {
  const backgroundColor = useColors().background;
  const [away, setAway] = useState(false);

  useEffect(() => {
    const onIos = Platform.OS === 'ios';
    if (onIos) void enableAppSwitcherProtectionAsync(FULL_BLUR);
    else secureWindow();
    const changes = AppState.addEventListener('change', onIos ? (state) => setAway(state !== 'active') : secureWindow);
    return () => changes.remove();
  }, []);

  if (!away) return null;
  // iOS's blur does not wait for a busy script, but it lies under every modal, and so under the check.
  return (
    <FullWindowOverlay>
      <View testID="switcher-cover" style={[StyleSheet.absoluteFill, { backgroundColor }]} />
    </FullWindowOverlay>
  );
}
