import { showToast } from '@/components/ui/toast';
import type { PointEntry } from '@/rules';

import { awardInWords } from './entryInWords';

export function announceAwards(entries: readonly PointEntry[]): void {
  if (entries.length > 0) showToast(entries.map(awardInWords).join('\n'), 'star');
}
