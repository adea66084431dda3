import { confirmLostAdvice } from '@/components/concerns/confirmLostAdvice';
import { ask } from '@/components/ui/ask';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import type { Edit } from '@/replica/replica';
import { saveEdit } from '@/store/saving';

/** Confirms what one tap has saved, and offers the edit that takes it back. */
export function confirmWithUndo(text: string, undo: Edit): void {
  async function onPress(): Promise<void> {
    try {
      if (await confirmLostAdvice(undo)) await saveEdit(undo);
    } catch (error) {
      await ask({
        title: t('cycle.undoFailed'),
        message: describeError(error),
        answers: [],
        cancelLabel: t('common.close'),
      });
    }
  }
  showToast(text, undefined, { label: t('common.undo'), onPress });
}
