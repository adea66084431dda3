import type { HealthHistory, Instant, LocalDate, Profile } from '../types';

export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type Phase = (typeof PHASES)[number];

export const PERIOD_STATUSES = ['periods', 'paused', 'menopause'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

export const PAUSE_REASONS = ['pregnancy', 'breastfeeding', 'contraception', 'other'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** A period status from its first day until the next span's. */
export interface StatusSpan {
  date: LocalDate;
  periodStatus: PeriodStatus;
  pauseReason: PauseReason | null;
  /** She has corrected it. It stays listed, so that another phone cannot bring it back. */
  mistaken?: boolean;
}

/** A date that she once gave as her last period start. */
export interface StatedStart extends Pick<StatusSpan, 'date' | 'mistaken'> {
  /** An earlier start so close that the two would pass for one period, had she not called this a new one. */
  follows?: LocalDate;
}

/** The part of a profile that the cycle rules read. Without a status, she has periods. */
export type CycleProfile = Pick<Profile, 'cycleLength' | 'periodLength' | 'lastPeriodStart'> &
  Partial<Pick<Profile, 'periodStatus' | 'pauseReason' | 'periodStatusSince' | 'statusSpans' | 'statedStarts'>>;

export type CycleHistory = Pick<HealthHistory, 'profile' | 'cycleLogs'>;

export interface CyclePosition {
  cycleDay: number;
  phase: Phase;
  /** The formula has wrapped past the last known start. */
  estimated: boolean;
}

export const FLOWS = ['none', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const DAY_SYMPTOMS = ['cramps', 'breast_pain', 'bloating', 'mood', 'headache', 'other'] as const;
export type DaySymptom = (typeof DAY_SYMPTOMS)[number];

/** One per date. `id` lasts from a log's creation to its deletion; each edit has its own `revision`. */
export interface CycleLog {
  id: string;
  date: LocalDate;
  flow: Flow;
  symptoms: DaySymptom[];
  note: string;
  /** Bleeding that she says is not a period. */
  spotting?: boolean;
  /** A deleted log stays as an empty marker, so that a stale phone cannot bring it back. */
  deleted?: boolean;
  revision?: string;
  /** The revisions this edit has seen: the last synced one, then the phone's own edits since. */
  editedFrom?: string[];
}

/** A place in a cycle, with what it takes to draw that cycle. */
export interface CycleReading extends CyclePosition {
  /** The last known start. */
  start: LocalDate;
  daysSinceStart: number;
  cycleLength: number;
  periodLength: number;
}

export interface CyclicalHint {
  symptom: 'tenderness' | 'swelling';
  /**
   * `likely` and `unconfirmed` (no check in another phase yet) carry the label. The rest say why it is withheld: it is
   * above the baseline, it was there in another phase, or her period came so late that this check was not luteal.
   */
  kind: 'likely' | 'unconfirmed' | 'recheck' | 'other_phase' | 'period_late';
  /** For `other_phase`, the day on which it was. */
  date?: LocalDate;
}

/** Her day logs in brief, over the `days` up to a check. */
export interface LogSummary {
  days: number;
  breastPainDays: number;
  lutealPainDays: number;
  cyclesWithPain: number;
  cycles: number;
  longestPainRun: number;
}

export interface PhaseBand {
  phase: Phase;
  firstDay: number;
  lastDay: number;
}

export const PATTERN_SYMPTOMS = ['soreness', 'swelling'] as const;
export type PatternSymptom = (typeof PATTERN_SYMPTOMS)[number];

export interface CyclePattern {
  symptom: PatternSymptom;
  pattern: 'one_sided' | 'other_times_too' | 'follows_cycle' | 'too_early';
}

/** Where a day lies beside her periods. */
export type Timing = 'before' | 'after' | 'neither';

export const FOLLOW_UP_ANSWERS = ['gone', 'usual', 'still_there'] as const;
export type FollowUpAnswer = (typeof FOLLOW_UP_ANSWERS)[number];

/** Her answer to "Has it settled?". */
export interface FollowUp {
  id: string;
  /** The day that the answer is about, which is before `createdAt` when she is asked to look back. */
  date: LocalDate;
  createdAt: Instant;
  /** The check that it follows; absent when day logs prompted it. */
  checkId?: string;
  /** What she was asked about; both, when absent. */
  symptoms?: PatternSymptom[];
  answer: FollowUpAnswer;
}
