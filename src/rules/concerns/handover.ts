/** What she hands a clinician, as of today. */
import { currentBaseline } from '../check/baseline';
import { latestCheckDate } from '../check/order';
import type { SelfCheck } from '../check/types';
import { logAdvisoriesWithin } from '../cycle/logAdvisories';
import { RECENT_DAYS, summariseLogs } from '../cycle/logSummary';
import type { CycleLog, LogSummary } from '../cycle/types';
import { addDaysTo, dayNumber } from '../dates';
import { countWhile } from '../lookup';
import type { HealthHistory, LocalDate } from '../types';
import type { AdvisoryCode, Concern } from './types';

const CHECKS_SHOWN = 4;
const NOTES_SHOWN = 3;

export const NOTE_CHOICES = ['latest', 'all', 'none'] as const;
export type NoteChoice = (typeof NOTE_CHOICES)[number];

const BLEEDING = [
  'bleeding_in_pregnancy',
  'bleeding_after_menopause',
  'heavy_flow',
  'spotting',
  'long_period',
  'missed_periods',
] as const satisfies readonly AdvisoryCode[];

export interface Handover {
  /** Why she has come, most pressing first. */
  reasons: Concern[];
  /** What a clinician has seen and needs nothing more. */
  earlier: Concern[];
  /** Her latest, newest first, and her baseline. */
  checks: SelfCheck[];
  baselineId?: string;
  logs: LogSummary;
  bleeding: { code: (typeof BLEEDING)[number]; dates: LocalDate[] }[];
  notes: CycleLog[];
  /** Whether she has any recent day notes to choose from. */
  hasNotes: boolean;
}

/** What she once decided not to go about has still never been examined. */
const isSettled = ({ state, steps }: Concern): boolean => state === 'closed' && steps.at(-1)?.step !== 'declined';

function bearsOnHealth({ date, symptoms, flow, spotting }: CycleLog, reasons: Concern[]): boolean {
  const isConcernDay = reasons.some(({ sightings }) => sightings.some((sighting) => sighting.date === date));
  return isConcernDay || symptoms.includes('breast_pain') || flow === 'heavy' || spotting === true;
}

export function readHandover(
  history: HealthHistory,
  concerns: Concern[],
  today: LocalDate,
  noteChoice: NoteChoice,
): Handover {
  const { profile, cycleLogs } = history;
  const first = addDaysTo(today, 1 - RECENT_DAYS);
  const reasons = concerns.filter((concern) => !isSettled(concern));
  const baseline = currentBaseline(history);
  const advisories = logAdvisoriesWithin(history, dayNumber(first), dayNumber(today));
  const noted = cycleLogs.slice(countWhile(cycleLogs, ({ date }) => date < first)).filter(({ note }) => note.trim());
  const checked = latestCheckDate(history.checks, today) ?? first;
  // Since her latest check, a note may be her only record of a change.
  const latest = [
    noted.filter((log) => bearsOnHealth(log, reasons)),
    noted.filter(({ date }) => date >= checked),
  ].flatMap((logs) => logs.slice(-NOTES_SHOWN));
  return {
    reasons,
    earlier: concerns.filter(isSettled),
    checks: [...new Set([...history.checks.slice(-CHECKS_SHOWN).reverse(), ...(baseline ? [baseline] : [])])],
    baselineId: baseline?.id,
    logs: summariseLogs(dayNumber(today), profile, cycleLogs),
    bleeding: BLEEDING.map((code) => ({
      code,
      dates: advisories.flatMap((advisory) => (advisory.code === code && advisory.date) || []),
    })).filter(({ dates }) => dates.length > 0),
    notes: { latest: noted.filter((log) => latest.includes(log)), all: noted, none: [] }[noteChoice],
    hasNotes: noted.length > 0,
  };
}
