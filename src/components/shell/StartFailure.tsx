import type { ReactElement } from 'react';

import { ApiError } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { signOut, startApp, useAccount } from '@/store/account';

import { Standalone } from './Standalone';

function causeOf(error: unknown): string {
  if (error instanceof ApiError) return describeError(error);
  const name = error instanceof Error ? error.name : null;
  if (name === 'NewerDatabaseError') return t('shell.start.newer');
  return t(name === 'OpenElsewhereError' ? 'shell.start.otherTab' : 'shell.start.storage');
}

export function StartFailure(): ReactElement {
  const error = useAccount((account) => account.startError);
  return (
    <Standalone>
      <EmptyState icon="alert-circle-outline" title={t('shell.start.title')} text={causeOf(error)}>
        <Button icon="refresh" label={t('common.retry')} onPress={() => startApp()} />
        {error instanceof ApiError && <Button variant="plain" label={t('shell.start.signOut')} onPress={signOut} />}
      </EmptyState>
    </Standalone>
  );
}
