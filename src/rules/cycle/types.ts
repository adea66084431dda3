import type { Instant, LocalDate, Profile } from '../types';

export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type Phase = (typeof PHASES)[number];

export const PERIOD_STATUSES = ['periods', 'paused', 'menopause'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

export const PAUSE_REASONS = ['pregnancy', 'breastfeeding', 'contraception', 'other'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** The part of a profile that the cycle rules read. Without a status, she has periods. */
export type CycleProfile = Pick<Profile, 'cycleLength' | 'periodLength' | 'lastPeriodStart'> &
  Partial<Pick<Profile, 'periodStatus'>>;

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
  /** `unconfirmed` is likely cyclical with no check in another phase yet; `recheck` is above the baseline and has no label. */
  kind: 'likely' | 'unconfirmed' | 'recheck';
}

/** Her day logs in brief, over the `days` up to a check. */
export interface LogSummary {
  days: number;
  breastPainDays: number;
  lutealPainDays: number;
  cyclesWithPain: number;
  cycles: number;
  heavyFlowDays: number;
  longestPainRun: number;
}

export interface PhaseBand {
  phase: Phase;
  firstDay: number;
  lastDay: number;
}

export const FOLLOW_UP_ANSWERS = ['gone', 'usual', 'still_there'] as const;
export type FollowUpAnswer = (typeof FOLLOW_UP_ANSWERS)[number];

/** Her answer to "Has it settled?". */
export interface FollowUp {
  id: string;
  date: LocalDate;
  createdAt: Instant;
  /** The check that it follows; absent when day logs prompted it. */
  checkId?: string;
  answer: FollowUpAnswer;
}
