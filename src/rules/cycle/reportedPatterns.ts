/** What a check's report says of her patterns. */
import { checkBefore } from '../check/order';
import type { SelfCheck } from '../check/types';
import type { HealthHistory, LocalDate } from '../types';
import { afterNextPeriod, awaitingAnswer } from './followUp';
import { foundIn, patternStories, type PatternStory } from './patterns';

export interface ReportedPattern extends PatternStory {
  /** The check shows the symptom, or the pattern has become clear since the one before. */
  isNews: boolean;
  /** While it is too early: the day on which an answer would add to it, and whether the symptom must first return. */
  tells?: { date: LocalDate; ifItReturns: boolean };
}

/** Those that became clear, or changed, after `since` and by `until`. */
export function newPatterns(history: HealthHistory, today: LocalDate, since: LocalDate, until = today): PatternStory[] {
  const clear = patternStories(history, today, until).filter(({ pattern }) => pattern !== 'too_early');
  const before = clear.length > 0 ? patternStories(history, today, since) : [];
  return clear.filter((now) => !before.some((then) => then.symptom === now.symptom && then.pattern === now.pattern));
}

export function reportedPatterns(check: SelfCheck, history: HealthHistory, today: LocalDate): ReportedPattern[] {
  const day = check.localDate;
  const previous = checkBefore(history.checks, check.id);
  const fresh = previous && newPatterns(history, today, previous.localDate, day).map(({ symptom }) => symptom);

  return patternStories(history, today, day).map((story) => {
    const isNews = !fresh || fresh.includes(story.symptom) || foundIn(check, story.symptom) !== 'absent';
    if (story.pattern !== 'too_early') return { ...story, isNews };
    const awaited = awaitingAnswer(story);
    const askOn = awaited && afterNextPeriod(awaited.date, history, today)?.askOn;
    const ifItReturns = !askOn || askOn <= day;
    const date = ifItReturns ? afterNextPeriod(day, history, today)?.askOn : askOn;
    return { ...story, isNews, tells: date ? { date, ifItReturns } : undefined };
  });
}
