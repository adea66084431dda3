import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { t } from '@/i18n';
import { moveFocusTo } from '@/platform/readerFocus';
import { CHECK_STEPS, type CheckStep } from '@/rules';
import { space } from '@/theme';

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
      <View style={styles.bar}>
        <ProgressBar label={progress} value={number} total={CHECK_STEPS.length} />
      </View>
      <AppText variant="caption" color="muted">
        {progress}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, outlineStyle: 'solid', outlineWidth: 0 },
  bar: { flex: 1 },
});
