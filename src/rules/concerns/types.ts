import type {
  Fluid,
  Lesion,
  LumpFeel,
  MarkOutcome,
  ReportedSign,
  Scale,
  ScaleSymptom,
  SizeComparison,
} from '../check/types';
import type { Instant, LocalDate, Side } from '../types';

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
  bleeding_in_pregnancy: 'urgent',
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

/** An advisory that calls for no clinician. */
export interface Information extends Advisory {
  code: { [Code in AdvisoryCode]: (typeof ADVISORY_LEVELS)[Code] extends 'info' ? Code : never }[AdvisoryCode];
}

export const CARE_STEPS = ['contacted', 'seen', 'declined'] as const;
export type CareStep = (typeof CARE_STEPS)[number];

export const VISIT_RESULTS = ['nothing_needed', 'come_back', 'tests', 'treatment'] as const;
export type VisitResult = (typeof VISIT_RESULTS)[number];

/** A care step. It covers exactly the sightings that her phone had when she recorded it. */
export interface ClinicianContact {
  id: string;
  date: LocalDate;
  createdAt: Instant;
  flagKeys: string[];
  /** Absent means `contacted`. */
  step?: CareStep;
  /** For `seen`. */
  result?: VisitResult;
  /** The appointment, or the day to come back. */
  nextDate?: LocalDate | null;
  /** What she was told, in her words. No rule reads it. */
  note?: string;
  /** Earlier steps that were dated after the day on which she recorded this one, so that one clock was wrong. */
  follows?: string[];
}

/** Takes back a check, a sighting or a care step. */
export interface Withdrawal {
  id: string;
  recordId: string;
  createdAt: Instant;
}

/** The advisories from day logs that call for a clinician. */
export const EPISODE_KINDS = ['lasting_pain', 'bleeding_after_menopause', 'bleeding_in_pregnancy'] as const;
export type EpisodeKind = (typeof EPISODE_KINDS)[number];

export type ConcernKind = ReportedSign | ScaleSymptom | EpisodeKind;

export const CONCERN_STATES = ['act', 'waiting', 'examined', 'closed'] as const;
export type ConcernState = (typeof CONCERN_STATES)[number];

/** Enough to call a concern by what it is. */
export interface ConcernName {
  kind: ConcernKind;
  /** Null for a concern from day logs. */
  side: Side | null;
  /** A lump's number on its side, which it keeps for good. */
  number?: number;
}

/** A size as she gave it on that day. One that an old check copied forward is not one. */
export interface LumpSize {
  mm: number;
  like?: SizeComparison;
  date: LocalDate;
}

/** The check in which she said that a lump or sign had gone. */
export interface Gone {
  date: LocalDate;
  checkId: string;
}

/** One report of a concern. */
export interface ConcernSighting {
  /** The same on every phone. A step covers the sightings whose keys it lists. */
  key: string;
  date: LocalDate;
  source: 'check' | 'draft' | 'noticed' | 'follow_up' | 'log';
  /** The check, draft, sighting or follow-up; absent for a logged day. */
  recordId?: string;
  /** What she said of it beside the time before. */
  outcome?: Exclude<MarkOutcome, 'gone'>;
  mark?: Lesion;
  size?: LumpSize;
  fluid?: Fluid;
  /** For a scale: its reading, and why that calls for a clinician. */
  value?: Scale;
  why?: ScaleCause[];
  /** A sign that has come back. */
  wasGone?: Gone;
  covered: boolean;
  quiet: boolean;
}

export type ScaleCause = 'repeated_pain' | 'severe_symptom' | 'one_sided_swelling' | 'monitor_twice' | 'not_settled';

/** One change that she lives with, from the day she noticed it. Derived, never stored. */
export interface Concern extends ConcernName {
  /** The same on every phone, and safe in an address. */
  id: string;
  state: ConcernState;
  level: 'urgent' | 'book';
  firstNoticed: LocalDate;
  /** What a step about it lists as its `flagKeys`. */
  keys: string[];
  /** Oldest first, and never empty. */
  sightings: ConcernSighting[];
  latest: ConcernSighting;
  /** Oldest first. */
  steps: ClinicianContact[];
  /** Steps that only say an earlier one again, to cover later sightings. */
  repeats: ClinicianContact[];
  /** A lump or sign that was there when she last said. */
  present: boolean;
  /** Null again if it has come back. */
  gone: Gone | null;
  /** The latest of each that she gave. A lump has no mark until she places it, or when its side was full. */
  mark?: Lesion;
  size?: LumpSize;
  feel?: LumpFeel;
  fluid?: Fluid;
  /** While her latest step has more to come: the day from which Home asks how it went, and whether that day has come. */
  askOn: LocalDate | null;
  asking: boolean;
}

/** A step in one word: what she did, or what she was told at a visit. */
export const STAGES = ['contacted', ...VISIT_RESULTS, 'declined'] as const;
export type Stage = (typeof STAGES)[number];

/** What a sighting adds to those before it, most telling first. `again` says nothing of how it compares. */
export const CHANGES = ['new', 'larger', 'changed', 'again', 'same', 'smaller'] as const;
export type Change = (typeof CHANGES)[number];

/** A concern as it stood when a check was completed. */
export interface ConcernThen extends ConcernName {
  id: string;
  act: boolean;
  /** Absent when the check did not report it. */
  change?: Change;
  /** Her latest step then, with its date to come. */
  stage?: Stage;
  nextDate?: LocalDate;
}

/**
 * The firmest thing that a check has to say. With `still_open`, only a concern from elsewhere called for action. With
 * `following`, a clinician knew of all that there was.
 */
export type Standing = 'urgent' | 'see_clinician' | 'book' | 'monitor' | 'still_open' | 'following' | 'calm';
