import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { learnedCycleLength } from '@/rules';
import { useHistory, useMember } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { declineCycleLength, editProfile } from '@/replica/edits';

/** Offers the length that her logged cycles show. A length that she turned down is not offered again. */
export function LearnedCycleOffer(): ReactElement | null {
  const { profile, cycleLogs } = useHistory();
  const declined = useMember((snapshot) => snapshot.documents.declinedCycleLength);
  const decline = useMutation({ mutationFn: (days: number) => saveEdit(declineCycleLength(days)) });
  const accept = useMutation({
    mutationFn: (days: number) => saveEdit(editProfile({ cycleLength: days })),
    onSuccess: (_points, days) => showToast(t('calendar.learned.saved', { learned: days })),
  });

  const learned = learnedCycleLength(profile, cycleLogs);
  if (learned === null || learned === declined) return null;

  const lengths = { learned, current: profile.cycleLength };
  return (
    <Notice
      icon="sync"
      title={t('calendar.learned.title', lengths)}
      text={t('calendar.learned.text', lengths)}
      testID="learned-cycle"
    >
      <ErrorNotice error={accept.error ?? decline.error} />
      <Button variant="outlined" label={t('calendar.learned.accept', lengths)} onPress={() => accept.mutate(learned)} />
      <Button variant="plain" label={t('calendar.learned.decline', lengths)} onPress={() => decline.mutate(learned)} />
    </Notice>
  );
}
