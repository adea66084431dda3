import { dayNumber } from '../dates';
import { openFlags } from '../concerns/flags';
import { logAdvisoriesWithin } from '../cycle/logAdvisories';
import { daysWithin, painDays } from '../cycle/loggedDays';
import { RECENT_DAYS } from '../cycle/logSummary';
import { ageReachedIn } from '../profile';
import { reasonsFor } from '../check/recommendation';
import type { Advisory, Reason } from '../concerns/types';
import type { HealthHistory, LocalDate, Profile } from '../types';
import type { EducationTopic } from '../wire';

/** The earliest age at which a body that we cite offers mammograms. */
const SCREENING_AGE = 40;

const FINDING_TOPICS: Partial<Record<(Reason | Advisory)['code'], EducationTopic>> = {
  new_lump: 'lump',
  lesions: 'lump',
  discharge: 'discharge',
  skin_change: 'skin_change',
  hot_or_fever: 'breast_pain',
  repeated_pain: 'breast_pain',
  lasting_pain: 'breast_pain',
  bleeding_after_menopause: 'menopause',
  heavy_flow: 'heavy_flow',
  long_period: 'heavy_flow',
  missed_periods: 'missed_periods',
};

function profileTopics(profile: Profile, today: LocalDate): (EducationTopic | false | null)[] {
  const { periodStatus, pauseReason, birthYear, rightSideState, leftSideState } = profile;
  return [
    periodStatus === 'paused' && pauseReason !== 'other' && pauseReason,
    [rightSideState, leftSideState].some((state) => state === 'reconstructed' || state === 'flat') && 'surgery',
    profile.priorBreastCondition && 'prior_condition',
    profile.familyHistory && 'family_history',
    birthYear !== null && ageReachedIn(today, birthYear) >= SCREENING_AGE && 'screening_age',
    periodStatus !== 'paused' && periodStatus,
  ];
}

/** Most relevant first: open flags, her latest check, recent day logs, her profile, then what suits everyone. */
export function educationTopics(history: HealthHistory, today: LocalDate): EducationTopic[] {
  const last = dayNumber(today);
  const first = last - RECENT_DAYS + 1;
  const latest = history.checks.at(-1);
  const findings = [
    ...openFlags(history, null, today).map((flag) => flag.finding),
    ...(latest ? reasonsFor(latest, null, null) : []),
    ...logAdvisoriesWithin(history, first, last),
  ];
  const hasPain =
    latest?.findings.some(({ pain, tenderness }) => pain > 0 || tenderness > 0) ||
    daysWithin(painDays(history.cycleLogs), first, last).length > 0;
  const topics: (EducationTopic | false | null | undefined)[] = [
    ...findings.map((finding) => FINDING_TOPICS[finding.code]),
    hasPain && 'breast_pain',
    ...profileTopics(history.profile, today),
    'everyone',
  ];
  return [...new Set(topics.flatMap((topic) => topic || []))];
}
