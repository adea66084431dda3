import type { ReactElement } from 'react';

import { sizesOverTime } from '@/components/bodyMap/markSizes';
import { AppText } from '@/components/ui/AppText';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Lesion } from '@/rules';
import { useHistory } from '@/store/member';

/** When a known mark was first noticed, and its first and latest sizes. */
export function MarkPast({ mark }: { mark: Lesion }): ReactElement {
  const sizes = sizesOverTime(mark, useHistory());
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
