/** What every subject shares: dates, sides, the profile and the synced kinds. Optional fields may be absent on the wire. */
import type { BaselineReset, SelfCheck } from './check/types';
import type { ClinicianContact } from './concerns/types';
import type { CycleLog, PauseReason, PeriodStatus } from './cycle/types';
import type { PointEntry, QuizAttempt } from './points/types';

/** The member's own calendar day, `YYYY-MM-DD`. No later time zone moves it. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** An ISO 8601 instant in UTC. */
export type Instant = string;

export const SIDES = ['right', 'left'] as const;
export type Side = (typeof SIDES)[number];

export const SIDE_STATES = ['natural', 'reconstructed', 'flat'] as const;
export type SideState = (typeof SIDE_STATES)[number];

export interface Profile {
  birthYear: number | null;
  periodStatus: PeriodStatus;
  pauseReason: PauseReason | null;
  /** When `periodStatus` began. */
  periodStatusSince: LocalDate | null;
  cycleLength: number;
  periodLength: number;
  lastPeriodStart: LocalDate | null;
  familyHistory: boolean | null;
  priorBreastCondition: boolean | null;
  rightSideState: SideState;
  leftSideState: SideState;
  reminderDay: number;
  /** `HH:mm`. */
  reminderTime: string;
}

export const PROFILE_SECTIONS = ['about', 'cycle', 'history'] as const;
export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

/** Every synced kind, by its list's name on the wire. */
export interface RecordTypes {
  checks: SelfCheck;
  cycleLogs: CycleLog;
  quizAttempts: QuizAttempt;
  baselineResets: BaselineReset;
  clinicianContacts: ClinicianContact;
  pointEntries: PointEntry;
}
export type RecordKind = keyof RecordTypes;
export type RecordLists = { [Kind in RecordKind]: RecordTypes[Kind][] };

/** In upload order: an entry follows the record that earned it. */
export const RECORD_KINDS = [
  'checks',
  'cycleLogs',
  'quizAttempts',
  'baselineResets',
  'clinicianContacts',
  'pointEntries',
] as const satisfies readonly RecordKind[];

/**
 * What the health rules read. Checks run oldest first by `completedAt`, and logs by date, without
 * deleted ones. A list is replaced, never changed in place, so results may be cached on its identity.
 */
export interface HealthHistory extends Pick<
  RecordLists,
  'checks' | 'cycleLogs' | 'baselineResets' | 'clinicianContacts'
> {
  profile: Profile;
}
