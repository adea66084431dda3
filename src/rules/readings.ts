/** What the rules work out from records. None of it is stored, a draft aside. */
import type {
  Advisory,
  BaselineSnapshot,
  CyclePosition,
  Instant,
  Lesion,
  LocalDate,
  MarkOutcome,
  Phase,
  PointEntry,
  Reason,
  Recommendation,
  Scale,
  ScaleSymptom,
  SelfCheck,
  Side,
} from './types';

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

/** A place in a cycle, with what it takes to draw that cycle. */
export interface CycleReading extends CyclePosition {
  /** The last known start. */
  start: LocalDate;
  daysSinceStart: number;
  cycleLength: number;
  periodLength: number;
}

export interface RedFlag {
  /** The same on every phone; a clinician contact lists the keys that it closes. */
  key: string;
  level: 'urgent' | 'book';
  date: LocalDate;
  finding: Reason | Advisory;
  /** The check or draft that raised it; absent for day logs. */
  checkId?: string;
  inDraft?: boolean;
}

export interface ScaleChange {
  side: Side;
  symptom: ScaleSymptom;
  from: Scale;
  to: Scale;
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

/** The firmest thing that a check has to say. `flag_open` is a routine check while a flag from elsewhere is open. */
export type Standing = 'urgent' | 'see_clinician' | 'book' | 'monitor' | 'flag_open' | 'calm';

export interface Report {
  check: SelfCheck;
  recommendation: Recommendation;
  reasons: Reason[];
  /** From the answers and from day logs since the previous check, most pressing first. */
  advisories: Advisory[];
  /** Open flags that this report does not already state as a reason or an advisory. */
  openFlags: RedFlag[];
  /** When she contacted a clinician about what this report states. Null while any of that is still open. */
  contactDate: LocalDate | null;
  /** `routine`, with no urgent or book advisory and no open flag. Only then is the wording calm. */
  calm: boolean;
  baseline: BaselineSnapshot | null;
  changes: ScaleChange[];
  cycle: CycleReading | null;
  baselineCycle: CycleReading | null;
  differentPhases: boolean;
  hints: CyclicalHint[];
  logSummary: LogSummary;
  /** Earlier marks that she said were gone. */
  goneLesions: Lesion[];
}

export interface MarkPosition {
  side: Side;
  hour: number;
  /** Hours 12, 3, 6 and 9 lie between quadrants. */
  quadrant: 'upper_outer' | 'lower_outer' | 'upper_inner' | 'lower_inner' | 'upper' | 'lower' | 'outer' | 'inner';
  distance: 'near_nipple' | 'midway' | 'near_edge';
  /** Set where a clock position alone would mislead. */
  landmark: 'nipple' | 'armpit' | 'collarbone' | null;
}

export interface PhaseBand {
  phase: Phase;
  firstDay: number;
  lastDay: number;
}

export type Award = Pick<PointEntry, 'amount' | 'source' | 'refId' | 'title'>;
