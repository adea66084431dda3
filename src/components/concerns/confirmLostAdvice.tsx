import type { ReactElement } from 'react';

import { ask } from '@/components/ui/ask';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { newId, now, today } from '@/platform/stamps';
import type { Edit } from '@/replica/replica';
import { applyChange, type Snapshot } from '@/replica/snapshot';
import { adviceLost, concernsWithDraft, openFollowUp, type Concern } from '@/rules';
import { useMember } from '@/store/member';

import { ConcernAdvice } from './ConcernAdvice';

const concernsIn = ({ history, documents }: Snapshot): Concern[] =>
  concernsWithDraft(history, documents.draft, today());

const isWatching = ({ history }: Snapshot): boolean => openFollowUp(history, today())?.raised ?? false;

/** The advice that an edit would take away, for a dialog. Null when none would go. */
export function adviceLostBy(edit: Edit): ReactElement | null {
  const before = useMember.getState();
  const after = applyChange(before, edit(before, { now, today, newId }));
  const lost = adviceLost(concernsIn(before), concernsIn(after));
  if (lost.length > 0) return <ConcernAdvice concerns={lost} />;
  if (!isWatching(before) || isWatching(after)) return null;
  return <Notice alert tone="warning" title={t('findings.standing.monitor')} text={t('concerns.lostAdvice.watch')} />;
}

/** Where an edit would take advice away, repeats the advice and asks first. */
export async function confirmLostAdvice(edit: Edit): Promise<boolean> {
  const lost = adviceLostBy(edit);
  if (!lost) return true;

  const answer = await ask({
    title: t('concerns.lostAdvice.title'),
    message: t('concerns.lostAdvice.message'),
    children: lost,
    answers: [{ value: 'correct', label: t('concerns.lostAdvice.confirm'), variant: 'outlined' }],
  });
  return answer !== null;
}
