import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { newId, now, today } from '@/platform/stamps';
import type { Edit } from '@/replica/replica';
import { applyChange, type Snapshot } from '@/replica/snapshot';
import { adviceLost, concernsWithDraft, type Concern } from '@/rules';
import { useMember } from '@/store/member';

import { ConcernAdvice } from './ConcernAdvice';

const concernsIn = ({ history, documents }: Snapshot): Concern[] =>
  concernsWithDraft(history, documents.draft, today());

export function adviceLostBy(edit: Edit): Concern[] {
  const before = useMember.getState();
  return adviceLost(concernsIn(before), concernsIn(applyChange(before, edit(before, { now, today, newId }))));
}

/** Where an edit would take advice away, repeats the advice and asks first. */
export async function confirmLostAdvice(edit: Edit): Promise<boolean> {
  const lost = adviceLostBy(edit);
  if (lost.length === 0) return true;

  const answer = await ask({
    title: t('concerns.lostAdvice.title'),
    message: t('concerns.lostAdvice.message'),
    children: <ConcernAdvice concerns={lost} />,
    answers: [{ value: 'correct', label: t('concerns.lostAdvice.confirm'), variant: 'outlined' }],
  });
  return answer !== null;
}
