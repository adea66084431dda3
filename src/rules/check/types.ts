import type { Advisory, Reason } from '../concerns/types';
import type { CycleProfile, Phase } from '../cycle/types';
import type { Instant, LocalDate, Side, SideState } from '../types';

export const SCALES = [0, 1, 2, 3] as const;
export type Scale = (typeof SCALES)[number];

export const SCALE_SYMPTOMS = ['tenderness', 'swelling', 'pain'] as const;
export type ScaleSymptom = (typeof SCALE_SYMPTOMS)[number];

export const RECOMMENDATIONS = ['routine', 'monitor', 'see_clinician'] as const;
export type Recommendation = (typeof RECOMMENDATIONS)[number];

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

/** One side's answers so far; null is unanswered. */
export interface SideAnswers {
  tenderness: Scale | null;
  swelling: Scale | null;
  pain: Scale | null;
  textureNote: string;
  discharge: boolean | null;
  skinChange: boolean | null;
  newLump: boolean | null;
  hotOrFever: boolean | null;
  lesionsReported: number | null;
}

/** A check under way. The completed check keeps its id. */
export interface Draft {
  id: string;
  startedAt: Instant;
  updatedAt: Instant;
  /** The day of her latest answer. */
  localDate: LocalDate;
  step: CheckStep;
  answers: Record<Side, SideAnswers>;
  lesions: Lesion[];
  /** What she said of each earlier mark, by its id. */
  markOutcomes: Record<string, MarkOutcome>;
}
