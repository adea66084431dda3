/** What every subject shares: dates, sides, the profile and the synced kinds. Optional fields may be absent on the wire. */
import type { BaselineReset, SelfCheck, Sighting } from './check/types';
import type { ClinicianContact, Withdrawal } from './concerns/types';
import type { CycleLog, FollowUp, PauseReason, PeriodStatus, StatedStart, StatusSpan } from './cycle/types';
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

export const CHECK_TIMINGS = ['fixed_day', 'cycle'] as const;
export type CheckTiming = (typeof CHECK_TIMINGS)[number];

export const HORMONES = ['none', 'combined_pill', 'other_contraception', 'menopausal'] as const;
export type Hormones = (typeof HORMONES)[number];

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
  checkTiming?: CheckTiming;
  hormones?: Hormones | null;
  /** Which relative and at what age, in her words. */
  familyDetails?: string;
  /** Her earlier diagnosis, in her words. */
  priorConditionDetails?: string;
  lastMammogram?: LocalDate | null;
  /** Every `lastPeriodStart` and every dated status that she has given, by date. A patch's entries are merged in. */
  statedStarts?: StatedStart[];
  statusSpans?: StatusSpan[];
}

/** The fields that a form asks for. */
export type AskedField = Exclude<keyof Profile, 'statedStarts' | 'statusSpans'>;

export const PROFILE_SECTIONS = ['about', 'cycle', 'history'] as const;
export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

/** Every synced kind, by its list's name on the wire. */
export interface RecordTypes {
  checks: SelfCheck;
  cycleLogs: CycleLog;
  quizAttempts: QuizAttempt;
  baselineResets: BaselineReset;
  clinicianContacts: ClinicianContact;
  sightings: Sighting;
  followUps: FollowUp;
  withdrawals: Withdrawal;
  pointEntries: PointEntry;
}
export type RecordKind = keyof RecordTypes;
export type RecordLists = { [Kind in RecordKind]: RecordTypes[Kind][] };

/** Written once under its own id, and earns nothing. */
export const PLAIN_KINDS = ['baselineResets', 'sightings', 'clinicianContacts', 'followUps', 'withdrawals'] as const;

export const HEALTH_KINDS = ['checks', 'cycleLogs', ...PLAIN_KINDS] as const;

/** In upload order: an entry follows the record that earned it. */
export const RECORD_KINDS = [...HEALTH_KINDS, 'quizAttempts', 'pointEntries'] as const satisfies readonly RecordKind[];

export function noRecords(): RecordLists {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []])) as Record<RecordKind, never[]>;
}

/**
 * What the health rules read. Checks run oldest first by `completedAt`, and logs by date, without
 * deleted ones. A list is replaced, never changed in place, so results may be cached on its identity.
 */
export interface HealthHistory extends Pick<RecordLists, (typeof HEALTH_KINDS)[number]> {
  profile: Profile;
}
