import type { ReactNode } from 'react';

import { FlagAdvice } from '@/components/findings/FlagAdvice';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { useDraft } from '@/store/draft';

import { currentFlags } from './corrections';

function standingAdvice(): ReactNode {
  const flags = currentFlags();
  return (
    flags.length > 0 && (
      <>
        <FlagAdvice flags={flags} />
        <AppText variant="secondary" centered>
          {t('check.leave.adviceStands')}
        </AppText>
      </>
    )
  );
}

/** Null means that she stays. */
export function askAboutLeaving(): Promise<'keep' | 'discard' | null> {
  return ask({
    title: t('check.leave.title'),
    message: t(useDraft.getState().saveFailed ? 'check.leave.unsaved' : 'check.leave.saved'),
    children: standingAdvice(),
    answers: [
      { value: 'keep', label: t('check.leave.keep') },
      { value: 'discard', label: t('check.leave.discard'), tone: 'danger' },
    ],
    cancelLabel: t('check.leave.stay'),
  });
}

export function askAboutRestarting(): Promise<'restart' | null> {
  return ask({
    title: t('check.stale.confirm'),
    children: standingAdvice(),
    answers: [{ value: 'restart', label: t('check.stale.confirmRestart'), tone: 'danger' }],
  });
}
