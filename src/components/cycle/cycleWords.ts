import { t } from '@/i18n';
import type { CycleReading } from '@/rules';

/** "Day 14, ovulatory". An estimate says so, with the days since the last known start. */
export function cycleInWords({ cycleDay, phase, estimated, daysSinceStart }: CycleReading): string {
  const position = t('calendar.position', { cycleDay, phase: t(`common.phases.${phase}`).toLowerCase() });
  return estimated ? t('calendar.estimatedPosition', { position, count: daysSinceStart }) : position;
}
