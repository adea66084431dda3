import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmErasing } from '@/components/ui/confirmErasing';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { eraseLeftovers } from '@/store/account';
import { LEFTOVERS_QUERY } from '@/store/leftovers';

/** Shown while a signed-out phone holds someone's records. It needs no connection. */
export function EraseOffer(): ReactElement | null {
  const accounts = useQuery({ ...LEFTOVERS_QUERY, networkMode: 'always', gcTime: 0 });
  const erasing = useMutation({
    mutationFn: eraseLeftovers,
    onSuccess: () => showToast(t('notices.erase.done')),
    onSettled: () => accounts.refetch(),
  });

  const handleErase = async (): Promise<void> => {
    if (await confirmErasing(t('notices.erase', { returnObjects: true }))) erasing.mutate();
  };

  if (!accounts.data?.length) return null;
  return (
    <Card>
      <AppText variant="secondary">{t('notices.erase.held')}</AppText>
      <AppText variant="secondary" color="muted">
        {t('auth.move.hint')}
      </AppText>
      {erasing.isError && <Notice tone="danger" text={t('notices.erase.failed')} alert />}
      <Button
        variant="outlined"
        tone="danger"
        icon="trash-outline"
        label={t('notices.erase.action')}
        busy={erasing.isPending}
        onPress={handleErase}
      />
    </Card>
  );
}
