import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useOnline } from '@/api/connection';

import { EmptyState } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';
import { Spinner } from './Spinner';

interface DownloadStatusProps {
  download: UseQueryResult<unknown>;
  offlineText: string;
  /** Shown when the download has succeeded, so the server does not have it either. */
  children: ReactNode;
}

/** Stands in for something that the phone's copy of a list does not hold. */
export function DownloadStatus({ download, offlineText, children }: DownloadStatusProps): ReactElement {
  if (!useOnline()) return <EmptyState icon="cloud-offline-outline" text={offlineText} />;
  if (download.isFetching || download.isPending) return <Spinner />;
  if (download.error) return <ErrorNotice error={download.error} onRetry={download.refetch} />;
  return <>{children}</>;
}
