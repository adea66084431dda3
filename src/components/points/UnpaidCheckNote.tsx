import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { PAID_CHECKS_A_MONTH } from '@/rules';
import { useWhyNextCheckIsUnpaid } from '@/store/points';

/** Tells her before she starts that this check will earn nothing. */
export function UnpaidCheckNote(): ReactElement | null {
  const reason = useWhyNextCheckIsUnpaid();
  if (!reason) return null;
  const cause = reason === 'check_limit' ? 'limit' : 'clock';
  return <Notice icon="star-outline" text={t(`points.unpaidCheck.${cause}`, { limit: PAID_CHECKS_A_MONTH })} />;
}
