import type { ReactElement } from 'react';

import { NoticedButton } from '@/components/check/NoticedButton';
import { FollowUpQuestion } from '@/components/cycle/FollowUpQuestion';
import { ConcernBanner } from '@/components/concerns/ConcernBanner';
import { Following } from '@/components/concerns/Following';
import { SuggestedArticle } from '@/components/education/SuggestedArticle';
import { DueCard } from '@/components/home/DueCard';
import { HabitCards } from '@/components/home/HabitCards';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LatestCheck } from '@/components/home/LatestCheck';
import { AfterLaunch } from '@/components/shell/AfterLaunch';
import { ReminderCard } from '@/components/notices/ReminderCard';
import { NewQuizCard } from '@/components/quiz/NewQuizCard';
import { RedemptionNotices } from '@/components/rewards/RedemptionNotices';
import { SetupOffer } from '@/components/setup/SetupOffer';
import { SyncNotice } from '@/components/shell/SyncNotice';
import { WithHistory } from '@/components/shell/WithHistory';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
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
        <LatestCheck />
        <HabitCards />
        <BelowTheFold>
          <NewQuizCard />
        </BelowTheFold>
        <AfterLaunch>
          <ReminderCard />
          <SuggestedArticle />
        </AfterLaunch>
      </WithHistory>
    </Screen>
  );
}
