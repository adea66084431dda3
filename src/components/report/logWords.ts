/** Her day logs in words, for the report and the clinician's summary. */
import { t } from '@/i18n';
import type { LogSummary } from '@/rules';

function painInWords({ breastPainDays, lutealPainDays, cyclesWithPain, cycles }: LogSummary): string {
  const days = t('report.logs.pain', { count: breastPainDays });
  // With no pain on a day of a known cycle, "0 luteal" would claim more than is known.
  if (cyclesWithPain === 0) return days;
  if (breastPainDays === 1)
    return `${days}, ${t(lutealPainDays ? 'report.logs.singleLuteal' : 'report.logs.singleNotLuteal')}`;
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
