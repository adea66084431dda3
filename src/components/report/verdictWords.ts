import { placeInWords } from '@/components/bodyMap/markWords';
import { feelInWords, fluidInWords } from '@/components/check/signWords';
import { adviceFor, changeInWords, dayInWords, growthInWords } from '@/components/concerns/concernWords';
import { dueInWords } from '@/components/cycle/cycleWords';
import { groupBy, scaleInSentence, symptomInSentence } from '@/components/findings/findingWords';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import {
  addMonthsTo,
  awaitsMore,
  findingOf,
  monthOf,
  SCALE_SYMPTOMS,
  scheduleOf,
  settlingDay,
  type Cause,
  type HealthHistory,
  type LocalDate,
  type Report,
  type SelfCheck,
} from '@/rules';

interface VerdictWords {
  title: string;
  /** What the rows of concerns do not say. */
  account?: string;
  nextStep: string;
  caution?: string;
}

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

export function causeInWords(cause: Cause, check: SelfCheck): { line: string; detail?: string } {
  const { act, change, sighting, now, side } = cause;
  if (!change) return { line: t(`report.verdict.${!act ? 'known' : side ? 'stillOpen' : 'fromLogs'}`) };

  const { mark, fluid } = sighting ?? {};
  const earlier = change === 'new' && mark?.firstNoticed && mark.firstNoticed < check.localDate && mark.firstNoticed;
  return {
    line: [changeInWords(cause, change, sighting), sighting && now && growthInWords(sighting, now)]
      .filter(Boolean)
      .join(', '),
    detail: [
      mark && placeInWords(mark, findingOf(check, mark.side).state ?? 'natural'),
      feelInWords(mark?.feel),
      fluidInWords(fluid),
      earlier && t('concerns.news.first', { date: dayInWords(earlier, check.localDate) }),
    ]
      .filter(Boolean)
      .join('. '),
  };
}

/** "Mild tenderness on both sides." Only those well above her baseline, if `raised`. */
function scalesInWords({ check, reasons }: Report, raised: boolean): string {
  const readings = SCALE_SYMPTOMS.flatMap((symptom) =>
    check.findings
      .filter((finding) => finding[symptom] > 0)
      .filter(({ side }) => !raised || reasons.some((reason) => reason.symptom === symptom && reason.side === side))
      .map((finding) => ({
        side: finding.side,
        what: `${scaleInSentence(finding[symptom])} ${symptomInSentence(symptom)}`,
      })),
  );
  const list = groupBy(readings, ({ what }) => what)
    .map(([what, [first, other]]) => t(`report.verdict.on.${other ? 'both' : first.side}`, { what }))
    .join('; ');
  return list && t(`report.verdict.${raised ? 'raised' : 'felt'}`, { list });
}

/** An older report keeps to its month, since the date that was due then is no longer known. */
function nextCheck({ check }: Report, history: HealthHistory, today: LocalDate): string {
  if (history.checks.at(-1) === check)
    return t('report.verdict.nextCheck', { date: dueInWords(scheduleOf(history, today), today) });
  return t('report.verdict.nextCheck', { date: formatMonth(addMonthsTo(monthOf(check.localDate), 1)) });
}

/** For concerns that a clinician knows of. */
function keepingInTouch({ concerns, check: { localDate } }: Report): string {
  const awaited = concerns.filter(({ stage }) => stage && awaitsMore(stage));
  const [date] = awaited.flatMap(({ nextDate }) => (nextDate && nextDate >= localDate ? nextDate : [])).sort();
  if (date) return t('report.verdict.keepAppointmentOn', { date: dayInWords(date, localDate, 'weekday') });
  return awaited.length > 0
    ? t('report.verdict.keepAppointment')
    : t('report.verdict.mention', { count: concerns.length });
}

export function verdictInWords(report: Report, history: HealthHistory, today: LocalDate): VerdictWords {
  const { standing, concerns, check } = report;
  const title = t(`findings.standing.${standing}`);
  if (standing === 'calm') {
    const felt = scalesInWords(report, false);
    return { title, account: sentences(felt, t('report.verdict.noSign')), nextStep: nextCheck(report, history, today) };
  }
  if (standing === 'following') {
    const caution = `${t('report.verdict.sooner')} ${nextCheck(report, history, today)}.`;
    return {
      title,
      account: sentences(
        scalesInWords(report, false),
        report.recommendation === 'routine' && t('report.verdict.noSign'),
      ),
      nextStep: keepingInTouch(report),
      caution,
    };
  }
  if (standing === 'monitor') {
    return {
      title,
      account: scalesInWords(report, true),
      nextStep: t('report.verdict.watch', { date: dayInWords(settlingDay(report, history), check.localDate) }),
      caution: sentences(t('report.verdict.ifUnsettled'), concerns.length > 0 && keepingInTouch(report)),
    };
  }
  const pressing = concerns.filter(({ act }) => act);
  const call = t(`report.verdict.${check.localDate === today ? 'callToday' : 'callThatDay'}`, {
    date: dayInWords(check.localDate, today),
  });
  const advice =
    standing === 'urgent'
      ? { ...adviceFor(pressing), nextStep: call }
      : { title, nextStep: t('report.verdict.book'), text: t('report.verdict.doNotWait') };
  return {
    title: advice.title,
    account: concerns.some(({ sighting }) => sighting?.why) ? '' : scalesInWords(report, true),
    nextStep: advice.nextStep,
    caution: sentences(
      advice.text,
      pressing.some(({ kind, change }) => kind === 'lump' && change === 'new') && t('report.verdict.lump'),
    ),
  };
}
