import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { takeUntoldAwards, useHasUntoldAwards } from '@/store/points';
import { refreshRewards } from '@/store/redeeming';

import { announceAwards } from './announceAwards';

/** Anywhere else the message waits, so that it never interrupts a check or cheers beside a report. */
const WELCOME_ON = /^\/(points|rewards|redemption\/.+)?$/;

/** Tells her of a streak bonus or a refund that arrived with a sync. */
export function AwardNews(): null {
  const hasNews = useHasUntoldAwards();
  const isWelcome = WELCOME_ON.test(usePathname());

  useEffect(() => {
    if (!hasNews || !isWelcome) return;
    refreshRewards();
    // On a full disk the news stays untold until the next chance.
    takeUntoldAwards().then(announceAwards, () => undefined);
  }, [hasNews, isWelcome]);

  return null;
}
