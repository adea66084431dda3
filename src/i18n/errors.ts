import { ApiError } from '@/api/client';

import { t } from '.';

/** Anything that is not the server's doing is a failure of the phone's own storage. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.storage');
  return t(`errors.${error.code}`, { defaultValue: t('errors.server_error') });
}
