/** The parts of the summary that surround this check: her cycle, her history and her questions. */
import { cycleInWords } from '@/components/cycle/cycleWords';
import { findingLines } from '@/components/findings/findingWords';
import { logSummaryLines } from '@/components/report/logWords';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  cycleOfCheck,
  findingOf,
  reasonsFor,
  SCALE_SYMPTOMS,
  SIDES,
  type AdvisoryCode,
  type HealthHistory,
  type Profile,
  type Report,
  type SelfCheck,
} from '@/rules';
import { ageReachedIn } from '@/rules/profile';

import type { Cell, SummarySection } from './content';
import { labelled } from './summaryText';

const BLEEDING: AdvisoryCode[] = [
  'bleeding_after_menopause',
  'heavy_flow',
  'spotting',
  'long_period',
  'missed_periods',
];

const linesOf = (texts: (string | null | false)[]): Cell[] => texts.flatMap((text) => (text ? [{ text }] : []));

export function cycleSection({ cycle, baselineCycle, logSummary }: Report): SummarySection {
  return {
    title: t('summary.cycle.title'),
    lines: linesOf([
      cycle ? labelled(t('report.cycle.thisCheck'), cycleInWords(cycle)) : t('summary.cycle.none'),
      baselineCycle && labelled(t('report.cycle.baseline'), cycleInWords(baselineCycle)),
      cycle && labelled(t('summary.cycle.lastPeriod'), formatDate(cycle.start, 'short')),
      labelled(t('summary.cycle.logs', { days: logSummary.days }), logSummaryLines(logSummary).join('. ')),
    ]),
    caption: cycle ? t('summary.cycle.length', { cycleLength: cycle.cycleLength }) : undefined,
  };
}

function periodsInWords({ periodStatus, pauseReason, periodStatusSince }: Profile): string {
  const status = t(`summary.history.${periodStatus}`);
  if (periodStatus === 'periods') return status;
  const reason = periodStatus === 'paused' && pauseReason && t(`summary.history.pauses.${pauseReason}`);
  const since = periodStatusSince && t('summary.history.since', { date: formatDate(periodStatusSince, 'short') });
  return [status, reason, since].filter(Boolean).join(', ');
}

export function historySection(check: SelfCheck, profile: Profile): SummarySection {
  const { birthYear } = profile;
  const notGiven = t('summary.history.notGiven');
  const born =
    birthYear && t('summary.history.born', { year: birthYear, age: ageReachedIn(check.localDate, birthYear) });
  const answer = (field: 'familyHistory' | 'priorBreastCondition'): Cell => ({
    text: labelled(
      t(`summary.history.${field}`),
      profile[field] === null ? notGiven : t(profile[field] ? 'common.yes' : 'common.no'),
    ),
    strong: profile[field] === true,
  });
  return {
    title: t('summary.history.title'),
    lines: [
      { text: labelled(t('profile.fields.birthYear'), born || notGiven) },
      answer('familyHistory'),
      answer('priorBreastCondition'),
      ...linesOf([
        labelled(t('profile.fields.periodStatus'), periodsInWords(profile)),
        ...check.findings.map(
          ({ side, state = 'natural' }) =>
            state !== 'natural' && labelled(t(`bodyMap.side.${side}`), t(`summary.history.states.${state}`)),
        ),
      ]),
    ],
    caption: t('summary.history.notRecorded'),
  };
}

function earlierCheckCells(check: SelfCheck, history: HealthHistory): Cell[] {
  const cycle = cycleOfCheck(check, history);
  const day = cycle && { day: cycle.cycleDay, phase: t(`common.phases.${cycle.phase}`).toLowerCase() };
  const heat = check.findings.flatMap(({ side, hotOrFever }) =>
    hotOrFever ? [{ code: 'hot_or_fever', side } as const] : [],
  );
  const signs = findingLines([...heat, ...reasonsFor(check, null, null)]).map((line) => line.text);
  return [
    { text: day ? t(cycle.estimated ? 'summary.recent.estimatedDay' : 'summary.recent.day', day) : '' },
    ...SIDES.map((side) => ({ text: SCALE_SYMPTOMS.map((symptom) => findingOf(check, side)[symptom]).join(' / ') })),
    { text: signs.join('; '), strong: signs.length > 0 },
  ];
}

export function recentSection(newestFirst: SelfCheck[], history: HealthHistory): SummarySection | null {
  if (newestFirst.length === 0) return null;
  return {
    title: t('summary.recent.title'),
    table: {
      columns: [
        t('summary.recent.cycle'),
        ...SIDES.map((side) => t(`common.sides.${side}`)),
        t('summary.recent.reported'),
      ],
      rows: newestFirst.map((check) => ({
        name: formatDate(check.localDate, 'short'),
        cells: earlierCheckCells(check, history),
      })),
    },
    caption: t('summary.recent.caption'),
  };
}

/** In order of importance. */
export function questionsSection(
  { calm, advisories, openFlags, cycle, check }: Report,
  profile: Profile,
): SummarySection {
  const codes = [...advisories, ...openFlags.map((flag) => flag.finding)].map(({ code }) => code);
  const sore = check.findings.some((finding) => SCALE_SYMPTOMS.some((symptom) => finding[symptom] > 0));
  return {
    title: t('summary.questions.title'),
    lines: linesOf([
      !calm && t('summary.questions.cause'),
      BLEEDING.some((code) => codes.includes(code)) && t('summary.questions.bleeding'),
      sore && cycle && t('summary.questions.cycle'),
      t('summary.questions.sooner'),
      t(profile.familyHistory ? 'summary.questions.family' : 'summary.questions.screening'),
    ]),
  };
}
