import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { CONTENT_WIDTH, space } from '@/theme';

import type { IconName } from './Icon';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 5000;

const useToast = create<{ text: string; icon?: IconName } | null>(() => null);

/** A brief confirmation that follows her to the next screen and is read out. Errors stay on screen, in an ErrorNotice. */
export function showToast(text: string, icon?: IconName): void {
  const toast = { text, icon };
  useToast.setState(toast, true);
  setTimeout(() => useToast.getState() === toast && hideToast(), SHOWN_MS);
}

export const hideToast = (): void => useToast.setState(null, true);

export function ToastHost(): ReactElement {
  const toast = useToast();
  useAnnouncement(toast?.text);

  return (
    <View role="status" aria-live="polite" style={styles.host}>
      {toast && <Notice tone="success" {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: space.md,
    pointerEvents: 'none',
  },
});
