import { usePreventRemove } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';

import { t } from '@/i18n';

import { ask } from './ask';

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Asks before she leaves unsaved changes by any route. Returns the way to leave after saving. */
export function useUnsavedGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leaving =
      saved.current ||
      (await ask({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        answers: [{ value: 'leave', label: t('common.unsaved.leave'), tone: 'danger' }],
        cancelLabel: t('common.unsaved.stay'),
      }));
    if (leaving) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    // A slow save can end after she has left, and must not close the screen that she is on by then.
    if (navigation.isFocused()) goBack();
  };
}
