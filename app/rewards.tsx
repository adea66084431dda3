import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { BalanceCard } from '@/components/points/BalanceCard';
import { Catalogue } from '@/components/rewards/Catalogue';
import { MyRewards } from '@/components/rewards/MyRewards';
import { RedeemFailure } from '@/components/rewards/RedeemFailure';
import { RedemptionNotices } from '@/components/rewards/RedemptionNotices';
import { useRedeem } from '@/components/rewards/useRedeem';
import { ChoiceChips } from '@/components/ui/ChoiceGroup';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useOpenRedemptions } from '@/store/redeeming';
import { requestSync } from '@/store/syncing';

const VIEWS = ['onOffer', 'mine'] as const;

export default function RewardsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('onOffer');
  const scroll = useRef<ScrollView>(null);
  const redeem = useRedeem();
  const isUnanswered = useOpenRedemptions().some(({ outcome }) => outcome === 'unknown' || outcome === 'unpaid');
  const hasTrouble = redeem.isError || (isUnanswered && !redeem.isPending);

  // A balance that is a minute old could disable a reward that she can afford.
  useEffect(() => requestSync(), []);
  useEffect(() => {
    if (hasTrouble) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [hasTrouble]);

  return (
    <Screen header={{ title: t('points.rewards.title') }} scrollRef={scroll}>
      <RedeemFailure redeem={redeem} />
      {!redeem.isPending && <RedemptionNotices onRetry={redeem.mutate} />}
      <BalanceCard />
      <ChoiceChips
        label={t('points.rewards.title')}
        choices={VIEWS.map((value) => ({ value, label: t(`points.rewards.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'mine' ? (
        <MyRewards />
      ) : (
        <Catalogue underWay={redeem.isPending ? redeem.variables.id : undefined} onRedeem={redeem.mutate} />
      )}
    </Screen>
  );
}
