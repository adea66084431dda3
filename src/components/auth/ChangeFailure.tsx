import type { ReactElement } from 'react';

import { hasFailed } from '@/api/client';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';

/** For a call that changes her account, where no answer does not mean that nothing changed. */
export function ChangeFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (!hasFailed(error, 'offline', 'timeout')) return <ErrorNotice error={error} onRetry={onRetry} />;
  return (
    <Notice
      tone="warning"
      title={t('auth.unanswered')}
      text={describeError(error)}
      alert
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}
