import type { ReactElement } from 'react';

import { ApiError, type FailureCode } from '@/api/client';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';

import { Notice } from './Notice';

const PASSING_FAULTS: FailureCode[] = ['offline', 'timeout', 'server_error', 'mail_failed', 'conflict'];

/** Names the cause of a failed call or save, with Retry where trying again can help. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement | null {
  if (!error) return null;
  const mayPass = !(error instanceof ApiError) || PASSING_FAULTS.includes(error.code);
  const retry =
    mayPass && onRetry ? ({ icon: 'refresh', label: t('common.retry'), onPress: onRetry } as const) : undefined;
  return <Notice tone="danger" icon="alert-circle" text={describeError(error)} alert action={retry} />;
}
