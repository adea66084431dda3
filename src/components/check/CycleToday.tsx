import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { readCycle, type CycleReading } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

export function useCycleToday(): CycleReading | null {
  const { profile, cycleLogs } = useHistory();
  return readCycle(useToday(), profile, cycleLogs);
}

export function CycleToday({ cycle }: { cycle: CycleReading }): ReactElement {
  const label = t('check.cycle.day', { day: cycle.cycleDay, phase: t(`common.phases.${cycle.phase}`) });
  return (
    <Column gap="xs">
      <Tag icon="sync" tone={cycle.phase} label={label} />
      {cycle.estimated && (
        <AppText variant="caption" color="muted">
          {t('check.cycle.estimate', { count: cycle.daysSinceStart })}
        </AppText>
      )}
    </Column>
  );
}
