import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { addDaysTo, advisoryLevel, hasPeriods, type CycleProfile, type Report } from '@/rules';

const RECHECK_DAYS = 14;

export interface RecommendationWords {
  title: string;
  /** What the list of reasons does not say by itself. */
  explanation?: string;
  nextStep: string;
}

const isAdvised = ({ advisories }: Report): boolean =>
  advisories.some((advisory) => advisoryLevel(advisory) !== 'info');

function seeClinician(report: Report): RecommendationWords {
  const { reasons, advisories } = report;
  const appointment = isAdvised(report) ? 'sameAppointment' : 'book';
  const urgent = advisories.some((advisory) => advisoryLevel(advisory) === 'urgent');
  const lump = reasons.some(({ code }) => code === 'new_lump' || code === 'lesions');
  return {
    title: t('findings.standing.see_clinician'),
    explanation: lump ? t('report.recommendation.clinician.lump') : undefined,
    nextStep: t(`report.recommendation.clinician.${urgent ? 'today' : appointment}`),
  };
}

function monitor(report: Report, profile: CycleProfile): RecommendationWords {
  const { cycleProfile = profile, localDate } = report.check;
  const when = hasPeriods(cycleProfile)
    ? t('report.recommendation.monitor.afterPeriod')
    : t('report.recommendation.monitor.inTwoWeeks', {
        date: formatDate(addDaysTo(localDate, RECHECK_DAYS), 'dayMonth'),
      });
  const referred = isAdvised(report) || report.openFlags.length > 0;
  return {
    title: t('findings.standing.monitor'),
    nextStep: `${when} ${t(`report.recommendation.monitor.${referred ? 'notInstead' : 'sooner'}`)}`,
  };
}

function routine(report: Report): RecommendationWords {
  if (!report.calm) {
    return {
      title: t('report.recommendation.routine.notCalm'),
      nextStep: t(`report.recommendation.routine.${isAdvised(report) ? 'advised' : 'flagOpen'}`),
    };
  }
  return {
    title: t('findings.standing.calm'),
    explanation: t(`report.recommendation.routine.${report.baseline ? 'nearBaseline' : 'noSign'}`),
    nextStep: t('report.recommendation.routine.next'),
  };
}

export function recommendationWords(report: Report, profile: CycleProfile): RecommendationWords {
  return { see_clinician: seeClinician, monitor, routine }[report.recommendation](report, profile);
}
