/** Her cycle and day logs in words, for the report and the clinician's summary. */
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { CycleReading, LogSummary } from '@/rules';

/** "day 22 of 28, luteal phase". */
export function positionInWords({ cycleDay, cycleLength, phase, estimated }: CycleReading): string {
  return t(estimated ? 'report.cycle.estimatedPosition' : 'report.cycle.position', {
    day: cycleDay,
    length: cycleLength,
    phase: t(`common.phases.${phase}`).toLowerCase(),
  });
}

export function estimateInWords({ start, daysSinceStart }: CycleReading): string {
  return t('report.cycle.estimate', { start: formatDate(start, 'short'), days: daysSinceStart });
}

function painInWords({ breastPainDays, lutealPainDays, cyclesWithPain, cycles }: LogSummary): string {
  const days = t('report.logs.pain', { count: breastPainDays });
  // With no pain on a day of a known cycle, "0 luteal" would claim more than is known.
  if (cyclesWithPain === 0) return days;
  const luteal = t('report.logs.luteal', { luteal: lutealPainDays });
  return [days, luteal, t('report.logs.cycles', { withPain: cyclesWithPain, count: cycles })].join(', ');
}

export function logSummaryLines(summary: LogSummary): string[] {
  const { breastPainDays, longestPainRun, heavyFlowDays } = summary;
  const lines = [
    ...(breastPainDays > 0 ? [painInWords(summary)] : []),
    ...(longestPainRun > 1 ? [t('report.logs.run', { count: longestPainRun })] : []),
    ...(heavyFlowDays > 0 ? [t('report.logs.heavy', { count: heavyFlowDays })] : []),
  ];
  return lines.length > 0 ? lines : [t('report.logs.none')];
}
