import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { Redemption } from '@/rules';

const LOOKS = {
  requested: { icon: 'time-outline', tone: 'primary' },
  fulfilled: { icon: 'checkmark-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline' },
} as const;

export function StatusTag({ status }: Pick<Redemption, 'status'>): ReactElement {
  return <Tag label={t(`points.rewards.statuses.${status}`)} {...LOOKS[status]} />;
}
