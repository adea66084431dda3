import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';

import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import type { Reward } from '@/rules';
import { acknowledgeRefusal, redeemReward, type Offer } from '@/store/redeeming';
import { isRefusal } from '@/sync/redemption';

export type WantedReward = Pick<Reward, 'id' | 'title'>;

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

/** If she leaves the screen meanwhile, nothing follows her; a notice keeps the outcome. */
export function useRedeem(): UseMutationResult<string | null, Error, WantedReward> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: ({ id }) => redeemReward(id, async (offer) => navigation.isFocused() && confirmOffer(offer)),
    onSuccess(redemptionId) {
      if (redemptionId && navigation.isFocused()) router.push(`/redemption/${redemptionId}`);
    },
    async onError(error, { id }) {
      if (isRefusal(error) && navigation.isFocused()) await acknowledgeRefusal(id);
    },
  });
}
