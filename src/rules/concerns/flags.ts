/** Red flags. Each stays open until a clinician contact names its key, or the draft or log behind it is corrected. */
import { baselineFor, checkBefore, checkById, type CheckHistory } from '../check/baseline';
import { dateOfDay } from '../dates';
import { findingsSoFar } from '../check/draftCompletion';
import { advisoryOf, flaggedEpisodes, type Episode } from '../cycle/logAdvisories';
import { cachedOn } from '../lookup';
import type { Draft } from '../check/types';
import type { RedFlag } from './types';
import {
  advisoryLevel,
  answerAdvisories,
  distinctFindings,
  findingKey,
  findingOf,
  firmerOf,
  isQuiet,
  needsClinician,
  reasonsFor,
  recommendationFrom,
  type Judged,
} from '../check/recommendation';
import type { BaselineReset, SelfCheck } from '../check/types';
import type { Advisory, ClinicianContact, Reason } from './types';
import { DEFAULT_PROFILE } from '../profile';
import { noRecords, SIDES, type HealthHistory, type LocalDate } from '../types';
import { judgementOf } from '../check/judgement';

type Source = Pick<SelfCheck, 'id' | 'localDate' | 'findings'>;

export function callsForClinician(advisory: Advisory): boolean {
  return advisoryLevel(advisory) !== 'info';
}

function flagsOf(source: Source, reasons: Reason[], advisories: Advisory[]): RedFlag[] {
  const findings = [...reasons.filter(needsClinician), ...advisories.filter(callsForClinician)];
  return distinctFindings(findings).map((finding) => {
    // A further lump in the same draft is a new finding, even after a contact.
    const count = finding.code === 'lesions' ? `:${findingOf(source, finding.side).lesionsReported}` : '';
    return {
      key: `${source.id}:${findingKey(finding)}${count}`,
      level: finding.code === 'hot_or_fever' ? 'urgent' : 'book',
      date: source.localDate,
      finding,
      checkId: source.id,
    };
  });
}

/** Reads every check in its merged order too, since two phones that were offline never saw each other's. */
function flagsOfChecks(history: CheckHistory): RedFlag[] {
  const flags: RedFlag[] = [];
  let previous: Judged | null = null;
  for (const check of history.checks) {
    // Most checks end here, which keeps launch quick however many there are.
    if (isQuiet(check)) {
      previous = check;
      continue;
    }
    const verdict = judgementOf(check, { ...noRecords(), profile: DEFAULT_PROFILE, ...history });
    const baseline = verdict.baseline ?? baselineFor(check, history);
    const reasons = reasonsFor(check, baseline, previous);
    const advisories = answerAdvisories(check, baseline, previous);
    flags.push(...flagsOf(check, [...verdict.reasons, ...reasons], [...verdict.advisories, ...advisories]));
    previous = {
      findings: check.findings,
      recommendation: firmerOf(check.recommendation, recommendationFrom(reasons)),
    };
  }
  return flags;
}

const checkFlagsCache = cachedOn((checks: SelfCheck[]) =>
  cachedOn((baselineResets: BaselineReset[]) => flagsOfChecks({ checks, baselineResets })),
);

/** Open or closed. */
export function checkFlags({ checks, baselineResets }: CheckHistory): RedFlag[] {
  return checkFlagsCache(checks)(baselineResets);
}

/** From her answers so far, under the keys that the finished check will use. */
export function draftFlags(draft: Draft, history: CheckHistory): RedFlag[] {
  const source = { id: draft.id, localDate: draft.localDate, findings: findingsSoFar(draft) };
  const baseline = baselineFor(draft, history);
  const previous = checkBefore(history.checks, draft.id);
  const bothSidesKnown = SIDES.every((side) => draft.answers[side].swelling !== null);
  const advisories = answerAdvisories(source, baseline, previous).filter(
    (advisory) => bothSidesKnown || advisory.code !== 'one_sided_swelling',
  );
  return flagsOf(source, reasonsFor(source, baseline, previous), advisories).map((flag) => ({
    ...flag,
    inDraft: true,
  }));
}

const closedKeys = cachedOn((contacts: ClinicianContact[]) => new Set(contacts.flatMap((contact) => contact.flagKeys)));

const logFlagKey = ({ code, date }: Advisory): string => `log:${code}:${date}`;

function openEpisodeFlags(episodes: Episode[], closed: Set<string>, today: LocalDate): RedFlag[] {
  return episodes.flatMap((episode): RedFlag[] => {
    const keyOn = (day: number): string => logFlagKey({ code: episode.code, date: dateOfDay(day) });
    const key = keyOn(episode.heldFrom);
    // Filling in earlier days moves the key, so a contact about any day of the run closes it.
    if (closed.has(key) || episode.days.some((day) => closed.has(keyOn(day)))) return [];
    const date = dateOfDay(episode.heldFrom);
    // Travelling west puts today before a day that she has logged; the flag stays.
    return [{ key, level: 'book', date: date < today ? date : today, finding: advisoryOf(episode) }];
  });
}

function urgentThenNewest(a: RedFlag, b: RedFlag): number {
  if (a.level !== b.level) return a.level === 'urgent' ? -1 : 1;
  return Number(a.date < b.date) - Number(a.date > b.date);
}

/** From every check, the day logs and the draft. Neither time, a later check nor a baseline reset closes one. */
export function openFlags(history: HealthHistory, draft: Draft | null, today: LocalDate): RedFlag[] {
  const closed = closedKeys(history.clinicianContacts);
  const drafted = draft && !checkById(history.checks, draft.id) ? draftFlags(draft, history) : [];
  const answered = [...drafted, ...checkFlags(history)].filter((flag) => !closed.has(flag.key));
  return [...answered, ...openEpisodeFlags(flaggedEpisodes(history), closed, today)].sort(urgentThenNewest);
}

/** Her latest contact about a check's answers, or about the day-log advisories that its report covers. */
export function contactDateOf(check: Source, fromLogs: Advisory[], history: HealthHistory): LocalDate | null {
  const logKeys = fromLogs.map(logFlagKey);
  const concerns = (key: string): boolean => key.startsWith(`${check.id}:`) || logKeys.includes(key);
  const dates = history.clinicianContacts.filter(({ flagKeys }) => flagKeys.some(concerns)).map(({ date }) => date);
  return dates.sort().at(-1) ?? null;
}

/** A contact cannot have been about what she found after it. Travelling west can date a flag after today. */
export function flagsClosedOn(date: LocalDate, flags: RedFlag[], today: LocalDate): RedFlag[] {
  return flags.filter((flag) => flag.date <= date || date === today);
}
