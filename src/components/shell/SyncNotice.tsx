import type { ReactElement } from 'react';

import { useOnline } from '@/api/connection';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useMember } from '@/store/member';
import { requestSync, useSyncStatus } from '@/store/syncing';

/** Says why records are not reaching the server, when being offline is not the reason. */
export function SyncNotice(): ReactElement | null {
  const online = useOnline();
  const lastError = useSyncStatus((status) => status.lastError);
  const pending = useMember((snapshot) => snapshot.pending);
  const refused = [...pending.values()].filter((row) => row.refusal && row.kind !== 'pointEntries').length;
  if (!online || (!lastError && refused === 0)) return null;

  const text = lastError
    ? t('shell.syncFailing', { cause: describeError(lastError) })
    : t('shell.syncRefused', { count: refused });
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      text={text}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: requestSync }}
    />
  );
}
