import { usePreventRemove, useRoute } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { t } from '@/i18n';
import { holdForm, takeInterruptedForm } from '@/store/interruptedForm';

import { ask } from './ask';

/** A screen opened by a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** As Formik gives it. The values must survive JSON. */
interface GuardedForm<Values> {
  dirty: boolean;
  values: Values;
  initialValues: Values;
  setValues(values: Values): unknown;
}

function useKeptPastSession<Values extends object>({
  dirty,
  values,
  initialValues,
  setValues,
}: GuardedForm<Values>): void {
  const route = useRoute();
  const opened = useRef(false);
  useEffect(() => {
    const kept = !opened.current && takeInterruptedForm(route.name, values);
    opened.current = true;
    if (kept) setValues({ ...values, ...kept });
    if (!dirty) return;
    const changes = Object.entries(values).filter(([name, value]) => value !== initialValues[name as keyof Values]);
    return holdForm({ screen: route.name, params: { ...route.params }, changes: Object.fromEntries(changes) });
  }, [route, dirty, values, initialValues, setValues]);
}

const NOTHING_TYPED: GuardedForm<object> = { dirty: false, values: {}, initialValues: {}, setValues: () => undefined };

/**
 * Asks before she leaves unsaved changes by any route, and brings them back if her session ends meanwhile. A screen on
 * which nothing is typed may pass only whether it has changes. Returns the way to leave after saving.
 */
export function useUnsavedGuard<Values extends object>(form: GuardedForm<Values> | boolean): () => void {
  const dirty = typeof form === 'boolean' ? form : form.dirty;
  useKeptPastSession<object>(typeof form === 'boolean' ? NOTHING_TYPED : form);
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
