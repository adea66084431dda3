/** The records that the phone stores and the server keeps. Optional fields may be absent on the wire. */

/** The member's own calendar day, `YYYY-MM-DD`. No later time zone moves it. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** An ISO 8601 instant in UTC. */
export type Instant = string;

export const SIDES = ['right', 'left'] as const;
export type Side = (typeof SIDES)[number];

export const SCALES = [0, 1, 2, 3] as const;
export type Scale = (typeof SCALES)[number];

export const SCALE_SYMPTOMS = ['tenderness', 'swelling', 'pain'] as const;
export type ScaleSymptom = (typeof SCALE_SYMPTOMS)[number];

export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type Phase = (typeof PHASES)[number];

export const RECOMMENDATIONS = ['routine', 'monitor', 'see_clinician'] as const;
export type Recommendation = (typeof RECOMMENDATIONS)[number];

export const PERIOD_STATUSES = ['periods', 'paused', 'menopause'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

export const PAUSE_REASONS = ['pregnancy', 'breastfeeding', 'contraception', 'other'] as const;
type PauseReason = (typeof PAUSE_REASONS)[number];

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

/** The part of a profile that the cycle rules read. Without a status, she has periods. */
export type CycleProfile = Pick<Profile, 'cycleLength' | 'periodLength' | 'lastPeriodStart'> &
  Partial<Pick<Profile, 'periodStatus'>>;

export interface CyclePosition {
  cycleDay: number;
  phase: Phase;
  /** The formula has wrapped past the last known start. */
  estimated: boolean;
}

export interface SideFinding {
  side: Side;
  tenderness: Scale;
  swelling: Scale;
  pain: Scale;
  textureNote: string;
  discharge: boolean;
  skinChange: boolean;
  newLump: boolean;
  lesionsReported: number;
  hotOrFever?: boolean;
  /** The profile's state of this side on the day. */
  state?: SideState;
}

export const MARK_OUTCOMES = ['same', 'changed', 'gone'] as const;
export type MarkOutcome = (typeof MARK_OUTCOMES)[number];

/** A mark on one side's map. x and y run from 0 to 1, as someone facing her sees them. */
export interface Lesion {
  id: string;
  side: Side;
  x: number;
  y: number;
  sizeMm: number | null;
  /** The id of the earlier mark that this one continues. */
  continues?: string;
  /** What she said of that earlier mark. */
  outcome?: Exclude<MarkOutcome, 'gone'>;
  /** Absent means the day of this check. */
  firstNoticed?: LocalDate;
}

export const REASON_CODES = [
  'new_lump',
  'discharge',
  'skin_change',
  'lesions',
  'repeated_pain',
  'above_baseline',
] as const;

/** Why a recommendation is not `routine`. Only `above_baseline` names a symptom. */
export interface Reason {
  code: (typeof REASON_CODES)[number];
  side: Side;
  symptom?: ScaleSymptom;
}

/** Each advisory's code with its level. */
export const ADVISORY_LEVELS = {
  hot_or_fever: 'urgent',
  severe_symptom: 'book',
  one_sided_swelling: 'book',
  monitor_twice: 'book',
  lasting_pain: 'book',
  bleeding_after_menopause: 'book',
  moderate_symptom: 'info',
  texture_note: 'info',
  heavy_flow: 'info',
  spotting: 'info',
  long_period: 'info',
  missed_periods: 'info',
} as const;
export type AdvisoryCode = keyof typeof ADVISORY_LEVELS;
export type AdvisoryLevel = (typeof ADVISORY_LEVELS)[AdvisoryCode];

export interface Advisory {
  code: AdvisoryCode;
  side?: Side;
  symptom?: ScaleSymptom;
  /** For an advisory from day logs: the day on which it first held. */
  date?: LocalDate;
}

/** The baseline's values as they stood when a later check was completed. */
export interface BaselineSnapshot {
  id: string;
  localDate: LocalDate;
  cycleDay: number | null;
  phase: Phase | null;
  findings: SideFinding[];
}

/** A completed check. Its answers never change. */
export interface SelfCheck {
  id: string;
  status: 'completed';
  startedAt: Instant;
  completedAt: Instant;
  localDate: LocalDate;
  cycleDay: number | null;
  phase: Phase | null;
  /** As it was at completion; `currentBaseline` says which check is the baseline now. */
  isBaseline: boolean;
  recommendation: Recommendation;
  findings: SideFinding[];
  lesions: Lesion[];
  cycleEstimated?: boolean;
  /** The profile's cycle values at completion, from which the cycle day is derived again. */
  cycleProfile?: CycleProfile;
  /** Null when there was nothing to compare with. */
  baseline?: BaselineSnapshot | null;
  reasons?: Reason[];
  /** Those that came from the answers; advisories from day logs are derived. */
  advisories?: Advisory[];
  /** Earlier marks that she said were gone. */
  goneLesionIds?: string[];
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

export const POINT_SOURCES = ['exam', 'questionnaire', 'quiz', 'streak', 'redemption'] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

/** Unique by member, source and refId. */
export interface PointEntry {
  id: string;
  amount: number;
  source: PointSource;
  refId: string;
  createdAt: Instant;
  /** The quiz's or reward's title at the time, so that the entry outlives it. */
  title?: string;
}

export interface QuizAttempt {
  id: string;
  quizId: string;
  /** The chosen option's index for each question. */
  answers: number[];
  /** The server scores again and keeps its own result. */
  score: number;
  completedAt: Instant;
}

export interface BaselineReset {
  id: string;
  checkId: string;
  createdAt: Instant;
}

/** Closes exactly the flags that she saw when she recorded it. */
export interface ClinicianContact {
  id: string;
  date: LocalDate;
  createdAt: Instant;
  flagKeys: string[];
}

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
