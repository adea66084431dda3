import type { ReactElement } from 'react';

import { NoticedButton } from '@/components/check/NoticedButton';
import { FollowUpQuestion } from '@/components/cycle/FollowUpQuestion';
import { ConcernBanner } from '@/components/concerns/ConcernBanner';
import { Following } from '@/components/concerns/Following';
import { DueCard } from '@/components/home/DueCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { RedemptionNotices } from '@/components/rewards/RedemptionNotices';
import { SetupOffer } from '@/components/setup/SetupOffer';
import { LowerHome } from '@/components/shell/onDemand';
import { SyncNotice } from '@/components/shell/SyncNotice';
import { WithHistory } from '@/components/shell/WithHistory';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  return (
    <Screen>
      <HomeHeader />
      <ConcernBanner />
      <FollowUpQuestion />
      <DueCard />
      <NoticedButton />
      <WithHistory>
        <SyncNotice />
        <RedemptionNotices />
      </WithHistory>
      <Following />
      <SetupOffer />
      <WithHistory>
        <LowerHome />
      </WithHistory>
    </Screen>
  );
}
