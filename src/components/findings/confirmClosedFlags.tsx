import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { newId, now, today } from '@/platform/stamps';
import { useMember } from '@/store/member';
import type { Edit } from '@/replica/replica';
import { applyChange } from '@/replica/snapshot';

import { FlagAdvice } from './FlagAdvice';
import { flagsLost } from './flagsLost';

/** Where an edit to a day or to her profile would take a red flag away, repeats its advice and asks first. */
export async function confirmClosedFlags(edit: Edit): Promise<boolean> {
  const before = useMember.getState();
  const after = applyChange(before, edit(before, { now, today, newId }));
  const closed = flagsLost(before.history, after.history, today());
  if (closed.length === 0) return true;

  const answer = await ask({
    title: t('flagEdits.title'),
    message: t('flagEdits.message'),
    children: <FlagAdvice flags={closed} />,
    answers: [{ value: 'correct', label: t('flagEdits.confirm'), variant: 'outlined' }],
  });
  return answer !== null;
}
