import type { ComponentProps, ReactNode } from 'react';

import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { useSavedList } from '@/store/savedLists';

import { RewardCard } from './RewardCard';

export function Catalogue(props: Omit<ComponentProps<typeof RewardCard>, 'reward'>): ReactNode {
  const { items, download } = useSavedList('rewards');
  if (items?.length) return items.map((reward) => <RewardCard key={reward.id} reward={reward} {...props} />);
  return (
    <DownloadStatus download={download} offlineText={t('points.rewards.needsConnection')}>
      <EmptyState icon="gift-outline" text={t('points.rewards.none')} />
    </DownloadStatus>
  );
}
