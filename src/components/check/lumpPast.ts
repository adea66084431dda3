import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { FollowedLump } from '@/rules';

import { sizeInWords } from './signWords';

/** When a lump was first noticed, and the last size that she gave it with the day on which she did. */
export function lumpPast({ mark, size }: FollowedLump): string[] {
  return [
    mark.firstNoticed && t('check.map.noticed.on', { date: formatDate(mark.firstNoticed, 'short') }),
    size &&
      t('check.size.on', {
        size: sizeInWords({ sizeMm: size.mm, sizeLike: size.like }),
        date: formatDate(size.date, 'short'),
      }),
  ].filter((line) => typeof line === 'string');
}
