import { ApiError } from '@/api/client';

import { t } from '.';

/** Rounded up, so that she is never refused again after waiting as long as she was told. */
function waitInWords(seconds?: number): string {
  if (!seconds) return t('errors.wait.unknown');
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? t('errors.wait.minutes', { count: minutes })
    : t('errors.wait.hours', { count: Math.ceil(minutes / 60) });
}

/** Anything that is not the server's doing is a failure of the phone's own storage. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.storage');
  return t(`errors.${error.code}`, {
    wait: waitInWords(error.retryAfterSeconds),
    defaultValue: t('errors.server_error'),
  });
}
