import type { ReactElement } from 'react';

import { hasFailed } from '@/api/client';
import { useOnline } from '@/api/connection';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useMember } from '@/store/member';
import { dismissRebuiltNotice } from '@/store/memberReplica';
import { requestSync, useSyncStatus } from '@/store/syncing';

/** Says why records are not reaching the server, when being offline is not the reason. */
function UnsentNotice(): ReactElement | null {
  const online = useOnline();
  const lastError = useSyncStatus((status) => status.lastError);
  const pending = useMember((snapshot) => snapshot.pending);
  const refused = [...pending.values()].filter((row) => row.refusal && row.kind !== 'pointEntries').length;
  const behind = (['app_behind', 'server_behind'] as const).find((code) => hasFailed(lastError, code));
  if (behind) {
    return (
      <Notice
        tone="warning"
        icon="arrow-up-circle"
        title={t(`shell.${behind}.title`)}
        text={t(`shell.${behind}.text`)}
      />
    );
  }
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

export function SyncNotice(): ReactElement {
  const rebuilt = useMember(({ documents }) => documents.rebuilt);
  return (
    <>
      {rebuilt && (
        <Notice
          tone={rebuilt === 'whole' ? 'primary' : 'warning'}
          icon="cloud-download-outline"
          title={t('shell.rebuilt.title')}
          text={t(`shell.rebuilt.${rebuilt}`)}
          action={{ icon: 'checkmark', label: t('shell.rebuilt.dismiss'), onPress: dismissRebuiltNotice }}
        />
      )}
      <UnsentNotice />
    </>
  );
}
