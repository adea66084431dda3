import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ApiError } from '@/api/client';
import { useOnline } from '@/api/connection';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { sendPicture } from '@/store/identity';
import { useMember } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { useSyncStatus } from '@/store/syncing';
import { clearPictureFailure } from '@/sync/avatar';

/** What became of a change of picture that has not reached the server. */
export function UploadNotice(): ReactElement | null {
  const online = useOnline();
  const unsent = useMember(({ documents }) => documents.pictureEdit !== null);
  const failure = useMember(({ documents }) => documents.pictureFailure);
  const roundError = useSyncStatus((status) => status.lastError);
  const retry = useMutation({ mutationFn: sendPicture });
  const dismiss = useMutation({ mutationFn: () => saveEdit(clearPictureFailure) });

  const error = failure ? new ApiError(failure) : roundError;
  if (!unsent && failure) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t('profile.picture.refused')}
        text={describeError(error)}
        action={{ label: t('profile.picture.dismiss'), onPress: dismiss.mutate }}
        alert
      />
    );
  }
  if (!unsent) return null;
  if (!online) return <Notice icon="cloud-upload-outline" text={t('profile.picture.waiting')} />;
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      title={t('profile.picture.failed')}
      text={describeError(error)}
      action={{ icon: 'refresh', label: t('common.retry'), busy: retry.isPending, onPress: retry.mutate }}
      alert
    />
  );
}
