import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { obstacleTo } from '@/rules';
import { usePointBalance } from '@/store/points';
import { useSavedList } from '@/store/savedLists';

import { Goal } from './Goal';

/** Progress to the cheapest reward that points alone would get her. */
export function NextReward(): ReactElement | null {
  const { spendable } = usePointBalance();
  const { items } = useSavedList('rewards');
  const [cheapest] = (items ?? []).filter((reward) => !obstacleTo(reward, Infinity)).sort((a, b) => a.cost - b.cost);
  if (!cheapest) return null;

  const { title, cost } = cheapest;
  const count = cost - spendable;
  const label = count > 0 ? t('points.toReward', { count, title }) : t('points.enoughFor', { title });
  return <Goal label={label} value={spendable} total={cost} />;
}
