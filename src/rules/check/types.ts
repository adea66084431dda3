import type { Advisory, ConcernThen, Reason } from '../concerns/types';
import type { CycleProfile, Phase } from '../cycle/types';
import type { Instant, LocalDate, Side, SideState } from '../types';
import type { ReportedSign, Scale, ScaleSymptom, Sign } from './questions';

export * from './questions';

export const RECOMMENDATIONS = ['routine', 'monitor', 'see_clinician'] as const;
export type Recommendation = (typeof RECOMMENDATIONS)[number];

export const FLUID_COLOURS = ['clear', 'milky', 'yellow_green', 'bloody', 'unsure'] as const;

export interface Fluid {
  colour?: (typeof FLUID_COLOURS)[number];
  /** It came without squeezing. */
  byItself?: boolean;
}

export interface SideFinding extends Record<ScaleSymptom, Scale> {
  side: Side;
  textureNote: string;
  discharge: boolean;
  skinChange: boolean;
  newLump: boolean;
  lesionsReported: number;
  hotOrFever?: boolean;
  /** Every sign that is there, new or not, and `lump` for a new lump. The yes-or-no fields follow from it. */
  signs?: Sign[];
  /** What she said of each sign that was last seen present. */
  signOutcomes?: Partial<Record<ReportedSign, MarkOutcome>>;
  fluid?: Fluid;
  /** She has a new lump beyond the five that a side can mark. */
  furtherLump?: boolean;
  /** That lump's id, if an earlier check reported it. */
  reportedAs?: string;
  /** The profile's state of this side on the day. */
  state?: SideState;
}

/** `changed` is larger or different. */
export const MARK_OUTCOMES = ['same', 'changed', 'smaller', 'gone'] as const;
export type MarkOutcome = (typeof MARK_OUTCOMES)[number];

export const SIGN_OUTCOMES = ['same', 'changed', 'gone'] as const;

/** Each comparison with its millimetres. */
export const SIZE_COMPARISONS = { pea: 10, grape: 30, walnut: 40 } as const;
export type SizeComparison = keyof typeof SIZE_COMPARISONS;

export const LUMP_FEELS = ['firm', 'moves', 'sore'] as const;
/** It never changes the advice. */
export type LumpFeel = Partial<Record<(typeof LUMP_FEELS)[number], boolean>>;

/** A mark on one side's map. x and y run from 0 to 1, as someone facing her sees them. */
export interface Lesion {
  id: string;
  side: Side;
  x: number;
  y: number;
  sizeMm: number | null;
  /** Set when `sizeMm` comes from her comparison. */
  sizeLike?: SizeComparison;
  feel?: LumpFeel;
  /** The id of the earlier mark that this one continues. */
  continues?: string;
  /** What she said of that earlier mark. */
  outcome?: Exclude<MarkOutcome, 'gone'>;
  /** The lump that she had reported with no room to mark it, if this is its first mark. */
  reportedAs?: string;
  /** Absent means the day of this check. */
  firstNoticed?: LocalDate;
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
  /** The check that this one replaces. It keeps that check's date and earns nothing. */
  corrects?: string;
  /** The latest checks that her phone had. They, and not the clock, give the order of checks. */
  follows?: string[];
  /** Her concerns on its day, so that no later record changes its report. */
  concerns?: ConcernThen[];
}

/** What she noticed on one side, outside a check. Its `lump` is one that she follows if its mark continues another. */
export interface Sighting extends Pick<SideFinding, 'side' | 'fluid' | 'signOutcomes'> {
  id: string;
  localDate: LocalDate;
  createdAt: Instant;
  signs: Sign[];
  lesions: Lesion[];
}

export interface BaselineReset {
  id: string;
  checkId: string;
  createdAt: Instant;
}

export const CHECK_STEPS = [
  'intro',
  'right-video',
  'right-questions',
  'right-map',
  'left-video',
  'left-questions',
  'left-map',
  'review',
] as const;
export type CheckStep = (typeof CHECK_STEPS)[number];

/** One side's answers so far. A scale that is null, or a sign that is absent, is unanswered. */
export interface SideAnswers extends Record<ScaleSymptom, Scale | null> {
  textureNote: string;
  signs: Partial<Record<ReportedSign, boolean>>;
  signOutcomes: NonNullable<SideFinding['signOutcomes']>;
  /** For each outcome, the key of the sign's latest sighting when she gave it. */
  answeredAfter?: Partial<Record<ReportedSign, string>>;
  fluid?: Fluid;
  /** How many lumps she counts besides those that she follows; 0 until she says. */
  newLumps: number;
}

export interface DraftMark extends Lesion {
  /** A new mark's place among those of its side, from 0. */
  slot?: number;
}

/** A check under way. The completed check keeps its id. */
export interface Draft {
  id: string;
  startedAt: Instant;
  updatedAt: Instant;
  /** The day of her latest answer, or of the check that she is correcting. */
  localDate: LocalDate;
  step: CheckStep;
  answers: Record<Side, SideAnswers>;
  lesions: DraftMark[];
  /** Earlier marks that she says are gone. */
  goneIds: string[];
  /** The day on which she said that a late period had not started. */
  noPeriodOn?: LocalDate;
  corrects?: string;
}

/** A sighting under way. */
export interface SightingDraft extends Sighting {
  step: 'signs' | 'map';
  lesions: DraftMark[];
  /** She has said that the lump is none of those that she follows. */
  lumpIsNew?: boolean;
}
