/** The parts of the summary that are about this check. */
import { findingLines, flagLines, type FindingLine } from '@/components/findings/findingWords';
import { answerRows, type AnswerRow } from '@/components/report/answerRows';
import { markStories } from '@/components/report/markStories';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  addDaysTo,
  advisoryLevel,
  findingOf,
  SIDES,
  type AdvisoryLevel,
  type CycleLog,
  type HealthHistory,
  type Report,
  type Standing,
} from '@/rules';

import type { Cell, SummarySection } from './content';
import { labelled } from './summaryText';

const DAY_NOTES_SHOWN = 3;

type LabelledNote = { label: string; note: string };

const strongly = ({ text, when }: FindingLine): Cell => ({ text, aside: when, strong: true });

export function findingsSection({ reasons, advisories, contactDate }: Report, standing: Standing): SummarySection {
  const at = (level: AdvisoryLevel): Report['advisories'] =>
    advisories.filter((advisory) => advisoryLevel(advisory) === level);
  const pressing = findingLines([...at('urgent'), ...reasons, ...at('book')]);
  // Her notes have a section of their own.
  const lesser = findingLines(at('info').filter(({ code }) => code !== 'texture_note'));
  const advice = t(`findings.standing.${standing === 'flag_open' ? 'see_clinician' : standing}`);
  const contact = contactDate ? ` ${t('summary.findings.contacted', { date: formatDate(contactDate, 'short') })}` : '';
  return {
    title: t('summary.findings.title'),
    lines: [
      ...(pressing.length > 0 ? pressing.map(strongly) : [{ text: t('summary.findings.none') }]),
      ...lesser.map(({ text, when }) => ({ text, aside: when })),
    ],
    caption: `${labelled(t('summary.findings.advice'), advice)}.${contact}`,
  };
}

export function openFlagsSection({ openFlags }: Report): SummarySection | null {
  return openFlags.length > 0
    ? { title: t('summary.openFlags.title'), lines: flagLines(openFlags).map(strongly) }
    : null;
}

function answerCell({ kind, value, level, usual, change }: AnswerRow): Cell {
  return {
    text: value,
    aside: usual,
    strong: change > 0 || (level ?? 0) > (kind === 'scale' ? 1 : 0),
  };
}

export function answersSection(report: Report): SummarySection {
  const left = answerRows(report, 'left');
  const { baseline } = report;
  return {
    title: t('summary.answers.title'),
    table: {
      columns: SIDES.map((side) => t(`common.sides.${side}`)),
      asideName: baseline ? t('report.cycle.baseline') : undefined,
      rows: answerRows(report, 'right').map((right) => ({
        name: right.label,
        cells: [right, ...left.filter(({ label }) => label === right.label)].map(answerCell),
      })),
    },
    caption: baseline
      ? t('summary.answers.against', { date: formatDate(baseline.localDate, 'short') })
      : t('summary.answers.first'),
  };
}

export function marksSection(report: Report, history: HealthHistory): SummarySection | null {
  const lines = SIDES.flatMap((side) => markStories(report, side, history)).map((story) => ({
    text: story.place,
    aside: story.history,
    strong: !story.gone,
  }));
  return lines.length > 0 ? { title: t('summary.marks.title'), lines, caption: t('summary.marks.caption') } : null;
}

/** Notes on other days may be about anything, so only those beside breast pain or unusual bleeding are handed over. */
function dayNotes({ check, logSummary }: Report, cycleLogs: CycleLog[]): LabelledNote[] {
  const first = addDaysTo(check.localDate, 1 - logSummary.days);
  return cycleLogs
    .filter(({ date, note }) => date >= first && date <= check.localDate && note.trim())
    .filter(({ symptoms, flow, spotting }) => symptoms.includes('breast_pain') || flow === 'heavy' || spotting)
    .slice(-DAY_NOTES_SHOWN)
    .map(({ date, note }) => ({ label: t('summary.notes.dayLog', { date: formatDate(date, 'short') }), note }));
}

export function notesSection(report: Report, { cycleLogs }: HealthHistory): SummarySection | null {
  const { check, baseline } = report;
  const textureNotes = SIDES.flatMap((side): LabelledNote[] => {
    const name = { side: t(`common.sides.${side}`) };
    return [
      { label: t('summary.notes.texture', name), note: findingOf(check, side).textureNote },
      { label: t('summary.notes.atBaseline', name), note: baseline ? findingOf(baseline, side).textureNote : '' },
    ];
  });
  const lines = [...textureNotes, ...dayNotes(report, cycleLogs)]
    .filter(({ note }) => note.trim())
    .map(({ label, note }) => ({ text: labelled(label, `“${note.trim()}”`) }));
  return lines.length > 0 ? { title: t('summary.notes.title'), lines } : null;
}
