import type { ReactElement } from 'react';

import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { now } from '@/platform/stamps';
import { isStaleDraft, type LocalDate } from '@/rules';
import { editDraft, useDraft } from '@/store/draft';
import { useToday } from '@/store/today';

import { adviceSoFar, DraftAdvice } from './advice';
import { standingAdvice } from './useEndings';

/** The day of her last answer, once that is 48 hours ago. */
export function useStaleSince(): LocalDate | null {
  // A check that was left open is looked at again whenever the day turns.
  useToday();
  return useDraft(({ draft }) => (draft && isStaleDraft(draft, now()) ? draft.localDate : null));
}

export function StaleDraft({ since, onRestart }: { since: LocalDate; onRestart: () => void }): ReactElement {
  async function restart(): Promise<void> {
    const confirmed = await ask({
      title: t('check.stale.confirm'),
      children: standingAdvice(adviceSoFar()),
      answers: [{ value: 'restart', label: t('check.stale.confirmRestart'), tone: 'danger' }],
    });
    if (confirmed) onRestart();
  }

  return (
    <>
      <DraftAdvice />
      <EmptyState
        icon="time-outline"
        title={t('check.stale.title')}
        text={t('check.stale.message', { date: formatDate(since, 'weekday') })}
      />
      <Button
        tone="success"
        icon="play"
        label={t('check.stale.continue')}
        onPress={() => editDraft((draft) => draft)}
      />
      <Button variant="outlined" icon="refresh" label={t('check.stale.restart')} onPress={() => void restart()} />
    </>
  );
}
