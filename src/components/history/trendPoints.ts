import {
  cycleOfCheck,
  dayCountedOn,
  dayNumber,
  hasPeriods,
  phaseBands,
  type CycleReading,
  type HealthHistory,
  type PhaseBand,
  type SelfCheck,
} from '@/rules';

interface TrendEntry {
  check: SelfCheck;
  cycle: CycleReading | null;
}

export interface Trend {
  /** Newest first. */
  entries: TrendEntry[];
  /** Left to right; `across` runs from 0 to 1. */
  points: (TrendEntry & { across: number })[];
  /** Null when the chart runs by date. */
  bands: PhaseBand[] | null;
}

const DATE_MARGIN = 0.05;

function byCycleDay(entries: TrendEntry[], { profile }: HealthHistory): Omit<Trend, 'entries'> {
  const days = Math.max(profile.cycleLength, ...entries.map(({ cycle }) => (cycle ? dayCountedOn(cycle) : 0)));
  const bands = phaseBands(profile.cycleLength, profile.periodLength).map((band) =>
    band.lastDay === profile.cycleLength ? { ...band, lastDay: days } : band,
  );
  const points = entries.flatMap((entry) =>
    entry.cycle ? [{ ...entry, across: (dayCountedOn(entry.cycle) - 0.5) / days }] : [],
  );
  return { bands, points };
}

function byDate(entries: TrendEntry[]): Omit<Trend, 'entries'> {
  const days = entries.map(({ check }) => dayNumber(check.localDate));
  const first = Math.min(...days);
  const span = Math.max(...days) - first;
  const points = entries.map((entry) => ({
    ...entry,
    across:
      span === 0 ? 0.5 : DATE_MARGIN + ((dayNumber(entry.check.localDate) - first) / span) * (1 - 2 * DATE_MARGIN),
  }));
  return { bands: null, points };
}

/** `checks` run oldest first. */
export function trendOf(checks: SelfCheck[], history: HealthHistory): Trend {
  const entries = checks.map((check) => ({ check, cycle: cycleOfCheck(check, history) }));
  const hasCycleDays = hasPeriods(history.profile) && entries.some(({ cycle }) => cycle);
  const { points, bands } = hasCycleDays ? byCycleDay(entries, history) : byDate(entries);
  return { entries: entries.reverse(), points: points.sort((a, b) => a.across - b.across), bands };
}
