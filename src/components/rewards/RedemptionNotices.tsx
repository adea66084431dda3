import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { OpenRedemption } from '@/db/documents';
import { t } from '@/i18n';
import { acknowledge, useOpenRedemptions, useReceipts } from '@/store/redeeming';
import { requestSync } from '@/store/syncing';

import type { WantedReward } from './useRedeem';

interface RedemptionNoticesProps {
  onRetry?: (reward: WantedReward) => void;
}

const openRewards = (): void => router.push('/rewards');

/** What became of each redemption whose answer she did not see. */
export function RedemptionNotices({ onRetry = openRewards }: RedemptionNoticesProps): ReactNode {
  const redemptions = useOpenRedemptions();
  const receipts = useReceipts();
  // A screen behind Rewards would read out every ordinary redemption as unconfirmed.
  if (!useIsFocused()) return null;

  const follow = ({ outcome, rewardId, title, redemptionId }: OpenRedemption): void => {
    if (outcome === 'unknown') requestSync();
    else if (outcome === 'paid') router.push(`/redemption/${redemptionId}`);
    else onRetry({ id: rewardId, title });
  };

  return redemptions.map((open) => {
    const { key, outcome, title } = open;
    if (outcome === 'dismissed') return null;
    const status = receipts?.find(({ id }) => id === open.redemptionId)?.status ?? 'requested';
    const news = outcome === 'paid' ? status : outcome;
    const tone = news === 'requested' || news === 'fulfilled' ? 'success' : 'warning';
    return (
      <Notice
        key={key}
        alert
        tone={tone}
        title={t(`points.outcome.${news}.title`, { title })}
        text={t(`points.outcome.${news}.text`)}
      >
        <Button
          variant="outlined"
          tone={tone}
          label={t(`points.outcome.${news}.action`)}
          onPress={() => follow(open)}
        />
        {outcome === 'unpaid' && (
          <Button variant="plain" tone={tone} label={t('points.outcome.dismiss')} onPress={() => acknowledge(open)} />
        )}
      </Notice>
    );
  });
}
