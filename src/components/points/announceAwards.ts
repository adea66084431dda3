import { showToast } from '@/components/ui/toast';
import type { PointEntry } from '@/rules';
import { awardsAsTheyStand } from '@/store/points';

import { awardInWords } from './entryInWords';

/** A sync may have changed or refused an award since it was claimed. */
export function announceAwards(entries: readonly PointEntry[]): void {
  const standing = awardsAsTheyStand(entries);
  if (standing.length > 0) showToast(standing.map(awardInWords).join('\n'), 'star');
}
