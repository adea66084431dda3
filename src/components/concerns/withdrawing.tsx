import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { withdraw } from '@/replica/careEdits';
import { saveEdit } from '@/store/saving';

import { adviceLostBy } from './confirmLostAdvice';

export interface Withdrawing {
  what: 'check' | 'baseline' | 'sighting' | 'step';
  ids: string[];
}

/** Asks first, repeating any advice that would go. Resolves to whether she went ahead. */
export async function askToWithdraw({ what, ids }: Withdrawing): Promise<boolean> {
  const lost = adviceLostBy(withdraw(ids));
  const answer = await ask({
    title: t(`concerns.withdraw.${what}.title`),
    message: t(`concerns.withdraw.${what}.message`),
    children: lost && (
      <>
        <AppText centered>{t('concerns.lostAdvice.message')}</AppText>
        {lost}
      </>
    ),
    answers: [{ value: 'withdraw', label: t('concerns.withdraw.confirm'), variant: 'outlined', tone: 'danger' }],
  });
  if (!answer) return false;
  await saveEdit(withdraw(ids));
  showToast(t('concerns.withdraw.done'));
  return true;
}
