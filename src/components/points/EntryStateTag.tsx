import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { EntryState } from '@/replica/standing';
import { PAID_CHECKS_A_MONTH, type PointEntry } from '@/rules';

const isRefusal = (state: EntryState): state is Exclude<EntryState, 'synced' | 'pending'> =>
  state !== 'synced' && state !== 'pending';

export const stateInWords = (state: EntryState): string => t(isRefusal(state) ? 'points.refused' : `common.${state}`);

export function refusalInWords({ source }: PointEntry, state: EntryState): string | null {
  if (!isRefusal(state)) return null;
  return t(`points.refusals.${source === 'quiz' && state === 'not_earned' ? source : state}`, {
    limit: PAID_CHECKS_A_MONTH,
  });
}

export function EntryStateTag({ state }: { state: EntryState }): ReactElement {
  const label = stateInWords(state);
  if (state === 'synced') return <Tag label={label} icon="cloud-done-outline" />;
  if (state === 'pending') return <Tag label={label} icon="time-outline" tone="warning" />;
  return <Tag label={label} icon="close-circle-outline" />;
}
