import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { markHistory, type Lesion } from '@/rules';
import { useHistory } from '@/store/member';

const RECENT_SIZES = 3;

/** When a known mark was first noticed, and its first and latest sizes. */
export function MarkPast({ mark }: { mark: Lesion }): ReactElement {
  const sizes = markHistory(mark, useHistory())
    .flatMap(({ sizeMm, date }) => (sizeMm === null ? [] : { size: sizeMm, date }))
    .filter((_, index, all) => index === 0 || index >= all.length - RECENT_SIZES)
    .map(({ size, date }) => t('bodyMap.sizeOn', { size, date: formatDate(date, 'short') }));
  const lines = [
    mark.firstNoticed && t('bodyMap.firstNoticed', { date: formatDate(mark.firstNoticed) }),
    sizes.length > 0 && t('bodyMap.sizes', { sizes: sizes.join(', ') }),
  ];
  return (
    <AppText variant="caption" color="muted">
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}
