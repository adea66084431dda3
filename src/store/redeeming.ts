import { ApiError } from '@/api/client';
import { queryClient } from '@/api/connection';
import type { OpenRedemption } from '@/db/documents';
import { timeZone } from '@/platform/stamps';
import { balanceOf } from '@/replica/standing';
import { obstacleTo, type Redemption, type Reward } from '@/rules';
import { acknowledgeRedemption, openRedemptionOf, redeem } from '@/sync/redemption';

import { memberLink, useMember } from './member';
import { downloadList } from './savedLists';
import { requestSync, syncNow } from './syncing';

export const useOpenRedemptions = (): OpenRedemption[] => useMember(({ documents }) => documents.openRedemptions);

export const useReceipts = (): Redemption[] | null => useMember(({ documents }) => documents.redemptions);

/** Stock, limits and statuses all move when a reward is redeemed or refunded. */
export function refreshRewards(): void {
  for (const name of ['rewards', 'redemptions']) void queryClient.invalidateQueries({ queryKey: [name] });
}

/** If this cannot be written, she only sees the outcome again. */
export async function acknowledge(open: OpenRedemption): Promise<void> {
  await memberLink()
    .replica.apply(acknowledgeRedemption(open))
    .catch(() => undefined);
}

/** What she is asked to agree to, as the server has it now. */
export interface Offer {
  reward: Reward;
  spendable: number;
  /** She already has one of these waiting to be collected. */
  isRepeat: boolean;
}

/** Syncs, asks her, then pays. Resolves to the id of the redemption, or to null if she declines or no answer comes. */
export async function redeemReward(
  rewardId: string,
  confirm: (offer: Offer) => Promise<boolean>,
): Promise<string | null> {
  const { replica, api } = memberLink();
  const [rewards, redemptions] = await Promise.all([downloadList('rewards'), downloadList('redemptions'), syncNow()]);
  const snapshot = replica.snapshot();
  const paidEarlier = openRedemptionOf(snapshot, rewardId)?.redemptionId;
  if (paidEarlier) return paidEarlier;

  const reward = rewards.find(({ id }) => id === rewardId);
  if (!reward) throw new ApiError('not_found');
  const { spendable } = balanceOf(snapshot);
  const obstacle = obstacleTo(reward, spendable);
  if (obstacle) throw new ApiError(obstacle);
  const isRepeat = redemptions.some((other) => other.rewardId === rewardId && other.status === 'requested');
  if (!(await confirm({ reward, spendable, isRepeat }))) return null;

  try {
    return (await redeem(replica, api, reward, timeZone())).id;
  } catch (error) {
    const open = openRedemptionOf(replica.snapshot(), rewardId);
    // With no answer this is not yet a failure: the open redemption says what is known.
    if (error instanceof ApiError && open?.outcome !== 'unpaid') return open?.redemptionId ?? null;
    throw error;
  } finally {
    refreshRewards();
    requestSync();
  }
}

/** The screen has given her the server's reason, so no notice need repeat it. */
export async function acknowledgeRefusal(rewardId: string): Promise<void> {
  const open = openRedemptionOf(useMember.getState(), rewardId);
  if (open?.outcome === 'unpaid') await acknowledge(open);
}
