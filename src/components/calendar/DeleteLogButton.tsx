import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { confirmLostAdvice } from '@/components/concerns/confirmLostAdvice';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { confirmErasing } from '@/components/ui/confirmErasing';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { deleteDayLog } from '@/replica/dayLogEdits';
import { logOn, type CycleLog } from '@/rules';
import { useMember } from '@/store/member';
import { saveEdit } from '@/store/saving';

interface DeleteLogButtonProps {
  log: CycleLog;
  onDeleted: () => void;
  /** A deletion erases only what she saw, so an edit that has arrived from another phone keeps the log. */
  onKept?: () => void;
}

export function DeleteLogButton({ log, onDeleted, onKept }: DeleteLogButtonProps): ReactElement {
  const deletion = useMutation({
    mutationFn: async () => {
      const edit = deleteDayLog(log);
      const confirmed = await confirmErasing(t('calendar.day.deletion', { returnObjects: true }));
      if (!confirmed || !(await confirmLostAdvice(edit))) return;
      await saveEdit(edit);

      if (logOn(useMember.getState().history.cycleLogs, log.date)) {
        await ask({ ...t('calendar.day.kept', { returnObjects: true }), answers: [] });
        return onKept?.();
      }
      showToast(t('calendar.day.deleted'));
      onDeleted();
    },
  });
  return (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="plain"
        tone="danger"
        icon="trash-outline"
        label={t('calendar.day.deletion.confirm')}
        onPress={deletion.mutate}
      />
    </>
  );
}
