import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/connection';
import { Standalone } from '@/components/shell/Standalone';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { t } from '@/i18n';
import { answerMoveOffer } from '@/store/account';

/** It comes before Home, which without her earlier records would be falsely reassuring. */
export function MoveOffer(): ReactElement {
  const answer = useMutation({ mutationFn: answerMoveOffer }, queryClient);
  return (
    <Standalone>
      <EmptyState icon="archive-outline" title={t('auth.move.title')} text={t('auth.move.message')}>
        <ErrorNotice error={answer.error} />
        <Button
          icon="arrow-forward"
          label={t('auth.move.accept')}
          busy={answer.isPending}
          onPress={() => answer.mutate(true)}
        />
        <Button
          variant="plain"
          label={t('auth.move.decline')}
          detail={t('auth.move.later')}
          disabled={answer.isPending}
          onPress={() => answer.mutate(false)}
        />
      </EmptyState>
    </Standalone>
  );
}
