import type { ReactElement } from 'react';

import { SuggestedArticle } from '@/components/education/SuggestedArticle';
import { ReminderCard } from '@/components/notices/ReminderCard';
import { NewQuizCard } from '@/components/quiz/NewQuizCard';
import { AfterLaunch } from '@/components/shell/AfterLaunch';
import { BelowTheFold } from '@/components/ui/BelowTheFold';

import { HabitCards } from './HabitCards';
import { LatestCheck } from './LatestCheck';

/** The part of Home that needs her whole history. */
export function LowerHome(): ReactElement {
  return (
    <>
      <LatestCheck />
      <HabitCards />
      <BelowTheFold>
        <NewQuizCard />
      </BelowTheFold>
      <AfterLaunch>
        <ReminderCard />
        <SuggestedArticle />
      </AfterLaunch>
    </>
  );
}
