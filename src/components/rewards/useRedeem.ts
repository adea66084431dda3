import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';

import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { acknowledgeRefusal, redeemReward, type Offer } from '@/store/redeeming';
import { isRefusal } from '@/sync/redemption';

async function confirmOffer({ reward, spendable, isRepeat }: Offer): Promise<boolean> {
  const cost = t('points.amount', { count: reward.cost });
  const terms = t('points.rewards.confirm.message', { cost, left: spendable - reward.cost });
  const answer = await ask({
    icon: 'gift-outline',
    title: t('points.rewards.confirm.title', { title: reward.title }),
    message: isRepeat ? `${t('points.rewards.confirm.repeat')} ${terms}` : terms,
    answers: [{ value: 'spend', label: t('points.rewards.confirm.action', { cost }) }],
  });
  return answer !== null;
}

/** Takes a reward's id. If she leaves the screen meanwhile, nothing follows her; a notice keeps the outcome. */
export function useRedeem(): UseMutationResult<string | null, Error, string> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (rewardId) => redeemReward(rewardId, async (offer) => navigation.isFocused() && confirmOffer(offer)),
    onSuccess(redemptionId) {
      if (redemptionId && navigation.isFocused()) router.push(`/redemption/${redemptionId}`);
    },
    onError(error, rewardId) {
      if (isRefusal(error) && navigation.isFocused()) acknowledgeRefusal(rewardId);
    },
  });
}
