import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { BalanceCard } from '@/components/points/BalanceCard';
import { MyRewards } from '@/components/rewards/MyRewards';
import { RedemptionNotices } from '@/components/rewards/RedemptionNotices';
import { RewardCard } from '@/components/rewards/RewardCard';
import { useRedeem } from '@/components/rewards/useRedeem';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useSavedList } from '@/store/savedLists';
import { requestSync } from '@/store/syncing';

export default function RewardsScreen(): ReactElement {
  const { items, download } = useSavedList('rewards');
  const scroll = useRef<ScrollView>(null);
  const redeem = useRedeem(() => scroll.current?.scrollTo({ y: 0, animated: false }));
  // A balance that is a minute old could disable a reward that she can afford.
  useEffect(requestSync, []);

  return (
    <Screen header={{ title: t('points.rewards.title') }} scrollRef={scroll}>
      <ErrorNotice error={redeem.error} onRetry={() => redeem.variables && redeem.mutate(redeem.variables)} />
      {!redeem.isPending && <RedemptionNotices onRetry={redeem.mutate} />}
      <BalanceCard />
      {items?.map((reward) => (
        <RewardCard
          key={reward.id}
          reward={reward}
          underWay={redeem.isPending ? redeem.variables : undefined}
          onRedeem={redeem.mutate}
        />
      ))}
      {!items?.length && (
        <DownloadStatus download={download} offlineText={t('points.rewards.needsConnection')}>
          <EmptyState icon="gift-outline" text={t('points.rewards.none')} />
        </DownloadStatus>
      )}
      <MyRewards />
    </Screen>
  );
}
