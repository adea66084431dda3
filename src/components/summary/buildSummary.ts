import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { findingOf, SIDES, standingOf, type HealthHistory, type LocalDate, type Report } from '@/rules';

import { answersSection, findingsSection, marksSection, notesSection, openFlagsSection } from './checkSections';
import type { Summary } from './content';
import { cycleSection, historySection, questionsSection, recentSection } from './contextSections';

const EARLIER_CHECKS_SHOWN = 4;

/** Holds no points, username or e-mail address. */
export function buildSummary(report: Report, history: HealthHistory, today: LocalDate): Summary {
  const { check, goneLesions } = report;
  const { checks, profile } = history;
  const position = checks.findIndex(({ id }) => id === check.id);
  const earlier = checks.slice(Math.max(0, position - EARLIER_CHECKS_SHOWN), position).reverse();
  const later = checks.length - 1 - position;
  const dates = t('summary.dates', { checked: formatDate(check.localDate), made: formatDate(today) });

  return {
    heading: t('summary.heading'),
    fileName: t('summary.fileName', { date: check.localDate }),
    dates: later > 0 ? `${dates} ${t('summary.laterChecks', { count: later })}` : dates,
    sections: {
      findings: findingsSection(report, standingOf(check, history, report.openFlags)),
      marks: marksSection(report, history),
      openFlags: openFlagsSection(report),
      answers: answersSection(report),
      notes: notesSection(report, history),
      cycle: cycleSection(report),
      history: historySection(check, profile),
      recent: recentSection(earlier, history),
      questions: questionsSection(report, profile),
    },
    maps: SIDES.map((side) => ({
      side,
      state: findingOf(check, side).state ?? 'natural',
      marks: check.lesions.filter((lesion) => lesion.side === side),
      gone: goneLesions.filter((lesion) => lesion.side === side),
    })),
    disclaimer: t('summary.disclaimer'),
  };
}
