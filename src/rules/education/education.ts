import { dayNumber } from '../dates';
import { readConcerns } from '../concerns/concerns';
import { isLumpOrSign, stageOf } from '../concerns/state';
import { logAdvisoriesWithin } from '../cycle/logAdvisories';
import { daysWithin, painDays } from '../cycle/loggedDays';
import { RECENT_DAYS } from '../cycle/logSummary';
import { ageReachedIn } from '../profile';
import { fieldOfSign, type SignField } from '../check/types';
import type { AdvisoryCode, Concern, ConcernKind } from '../concerns/types';
import type { HealthHistory, LocalDate, Profile } from '../types';
import type { EducationTopic } from '../wire';

/** The earliest age at which a body that we cite offers mammograms. */
const SCREENING_AGE = 40;

const FINDING_TOPICS: Partial<Record<SignField | ConcernKind | AdvisoryCode, EducationTopic>> = {
  newLump: 'lump',
  discharge: 'discharge',
  skinChange: 'skin_change',
  hotOrFever: 'breast_pain',
  pain: 'breast_pain',
  lasting_pain: 'breast_pain',
  bleeding_after_menopause: 'menopause',
  heavy_flow: 'heavy_flow',
  long_period: 'heavy_flow',
  missed_periods: 'missed_periods',
};

/** What to read while she waits to be seen about her breast, or for a result. */
export function careTopics({ kind, side, state, level, steps }: Concern): EducationTopic[] {
  const step = steps.at(-1);
  if (!step || state !== 'waiting' || (!side && kind !== 'lasting_pain')) return [];
  if (stageOf(step) === 'tests') return ['waiting_for_result', 'breast_clinic'];
  return stageOf(step) === 'contacted' && level === 'book' ? ['breast_clinic'] : [];
}

function concernTopics(concern: Concern): (EducationTopic | undefined)[] {
  const { kind, state } = concern;
  // These articles say to book, which she has done in every other state.
  return state === 'act' ? [FINDING_TOPICS[isLumpOrSign(kind) ? fieldOfSign(kind) : kind]] : careTopics(concern);
}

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

/** Most relevant first: her concerns, recent day logs, her latest check, her profile, then what suits everyone. */
export function educationTopics(history: HealthHistory, today: LocalDate): EducationTopic[] {
  const last = dayNumber(today);
  const first = last - RECENT_DAYS + 1;
  const latest = history.checks.at(-1);
  const hasPain =
    latest?.findings.some(({ pain, tenderness }) => pain > 0 || tenderness > 0) ||
    daysWithin(painDays(history.cycleLogs), first, last).length > 0;
  const topics: (EducationTopic | false | null | undefined)[] = [
    ...readConcerns(history, today).flatMap(concernTopics),
    ...logAdvisoriesWithin(history, first, last).map(({ code }) => FINDING_TOPICS[code]),
    hasPain && 'breast_pain',
    ...profileTopics(history.profile, today),
    'everyone',
  ];
  return [...new Set(topics.flatMap((topic) => topic || []))];
}
