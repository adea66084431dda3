import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { t } from '@/i18n';
import { moveFocusTo } from '@/platform/readerFocus';
import { CHECK_STEPS, type CheckStep } from '@/rules';

/** Takes the focus at each step, so that the step is read out and the keyboard starts from its top. */
export function StepProgress({ step }: { step: CheckStep }): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) moveFocusTo(view.current);
  }, [step]);

  const number = CHECK_STEPS.indexOf(step) + 1;
  const progress = t('check.progress', { number, total: CHECK_STEPS.length });
  const label = `${progress}. ${t(`check.steps.${step}`)}`;
  return (
    <View ref={view} accessible role="group" aria-label={label} tabIndex={-1} style={styles.row}>
      <ProgressBar label={progress} value={number} total={CHECK_STEPS.length} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { outlineStyle: 'solid', outlineWidth: 0 } });
