import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak `text` whenever it changes. Only a browser can rely on `aria-live`: iOS lacks it, and
 * Android drops it from a Text and from any View that it flattens.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
